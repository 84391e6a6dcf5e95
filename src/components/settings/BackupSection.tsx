import { useState, type ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { countDaysBetween, toDateKey } from '@/lib/dates';
import type { DateKey, Timestamp } from '@/lib/model';
import { checkImport, exportData, type ImportCheck } from '@/store/actions/backupActions';
import { useAppState, useAppStore, useToday } from '@/store/hooks';

import { ImportSheet } from './ImportSheet';
import { Card, Divider, SectionTitle } from '../ui/Card';
import { createCancelAction, Dialog } from '../ui/Dialog';
import { ListRow } from '../ui/ListRow';
import { Caption } from '../ui/Text';
import { useColors } from '../ui/theme';
import { useSingleFlight } from '../ui/useSingleFlight';

function describeLastExport(lastExportAt: Timestamp | null, today: DateKey): string {
  if (lastExportAt === null) return 'Not exported yet';
  const dayCount = countDaysBetween(toDateKey(new Date(lastExportAt)), today);
  if (dayCount <= 0) return 'Last exported today';
  return dayCount === 1 ? 'Last exported yesterday' : `Last exported ${dayCount} days ago`;
}

export function BackupSection(): ReactNode {
  const store = useAppStore();
  const today = useToday();
  const lastExportAt = useAppState((state) => state.settings.lastExportAt);
  const [importCheck, setImportCheck] = useState<ImportCheck | null>(null);
  const exportAction = useSingleFlight();
  const importAction = useSingleFlight();
  const spinner = <ActivityIndicator accessibilityLabel="Working" color={useColors().accent} />;

  function chooseFile(): void {
    setImportCheck(null);
    importAction.runAction(async () => setImportCheck(await checkImport(store)));
  }

  function closeImport(): void {
    setImportCheck(null);
  }

  return (
    <>
      <SectionTitle>Backup</SectionTitle>
      <Card isList>
        <ListRow
          icon="share-outline"
          title="Export"
          subtitle={describeLastExport(lastExportAt, today)}
          trailing={exportAction.isRunning ? spinner : undefined}
          onPress={() => exportAction.runAction(() => exportData(store))}
        />
        <Divider />
        <ListRow
          icon="download-outline"
          title="Import"
          subtitle="Restore, or bring tasks from another phone"
          trailing={importAction.isRunning ? spinner : undefined}
          onPress={chooseFile}
        />
      </Card>
      {importCheck && 'preview' in importCheck && (
        <ImportSheet preview={importCheck.preview} onClose={closeImport} />
      )}
      {importCheck && 'refusalCause' in importCheck && (
        <Dialog
          title="This file isn't a valid backup"
          message={importCheck.refusalCause}
          onDismiss={closeImport}
          actions={[
            createCancelAction(closeImport, 'Close'),
            { label: 'Choose another', onPress: chooseFile },
          ]}
        >
          <Caption>Nothing was changed.</Caption>
        </Dialog>
      )}
    </>
  );
}
