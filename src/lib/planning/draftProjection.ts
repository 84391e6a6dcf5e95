import { listUndoneTasks, summarizeDay } from '../energy';
import type { DateKey, Task } from '../model';
import { buildUndoneTask, pickTaskFields } from '../taskChanges';
import type { TaskDraft } from '../taskDraft';
import { arrangeTasks, type Arrangement } from './feasibility';

/** Arranges `dayTasks` as if `draft` were saved: in place of `task` if that is on the day, otherwise last. */
export function arrangeWithDraft(
  draft: TaskDraft,
  task: Task | null,
  dayTasks: Task[],
  today: DateKey,
): Arrangement<Task> {
  const draftTask = task
    ? { ...task, ...pickTaskFields(draft) }
    : buildUndoneTask(draft, { id: 'draft', date: draft.date, order: 0, routineId: null, createdAt: '' });
  const tasks = dayTasks.some(({ id }) => id === draftTask.id)
    ? dayTasks.map((other) => (other.id === draftTask.id ? draftTask : other))
    : [...dayTasks, draftTask];
  return arrangeTasks(summarizeDay(draft.date, tasks, today).currentEnergy, listUndoneTasks(tasks));
}
