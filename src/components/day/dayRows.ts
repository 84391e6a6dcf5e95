import type { Task } from '@/lib/model';
import { formatPercent } from '@/lib/numberFormat';
import type { TaskAdvice } from '@/lib/planning/taskAdvice';
import { abbreviateTitle } from '@/lib/text';

import type { RowAnnotation } from '../task/TaskRow';

/** `buttons` shows up and down arrows, the tap equivalent of a drag. */
export type ReorderMode = 'drag' | 'buttons' | 'none';

/** Everything but `task` is a primitive, so that a check-off renders only the rows that it changes. */
export interface DayRow extends RowAnnotation {
  task: Task;
  isFirstBelowZero: boolean;
  reorderMode: ReorderMode;
  previousTaskId: string | null;
  nextTaskId: string | null;
  /** The task that this one precedes after a move down. */
  secondNextTaskId: string | null;
}

function getAnnotation(task: Task, advice: TaskAdvice | undefined): RowAnnotation {
  if (!advice) return task.cleared ? { note: 'Cleared' } : {};
  const { energyAfterTask, energyDeficit, appointmentDeficit } = advice;
  const caption = `then ${formatPercent(energyAfterTask)}`;
  if (energyDeficit > 0)
    return { caption, note: `Needs ${energyDeficit} more`, noteColor: 'lowText', isOverBudget: true };
  if (!appointmentDeficit) return { caption };
  const note = `Leaves ${appointmentDeficit.energyDeficit} too little for ${abbreviateTitle(appointmentDeficit.task.title)}`;
  return { caption, note, noteColor: 'mediumText' };
}

export function buildDayRows(
  tasks: Task[],
  adviceById: ReadonlyMap<string, TaskAdvice>,
  reorderMode: ReorderMode,
): DayRow[] {
  return tasks.map((task, index) => ({
    ...getAnnotation(task, adviceById.get(task.id)),
    task,
    isFirstBelowZero: adviceById.get(task.id)?.isFirstBelowZero ?? false,
    reorderMode,
    previousTaskId: tasks[index - 1]?.id ?? null,
    nextTaskId: tasks[index + 1]?.id ?? null,
    secondNextTaskId: tasks[index + 2]?.id ?? null,
  }));
}
