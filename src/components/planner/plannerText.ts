import type { DateKey, Task } from '@/lib/model';
import { formatCount } from '@/lib/numberFormat';
import type { Proposal } from '@/lib/planning/proposal';
import { getSelectionDeficit, isExpiredRecharge } from '@/lib/planning/suggestion';
import { abbreviateTitle } from '@/lib/text';

import type { Planner } from './usePlanner';
import type { RowAnnotation } from '../task/TaskRow';

/** Returns "today" or a name such as "Friday". */
export type FormatDate = (date: DateKey) => string;

const MAX_NAMED_TASK_COUNT = 2;

function describeOutcome({ proposal, choices, date }: Planner, task: Task, formatDate: FormatDate): string {
  if (task.date !== date) return `stays on ${formatDate(task.date)}`;
  if (choices.addedTasks.includes(task)) return 'not added';
  const destination = proposal.destinations.get(task.id);
  if (!destination) return 'skipped this time';
  return `moves to ${formatDate(destination.date)}${destination.isBelowReserve ? ' (tight)' : ''}`;
}

export function getRowAnnotation(planner: Planner, task: Task, formatDate: FormatDate): RowAnnotation {
  const { input, choices, date } = planner;
  if (choices.selectedIds.has(task.id)) {
    if (task.date !== date) return { note: `From ${formatDate(task.date)}` };
    return choices.addedTasks.includes(task) ? { note: 'New', noteColor: 'accent' } : {};
  }
  if (choices.deletedIds.has(task.id)) return { note: 'Will be deleted', noteColor: 'lowText' };

  const deficit = task.kind === 'drain' ? getSelectionDeficit(input, choices.selectedIds, task) : 0;
  const stateText = isExpiredRecharge(task, input.now) ? 'Its time has passed' : 'Fits';
  return {
    note: `${deficit > 0 ? `Needs ${deficit} more` : stateText} · ${describeOutcome(planner, task, formatDate)}`,
    noteColor: planner.proposal.destinations.has(task.id) ? 'accent' : 'textSecondary',
    isOverBudget: deficit > 0,
  };
}

function formatTaskList(verb: string, tasks: Task[]): string | null {
  if (tasks.length === 0) return null;
  const titles = tasks.slice(0, MAX_NAMED_TASK_COUNT).map((task) => abbreviateTitle(task.title));
  const remainingCount = tasks.length - titles.length;
  return `${verb} ${titles.join(', ')}${remainingCount > 0 ? ` and ${remainingCount} more` : ''}`;
}

function describeMoves({ destinations }: Proposal, formatDate: FormatDate): string | null {
  const [firstDate, secondDate] = new Set([...destinations.values()].map(({ date }) => date));
  if (!firstDate) return null;
  return `${formatCount(destinations.size, 'moves', 'move')} to ${secondDate ? 'later days' : formatDate(firstDate)}`;
}

/** "1 task joins today · 1 moves to Friday · Skips Stretching". */
export function describeProposal(proposal: Proposal, formatDate: FormatDate): string {
  const { selectedOverdueTasks, addedTasks, skippedTasks, deletedTasks, arrangement } = proposal;
  const parts = [
    selectedOverdueTasks.length > 0 &&
      `${formatCount(selectedOverdueTasks.length, 'task joins', 'tasks join')} today`,
    describeMoves(proposal, formatDate),
    formatTaskList('Adds', addedTasks),
    formatTaskList('Skips', skippedTasks),
    formatTaskList('Deletes', deletedTasks),
    arrangement.promotedTasks.length > 0 &&
      `${formatCount(arrangement.promotedTasks.length, 'break comes', 'breaks come')} earlier`,
  ];
  return parts.filter(Boolean).join(' · ') || 'Nothing needs to move';
}
