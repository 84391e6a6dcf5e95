import { invertChangeSet, isEmptyChangeSet, type ChangeContext, type ChangeSet } from '@/lib/changeSet';
import { toDateKey } from '@/lib/dates';
import type { Settings } from '@/lib/model';

import { catchReadError, reloadState } from './reads';
import { writeWithRetry } from './retry';
import type { StoreContext, ToastMessage } from './state';
import { dismissUndo } from './toasts';
import { refreshToday } from './today';

function getChangeContext({ services, getState }: StoreContext): ChangeContext {
  const now = services.clock.getCurrentTime().toISOString();
  return { now, today: getState().today, createId: services.createId };
}

/**
 * The path of every write: queue, write with one retry, reload the state, reconcile reminders.
 * `write` may return a toast to show afterwards. Returns whether the write was committed.
 */
export function runWrite(
  context: StoreContext,
  write: (changeContext: ChangeContext) => Promise<ToastMessage | undefined>,
  reload = reloadState,
): Promise<boolean> {
  return context.enqueue(async () => {
    // The midnight timer can be late, and a write must not use yesterday's date.
    if (toDateKey(context.services.clock.getCurrentTime()) !== context.getState().today) {
      await catchReadError(context, () => refreshToday(context));
    }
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
  });
}

export interface CommitOptions {
  /** Offers Undo in a toast with this text. */
  undoText?: string;
  /** Replaces `reloadState` for a write that changes less. */
  reload?: typeof reloadState;
}

/** Commits the `ChangeSet` that `buildChanges` derives from the latest rows. */
export function commitChanges(
  context: StoreContext,
  buildChanges: (changeContext: ChangeContext) => Promise<ChangeSet> | ChangeSet,
  { undoText, reload }: CommitOptions = {},
): Promise<boolean> {
  async function writeChanges(changeContext: ChangeContext): Promise<ToastMessage | undefined> {
    const changeSet = await buildChanges(changeContext);
    if (isEmptyChangeSet(changeSet)) return undefined;
    const previousRows = undoText === undefined ? null : await context.repository.readPreviousRows(changeSet);
    await context.repository.commitChangeSet(changeSet);
    if (undoText === undefined || previousRows === null) return undefined;
    return {
      text: undoText,
      buildUndoChanges: () => invertChangeSet(changeSet, previousRows, getChangeContext(context).now),
    };
  }
  return runWrite(context, writeChanges, reload);
}

export function updateSettings(context: StoreContext, changes: Partial<Settings>): Promise<boolean> {
  return commitChanges(context, () => ({ settings: { ...context.getState().settings, ...changes } }));
}

/** Undoes the action that `toast` announced, unless a later write has replaced it. */
export async function undoAction(context: StoreContext, toast: ToastMessage): Promise<void> {
  // Jobs that were queued before the tap run first, and end the offer if they write.
  const isCurrent = await context.enqueue(async () => context.getState().toast === toast);
  if (isCurrent && toast.buildUndoChanges) await commitChanges(context, toast.buildUndoChanges);
}
