import {
  assertBackupSize,
  getBackupFileName,
  InvalidBackupError,
  parseBackup,
  serializeBackup,
  type Backup,
} from '@/lib/backup/backupFile';
import { buildMergeChanges, countMergeChanges, mapFolders, type MergeCounts } from '@/lib/backup/merge';
import { isRoutineActive } from '@/lib/routines/occurrences';
import type { PickedFile } from '@/services/types';

import { runWrite, updateSettings } from '../commit';
import { runRead } from '../reads';
import type { StoreContext } from '../state';
import { showError } from '../toasts';
import { refreshToday } from '../today';
import { selectDate } from './dayActions';

export type ImportMode = 'merge' | 'replace';

export interface ImportPreview {
  backup: Backup;
  mergeCounts: MergeCounts;
  localTaskCount: number;
  localRoutineCount: number;
}

export type ImportCheck = { preview: ImportPreview } | { refusalCause: string };

/** Lets the progress indicator paint before a long synchronous step blocks the JavaScript thread. */
const PAINT_DELAY_MS = 50;

export async function exportData(context: StoreContext): Promise<void> {
  const { clock, backupFiles } = context.services;
  await clock.sleep(PAINT_DELAY_MS);
  const exportedAt = clock.getCurrentTime().toISOString();
  try {
    const bytes = serializeBackup(await context.enqueue(context.repository.readSnapshot), exportedAt);
    await backupFiles.shareFile(getBackupFileName(context.getState().today), bytes);
  } catch (error) {
    const advice =
      error instanceof InvalidBackupError ? error.message : 'Check your free space and try again';
    showError(context, error, `Couldn't export the backup. ${advice}.`);
    return;
  }
  await updateSettings(context, { lastExportAt: exportedAt });
}

async function readBackup(file: PickedFile): Promise<Backup> {
  try {
    assertBackupSize(file.byteCount);
    return parseBackup(await file.readBytes());
  } finally {
    file.deleteCopy();
  }
}

/** Picks and validates a file, and writes nothing. Returns null if the user cancels or the file cannot be read. */
export async function checkImport(context: StoreContext): Promise<ImportCheck | null> {
  try {
    const file = await context.services.backupFiles.pickFile();
    if (!file) return null;
    const backup = await readBackup(file);
    const local = await context.enqueue(context.repository.readSnapshot);
    const { today } = context.getState();
    const mergeCounts = countMergeChanges(local, buildMergeChanges(local, backup, today));
    const localRoutineCount = local.routines.filter((routine) => isRoutineActive(routine, today)).length;
    return { preview: { backup, mergeCounts, localTaskCount: local.tasks.length, localRoutineCount } };
  } catch (error) {
    if (error instanceof InvalidBackupError) return { refusalCause: error.message };
    showError(context, error, "Couldn't open that file. Nothing was changed.");
    return null;
  }
}

export async function importData(context: StoreContext, backup: Backup, mode: ImportMode): Promise<boolean> {
  const { repository, services } = context;
  await services.clock.sleep(PAINT_DELAY_MS);
  const isCommitted = await runWrite(context, async ({ today }) => {
    if (mode === 'replace') await repository.replaceSnapshot(mapFolders(backup, []));
    else await repository.commitChangeSet(buildMergeChanges(await repository.readSnapshot(), backup, today));
    return { text: mode === 'replace' ? 'Backup restored' : 'Backup merged' };
  });
  // The routines of an older backup have occurrences that are due.
  if (isCommitted) await runRead(context, () => refreshToday(context));
  return isCommitted;
}

export async function deleteAllData(context: StoreContext): Promise<boolean> {
  const { repository, services } = context;
  const isCommitted = await runWrite(context, async ({ now }) => {
    await repository.deleteAllData(now);
    return undefined;
  });
  if (!isCommitted) return false;

  await selectDate(context, context.getState().today);
  await context.requestReconcile();
  const results = await Promise.allSettled([
    context.enqueue(repository.compactFiles),
    services.backupFiles.deleteCachedFiles(),
    services.scheduler.dismissDelivered(),
  ]);
  context.setState({ isPermissionBannerDismissed: false, toast: { text: 'All data deleted' } });
  const failure = results.find((result) => result.status === 'rejected');
  if (failure)
    showError(context, failure.reason, 'Data deleted, but a temporary copy may remain. Try it once more.');
  return true;
}
