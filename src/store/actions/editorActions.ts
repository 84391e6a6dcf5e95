import type { ChangeContext, ChangeSet } from '@/lib/changeSet';
import type { Routine } from '@/lib/model';
import { getTriggerTime } from '@/lib/reminders';
import { buildRoutineStop } from '@/lib/routines/routineChanges';
import {
  getFirstDate,
  saveRoutine,
  saveSingleTask,
  startRoutine,
  type EditScope,
  type TaskDraft,
} from '@/lib/taskDraft';
import { abbreviateTitle } from '@/lib/text';

import { commitChanges } from '../commit';
import type { EditorSubject } from '../queries';
import { findTask, readDayTasks } from '../reads';
import type { StoreContext } from '../state';
import { storeDueOccurrences } from '../today';
import { selectDate } from './dayActions';
import { offerAlarmSettings } from './reminderActions';

async function buildDraftChanges(
  context: StoreContext,
  draft: TaskDraft,
  subject: EditorSubject,
  scope: EditScope,
  changeContext: ChangeContext,
): Promise<ChangeSet> {
  const { repository } = context;
  await storeDueOccurrences(context, changeContext.today);
  const rows = {
    ...(await repository.readRoutineRows(changeContext.today)),
    task: (subject.task && (await findTask(repository, subject.task))) ?? null,
    dayTasks: await readDayTasks(repository, draft.date),
    routines: await repository.listRoutines(),
  };
  const routine = rows.routines.find(({ id }) => id === subject.routine?.id);
  if (routine && scope === 'routine') return saveRoutine(draft, routine, rows, changeContext);
  if (!routine && draft.weekdays.length > 0) return startRoutine(draft, rows, changeContext);
  return saveSingleTask(draft, rows, changeContext);
}

/** Saves `draft` and selects the task's day. Returns whether it was committed. */
export async function saveDraft(
  context: StoreContext,
  draft: TaskDraft,
  subject: EditorSubject,
  scope: EditScope,
): Promise<boolean> {
  const isCommitted = await commitChanges(context, (changeContext) =>
    buildDraftChanges(context, draft, subject, scope, changeContext),
  );
  if (!isCommitted) return false;

  const date = subject.task ? draft.date : getFirstDate(draft);
  const isRoutineOnly = subject.routine !== null && subject.task === null;
  if (!isRoutineOnly) await selectDate(context, date);

  const triggerAt = getTriggerTime({ ...draft, date });
  if (triggerAt === null) return true;
  const hasPassed = triggerAt <= context.services.clock.getCurrentTime();
  const hasLaterOccurrences = draft.weekdays.length > 0 && (subject.routine === null || scope === 'routine');
  if (hasPassed && !isRoutineOnly && !subject.task?.done) {
    const text = hasLaterOccurrences
      ? 'Reminder time has passed for this day only'
      : 'Reminder time has passed';
    context.setState({ toast: { text } });
  }
  if (!hasPassed || hasLaterOccurrences) await offerAlarmSettings(context);
  return true;
}

export function stopRoutine(context: StoreContext, { id, title }: Routine): Promise<boolean> {
  const { repository } = context;
  async function buildChanges(changeContext: ChangeContext): Promise<ChangeSet> {
    await storeDueOccurrences(context, changeContext.today);
    const routine = (await repository.listRoutines()).find((other) => other.id === id);
    return routine
      ? buildRoutineStop(routine, await repository.readRoutineRows(changeContext.today), changeContext)
      : {};
  }
  return commitChanges(context, buildChanges, { undoText: `Stopped ${abbreviateTitle(title)}` });
}
