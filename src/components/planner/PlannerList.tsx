import { useState, type ReactElement, type ReactNode } from 'react';
import { FlatList, View, type ListRenderItemInfo } from 'react-native';

import type { Task } from '@/lib/model';

import { DestinationSheet } from './DestinationSheet';
import { PlannerOverview } from './PlannerOverview';
import { getRowAnnotation, type FormatDate } from './plannerText';
import type { Planner } from './usePlanner';
import { COMPACT_METER_SCROLL_OFFSET, CompactMeter } from '../energy/Meter';
import { TaskRow } from '../task/TaskRow';
import { IconButton } from '../ui/Button';
import { layout } from '../ui/layout';
import { SectionedRow, toSectionedItems, type SectionedItem } from '../ui/SectionedRow';

export function PlannerList({
  planner,
  formatDate,
}: {
  planner: Planner;
  formatDate: FormatDate;
}): ReactNode {
  const { input, choices, proposal } = planner;
  const [isScrolled, setIsScrolled] = useState(false);
  const [rescheduledTask, setRescheduledTask] = useState<Task | null>(null);
  const items = [
    ...toSectionedItems(input.dayTasks),
    ...toSectionedItems(input.overdueTasks, 'From earlier days'),
  ];

  function renderDeleteButton(task: Task): ReactNode {
    const isDeleted = choices.deletedIds.has(task.id);
    return (
      <IconButton
        icon={isDeleted ? 'arrow-undo-outline' : 'trash-outline'}
        label={`${isDeleted ? 'Keep' : 'Delete'} ${task.title}`}
        variant="plain"
        onPress={() => planner.toggleDeletion(task)}
      />
    );
  }

  function renderItem({ item }: ListRenderItemInfo<SectionedItem<Task>>): ReactElement {
    const task = item.value;
    const isSelected = choices.selectedIds.has(task.id);
    return (
      <SectionedRow item={item}>
        <TaskRow
          task={task}
          {...getRowAnnotation(planner, task, formatDate)}
          isSelected={isSelected}
          isFolderHidden={!isSelected}
          trailing={task.date !== planner.date && !isSelected && renderDeleteButton(task)}
          onToggle={() => planner.toggleSelection(task)}
          onPress={() =>
            proposal.destinations.has(task.id) ? setRescheduledTask(task) : planner.toggleSelection(task)
          }
        />
      </SectionedRow>
    );
  }

  return (
    <View style={layout.fill}>
      <FlatList
        data={items}
        keyExtractor={(item) => item.value.id}
        renderItem={renderItem}
        ListHeaderComponent={<PlannerOverview planner={planner} />}
        initialNumToRender={6}
        windowSize={5}
        onScroll={({ nativeEvent }) =>
          setIsScrolled(nativeEvent.contentOffset.y > COMPACT_METER_SCROLL_OFFSET)
        }
        contentContainerStyle={[layout.column, layout.scrollContent]}
      />
      {isScrolled && (
        <CompactMeter
          currentEnergy={input.currentEnergy}
          plannedEnergy={proposal.arrangement.plannedEnergy}
        />
      )}
      {rescheduledTask && (
        <DestinationSheet planner={planner} task={rescheduledTask} onClose={() => setRescheduledTask(null)} />
      )}
    </View>
  );
}
