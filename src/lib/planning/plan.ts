import { combineChangeSets, type ChangeContext, type ChangeSet } from '../changeSet';
import { groupBy, indexById } from '../collections';
import { listUndoneTasks, summarizeDay } from '../energy';
import type { DateKey, Task, TaskTemplate } from '../model';
import { applySequence } from '../ordering';
import { createTask, expandTemplate, buildTaskDeletion, buildReschedule } from '../taskChanges';
import { arrangeTasks } from './feasibility';

/** The changes to one day that the planner or a one-tap fix proposes. An empty plan only reorders. */
export interface Plan {
  date: DateKey;
  addedTemplates?: TaskTemplate[];
  /** Tasks that leave `date`, and overdue tasks that join it, in their order at the destination. */
  moves?: { taskId: string; date: DateKey }[];
  /** Occurrences to skip and tasks to delete. */
  removedTaskIds?: string[];
}

/**
 * Applies `plan` and saves the feasible order of the resulting day. `tasks` must be in list order,
 * and must include every task on the dates that `plan` moves tasks from or to.
 */
export function buildPlanChanges(plan: Plan, tasks: Task[], context: ChangeContext): ChangeSet {
  const tasksById = indexById(listUndoneTasks(tasks));
  const tasksByDate = groupBy(tasks, (task) => task.date);
  const changeSets: ChangeSet[] = [];
  const removedTasks = new Set<Task>();

  function listTasksOn(date: DateKey): Task[] {
    return tasksByDate.get(date) ?? [];
  }

  function appendChanges(date: DateKey, changeSet: ChangeSet): void {
    changeSets.push(changeSet);
    tasksByDate.set(date, [...listTasksOn(date), ...(changeSet.tasks ?? [])]);
  }

  for (const template of plan.addedTemplates ?? []) {
    const task = createTask(expandTemplate(template), plan.date, listTasksOn(plan.date), context);
    appendChanges(plan.date, { tasks: [task] });
  }
  for (const { taskId, date } of plan.moves ?? []) {
    const task = tasksById.get(taskId);
    if (!task) continue;
    appendChanges(date, buildReschedule(task, date, listTasksOn(date), context));
    removedTasks.add(task);
  }
  for (const taskId of plan.removedTaskIds ?? []) {
    const task = tasksById.get(taskId);
    if (!task) continue;
    changeSets.push(buildTaskDeletion(task));
    removedTasks.add(task);
  }

  const dayTasks = listTasksOn(plan.date).filter((task) => !removedTasks.has(task));
  const { currentEnergy } = summarizeDay(plan.date, dayTasks, context.today);
  const { orderedTasks } = arrangeTasks(currentEnergy, listUndoneTasks(dayTasks));
  return combineChangeSets([...changeSets, { tasks: applySequence(dayTasks, orderedTasks) }]);
}
