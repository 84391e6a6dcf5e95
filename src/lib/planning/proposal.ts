import type { DateKey, Task } from '../model';
import { assignDestinations, type Destination, type UpcomingDay } from './destination';
import { arrangeTasks, type Arrangement } from './feasibility';
import type { Plan } from './plan';
import { listSelectedTasks, type PlannerInput } from './suggestion';

/** What the user has decided in the planner so far. */
export interface PlannerChoices {
  selectedIds: ReadonlySet<string>;
  /** The members of `PlannerInput.dayTasks` that were added in the planner and are not stored yet. */
  addedTasks: Task[];
  chosenDates: ReadonlyMap<string, DateKey>;
  /** Overdue tasks to delete. */
  deletedIds: ReadonlySet<string>;
}

/** The consequences of `PlannerChoices`: what the planner displays, and the plan that it applies. */
export interface Proposal {
  arrangement: Arrangement<Task>;
  addedTasks: Task[];
  selectedOverdueTasks: Task[];
  skippedTasks: Task[];
  deletedTasks: Task[];
  /** The destination of each rescheduled task, by task id. */
  destinations: Map<string, Destination>;
  /** The upcoming days with all rescheduled tasks on them. */
  resultingDays: UpcomingDay[];
  plan: Plan;
}

export function buildProposal(
  date: DateKey,
  input: PlannerInput,
  upcomingDays: UpcomingDay[],
  choices: PlannerChoices,
): Proposal {
  const { selectedIds, deletedIds } = choices;
  const unselectedTasks = input.dayTasks.filter(
    (task) => !selectedIds.has(task.id) && !choices.addedTasks.includes(task),
  );
  const rescheduledTasks = unselectedTasks.filter((task) => task.routineId === null);
  const skippedTasks = unselectedTasks.filter((task) => task.routineId !== null);
  const addedTasks = choices.addedTasks.filter((task) => selectedIds.has(task.id));
  const selectedOverdueTasks = input.overdueTasks.filter((task) => selectedIds.has(task.id));
  const deletedTasks = input.overdueTasks.filter(
    (task) => deletedIds.has(task.id) && !selectedIds.has(task.id),
  );
  const { destinations, resultingDays } = assignDestinations(
    rescheduledTasks,
    upcomingDays,
    input.reserveEnergy,
    choices.chosenDates,
  );

  return {
    arrangement: arrangeTasks(input.currentEnergy, listSelectedTasks(input, selectedIds)),
    addedTasks,
    selectedOverdueTasks,
    skippedTasks,
    deletedTasks,
    destinations,
    resultingDays,
    plan: {
      date,
      addedTemplates: addedTasks,
      moves: [
        ...selectedOverdueTasks.map((task) => ({ taskId: task.id, date })),
        ...[...destinations].map(([taskId, destination]) => ({ taskId, date: destination.date })),
      ],
      removedTaskIds: [...skippedTasks, ...deletedTasks].map((task) => task.id),
    },
  };
}
