import { invertChangeSet, isEmptyChangeSet, type ChangeContext, type ChangeSet } from '@/lib/changeSet';
import { toDateKey } from '@/lib/dates';
import type { Settings } from '@/lib/model';

import { catchReadError, reloadState } from './reads';
import { writeWithRetry } from './retry';
import type { StoreContext, ToastMessage } from './state';
import { dismissUndo } from './toasts';
import { refreshToday } from './today';

/** Writes in one transaction, and may return a toast to show afterwards. */
type Write = (changeContext: ChangeContext) => Promise<ToastMessage | undefined>;

export interface CommitOptions {
  /** Offers Undo in a toast with this text. */
  undoText?: string;
  /** Replaces `reloadState` for a write that changes less. */
  reload?: typeof reloadState;
}

function getChangeContext({ services, getState }: StoreContext): ChangeContext {
  const now = services.clock.getCurrentTime().toISOString();
  return { now, today: getState().today, createId: services.createId };
}

/** The midnight timer can be late, and a write must not use yesterday's date. */
function enqueueOnCurrentDate(context: StoreContext, job: () => Promise<boolean>): Promise<boolean> {
  return context.enqueue(async () => {
    if (toDateKey(context.services.clock.getCurrentTime()) !== context.getState().today) {
      await catchReadError(context, () => refreshToday(context));
    }
    return job();
  });
}

/** The path of every write, inside a queue job: write with one retry, reload the state, reconcile reminders. */
async function writeAndReload(context: StoreContext, write: Write, reload = reloadState): Promise<boolean> {
  dismissUndo(context);
  const toastBeforeWrite = context.getState().toast;
  let toast: ToastMessage | undefined;
  const isCommitted = await writeWithRetry(context, async () => {
    toast = await write(getChangeContext(context));
  });
  if (!isCommitted) return false;

  // After a retry, "Saved" answers the failure toast, and carries the Undo.
  const retryToast = context.getState().toast === toastBeforeWrite ? null : context.getState().toast;
  if (toast) context.setState({ toast: toast.buildUndoChanges ? { ...toast, ...retryToast } : toast });
  await catchReadError(context, () => reload(context));
  void context.requestReconcile();
  return true;
}

async function writeChangeSet(
  context: StoreContext,
  changeSet: ChangeSet,
  undoText?: string,
): ReturnType<Write> {
  if (isEmptyChangeSet(changeSet)) return undefined;
  const previousRows = undoText === undefined ? null : await context.repository.readPreviousRows(changeSet);
  await context.repository.commitChangeSet(changeSet);
  if (undoText === undefined || previousRows === null) return undefined;
  return { text: undoText, buildUndoChanges: (now) => invertChangeSet(changeSet, previousRows, now) };
}

/** Returns whether `write` was committed. */
export function runWrite(context: StoreContext, write: Write, reload?: typeof reloadState): Promise<boolean> {
  return enqueueOnCurrentDate(context, () => writeAndReload(context, write, reload));
}

/** Commits the `ChangeSet` that `buildChanges` derives from the latest rows. */
export function commitChanges(
  context: StoreContext,
  buildChanges: (changeContext: ChangeContext) => Promise<ChangeSet> | ChangeSet,
  { undoText, reload }: CommitOptions = {},
): Promise<boolean> {
  return runWrite(
    context,
    async (changeContext) => writeChangeSet(context, await buildChanges(changeContext), undoText),
    reload,
  );
}

export function updateSettings(context: StoreContext, changes: Partial<Settings>): Promise<boolean> {
  return commitChanges(context, () => ({ settings: { ...context.getState().settings, ...changes } }));
}

/** Undoes the action that `toast` announced, unless a write that was queued before the tap has ended the offer. */
export function undoAction(context: StoreContext, { buildUndoChanges }: ToastMessage): Promise<boolean> {
  return enqueueOnCurrentDate(context, async () => {
    if (!buildUndoChanges || context.getState().toast?.buildUndoChanges !== buildUndoChanges) return false;
    return writeAndReload(context, ({ now }) => writeChangeSet(context, buildUndoChanges(now)));
  });
}
