import { getRelativeRange, toDateKey } from '@/lib/dates';
import type { DateKey } from '@/lib/model';
import {
  materializeRoutines,
  MAX_BACKFILL_DAY_COUNT,
  needsMaterialization,
} from '@/lib/routines/occurrences';

import { loadState } from './reads';
import { writeWithRetry } from './retry';
import type { StoreContext } from './state';
import { dismissUndo } from './toasts';

// The functions here run inside a queue job.

/** Stores the occurrences up to `today`. They are computed on read until then, so the screen does not change. */
export async function storeDueOccurrences({ repository }: StoreContext, today: DateKey): Promise<void> {
  const routines = await repository.listRoutines();
  if (!routines.some((routine) => needsMaterialization(routine, today))) return;
  const exclusions = await repository.listExclusions(getRelativeRange(today, -MAX_BACKFILL_DAY_COUNT, 0));
  await repository.commitChangeSet(materializeRoutines(routines, exclusions, today));
}

/** Brings `today` and the routines up to the clock. The selection follows only if it was on today. */
export async function refreshToday(context: StoreContext): Promise<void> {
  const { today: previousToday, selectedDate } = context.getState();
  const today = toDateKey(context.services.clock.getCurrentTime());
  // An Undo could delete an occurrence that is no longer computed after the date has changed.
  if (today !== previousToday) dismissUndo(context);
  await writeWithRetry(context, () => storeDueOccurrences(context, today));
  await loadState(context, selectedDate === previousToday ? today : selectedDate, today);
}
