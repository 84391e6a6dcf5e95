import { useState, type ReactNode } from 'react';

import { formatCount } from '@/lib/numberFormat';
import { foldCase } from '@/lib/text';
import { deleteAllData } from '@/store/actions/backupActions';
import { useAppState, useAppStore, useQuery } from '@/store/hooks';
import { queryFolderOverview } from '@/store/queries';

import { Card, SectionTitle } from '../ui/Card';
import { createCancelAction, Dialog } from '../ui/Dialog';
import { ListRow } from '../ui/ListRow';
import { TextField } from '../ui/TextField';
import { useSingleFlight } from '../ui/useSingleFlight';

const CONFIRMATION_WORD = 'DELETE';

function DeleteAllDialog({ onClose }: { onClose: () => void }): ReactNode {
  const store = useAppStore();
  const [text, setText] = useState('');
  const { isRunning, runAction } = useSingleFlight();

  async function deleteData(): Promise<void> {
    if (await deleteAllData(store)) onClose();
  }

  return (
    <Dialog
      title="Delete all data?"
      message="Every task, routine and folder on this phone will be gone, and this can't be undone. Export first if you might want them back."
      onDismiss={isRunning ? undefined : onClose}
      actions={[
        { ...createCancelAction(onClose), isDisabled: isRunning },
        {
          label: 'Delete all',
          variant: 'danger',
          isBusy: isRunning,
          isDisabled: foldCase(text) !== foldCase(CONFIRMATION_WORD),
          onPress: () => runAction(deleteData),
        },
      ]}
    >
      {/* Uncontrolled: a value that travels through a portal arrives a render late and moves the cursor. */}
      <TextField
        label={`Type ${CONFIRMATION_WORD} to confirm`}
        autoCapitalize="characters"
        autoCorrect={false}
        onChangeText={setText}
      />
    </Dialog>
  );
}

export function DeleteAllSection(): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  const folderCount = useAppState((state) => state.folders.length);
  const taskCount = useQuery(queryFolderOverview)?.counts.reduce((sum, counts) => sum + counts.taskCount, 0);
  const subtitle =
    taskCount === undefined
      ? ' '
      : `${formatCount(taskCount, 'task')} and ${formatCount(folderCount, 'folder')}`;
  return (
    <>
      <SectionTitle>Your data</SectionTitle>
      <Card isList>
        <ListRow
          icon="trash-outline"
          title="Delete all data"
          subtitle={subtitle}
          color="lowText"
          trailing={null}
          onPress={() => setIsConfirming(true)}
        />
      </Card>
      {isConfirming && <DeleteAllDialog onClose={() => setIsConfirming(false)} />}
    </>
  );
}
