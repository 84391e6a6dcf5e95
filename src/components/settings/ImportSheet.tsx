import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import type { MergeCounts } from '@/lib/backup/merge';
import { toDateKey } from '@/lib/dates';
import { formatContentCounts, formatCount } from '@/lib/numberFormat';
import { importData, type ImportMode, type ImportPreview } from '@/store/actions/backupActions';
import { useAppStore, useDateFormatter } from '@/store/hooks';

import { ButtonRow, createCancelAction } from '../ui/Dialog';
import { layout } from '../ui/layout';
import { RadioOption } from '../ui/RadioOption';
import { Sheet } from '../ui/Sheet';
import { useSingleFlight } from '../ui/useSingleFlight';

const MODE_LABELS: Record<ImportMode, string> = { merge: 'Merge', replace: 'Replace all' };

function describeMerge(counts: MergeCounts): string {
  const { addedTaskCount, updatedTaskCount, deletedTaskCount, addedFolderCount, changedRoutineCount } =
    counts;
  const deletions =
    deletedTaskCount === 0 ? 'deletes none' : `removes ${formatCount(deletedTaskCount, 'skipped repeat')}`;
  const sentences = [
    `Adds ${formatCount(addedTaskCount, 'task')}, updates ${updatedTaskCount}, ${deletions}.`,
    addedFolderCount > 0 && `Adds ${formatCount(addedFolderCount, 'folder')}.`,
    changedRoutineCount > 0 && `Adds or updates ${formatCount(changedRoutineCount, 'routine')}.`,
  ];
  return sentences.filter(Boolean).join(' ');
}

function describeReplacement({ backup, localTaskCount, localRoutineCount }: ImportPreview): string {
  const localContent = formatContentCounts(localTaskCount, localRoutineCount);
  const restoredContent = formatCount(backup.tasks.length, 'task');
  return localContent
    ? `Deletes your ${localContent}. Restores ${restoredContent} and the backup's folders.`
    : `Restores ${restoredContent} and the backup's folders.`;
}

export function ImportSheet({
  preview,
  onClose,
}: {
  preview: ImportPreview;
  onClose: () => void;
}): ReactNode {
  const { backup, mergeCounts } = preview;
  const store = useAppStore();
  const { formatFullDate } = useDateFormatter();
  const [mode, setMode] = useState<ImportMode>('merge');
  const { isRunning, runAction } = useSingleFlight();
  const exportDate = formatFullDate(toDateKey(new Date(backup.exportedAt)));
  const descriptions: Record<ImportMode, string> = {
    merge: describeMerge(mergeCounts),
    replace: describeReplacement(preview),
  };

  async function runImport(): Promise<void> {
    if (await importData(store, backup, mode)) onClose();
  }

  const footer = (
    <ButtonRow
      actions={[
        { ...createCancelAction(onClose), isDisabled: isRunning },
        {
          label: isRunning ? 'Importing…' : MODE_LABELS[mode],
          variant: mode === 'replace' ? 'danger' : 'primary',
          isBusy: isRunning,
          onPress: () => runAction(runImport),
        },
      ]}
    />
  );
  return (
    <Sheet
      title="Import backup"
      subtitle={`From ${exportDate} · ${formatCount(backup.tasks.length, 'task')}, ${formatCount(backup.folders.length, 'folder')}`}
      footer={footer}
      onDismiss={isRunning ? undefined : onClose}
    >
      <View role="radiogroup" aria-label="How to import" style={layout.optionList}>
        {(['merge', 'replace'] as const).map((option) => (
          <RadioOption
            key={option}
            label={MODE_LABELS[option]}
            description={descriptions[option]}
            isSelected={option === mode}
            onPress={() => !isRunning && setMode(option)}
          />
        ))}
      </View>
    </Sheet>
  );
}
