import { useState, type ReactElement, type ReactNode } from 'react';
import { FlatList, type ListRenderItemInfo } from 'react-native';

import { groupBy } from '@/lib/collections';
import { getRelativeDayName } from '@/lib/dateFormatter';
import type { Task } from '@/lib/model';
import { abbreviateTitle } from '@/lib/text';
import { toggleTask } from '@/store/actions/taskActions';
import { useAppStore, useDateFormatter, useQuery, useToday } from '@/store/hooks';
import { queryFolderTasks } from '@/store/queries';

import { openTask } from '../shell/navigation';
import { TaskRow } from '../task/TaskRow';
import { layout } from '../ui/layout';
import { SectionedRow, toSectionedItems, type SectionedItem } from '../ui/SectionedRow';

const PAGE_SIZE = 30;

function FolderTaskRow({ task }: { task: Task }): ReactNode {
  const store = useAppStore();
  // A toggled row jumps to another section, so a toast names it and offers Undo.
  const undoText = `${task.done ? 'Back to do' : 'Done'}: ${abbreviateTitle(task.title)}`;
  return (
    <TaskRow
      task={task}
      isFolderHidden
      onToggle={() => toggleTask(store, task, undoText)}
      onPress={() => openTask(task)}
    />
  );
}

function renderItem({ item }: ListRenderItemInfo<SectionedItem<Task>>): ReactElement {
  return (
    <SectionedRow item={item}>
      <FolderTaskRow task={item.value} />
    </SectionedRow>
  );
}

export function FolderTaskList({
  folderId,
  emptyState,
}: {
  folderId: string | null;
  emptyState: ReactElement;
}): ReactNode {
  const today = useToday();
  const { formatDateWithWeekday } = useDateFormatter();
  const [taskLimit, setTaskLimit] = useState(PAGE_SIZE);
  const tasks = useQuery(queryFolderTasks, folderId, taskLimit);
  if (!tasks) return null;

  function getStateLabel({ done, date, routineId }: Task): string {
    if (done) return 'Done';
    return routineId !== null && date < today ? 'Left' : 'To do';
  }

  function getSectionTitle(task: Task): string {
    const dateText = getRelativeDayName(task.date, today) ?? formatDateWithWeekday(task.date, today);
    return `${getStateLabel(task)} · ${dateText}`;
  }

  const sections = [...groupBy(tasks, (task) => `${getStateLabel(task)}/${task.date}`).values()];
  const items = sections.flatMap((section) =>
    toSectionedItems(section, section[0] && getSectionTitle(section[0])),
  );
  return (
    <FlatList
      data={items}
      keyExtractor={(item) => item.value.id}
      renderItem={renderItem}
      ListEmptyComponent={emptyState}
      initialNumToRender={8}
      windowSize={5}
      onEndReached={() => setTaskLimit(Math.max(taskLimit, tasks.length + PAGE_SIZE))}
      onEndReachedThreshold={1}
      contentContainerStyle={[layout.column, layout.scrollContent]}
    />
  );
}
