import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { DEFAULT_TASK_ENERGY } from '@/constants/limits';
import { MONDAY_TO_FRIDAY } from '@/lib/dateFormatter';
import { isDateKey } from '@/lib/dates';
import type { DateKey } from '@/lib/model';
import { expandTemplate, pickTaskFields } from '@/lib/taskChanges';
import type { TaskDraft } from '@/lib/taskDraft';
import { useFolder, useQuery, useToday } from '@/store/hooks';
import { queryEditorSubject, type EditorSubject } from '@/store/queries';

import { TaskForm } from './TaskForm';
import type { TaskEditorParams } from '../shell/navigation';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { ModalHeader, ModalScreen } from '../ui/ModalScreen';
import { ScreenBody } from '../ui/Screen';

function buildDraft(
  { task, routine }: EditorSubject,
  date: DateKey,
  folderId: string | null,
  isNewRoutine: boolean,
): TaskDraft {
  const fields =
    task ?? routine ?? expandTemplate({ title: '', kind: 'drain', energy: DEFAULT_TASK_ENERGY, folderId });
  return {
    ...pickTaskFields(fields),
    date,
    weekdays: routine?.weekdays ?? (isNewRoutine ? MONDAY_TO_FRIDAY : []),
  };
}

function MissingTask(): ReactNode {
  return (
    <>
      <ModalHeader title="Edit task" />
      <ScreenBody>
        <EmptyState
          illustration="cloud"
          title="This task is no longer here"
          message="It may have been moved or deleted."
        >
          <Button label="Go back" variant="tonal" onPress={router.back} />
        </EmptyState>
      </ScreenBody>
    </>
  );
}

export function TaskEditorScreen(): ReactNode {
  // A link can open this route, so the parameters are checked.
  const params = useLocalSearchParams<TaskEditorParams>();
  const today = useToday();
  const date = params.date && isDateKey(params.date) ? params.date : today;
  const folder = useFolder(params.folderId ?? null);
  const subject = useQuery(queryEditorSubject, date, params.taskId ?? null, params.routineId ?? null);

  // The form keeps its first subject, so that its own save or delete does not change it while it closes.
  const [form, setForm] = useState<{ subject: EditorSubject; initialDraft: TaskDraft }>();
  if (subject && !form)
    setForm({
      subject,
      initialDraft: buildDraft(subject, date, folder?.id ?? null, params.repeat !== undefined),
    });

  const isMissing = params.taskId
    ? !form?.subject.task
    : params.routineId !== undefined && !form?.subject.routine;
  return <ModalScreen>{form && (isMissing ? <MissingTask /> : <TaskForm {...form} />)}</ModalScreen>;
}
