import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { SPACING } from '@/constants/theme';
import type { Folder } from '@/lib/model';
import { formatContentCounts, formatCount } from '@/lib/numberFormat';
import { deleteFolder } from '@/store/actions/folderActions';
import { useAppStore, useFolder, useQuery } from '@/store/hooks';
import { getFolderCounts, queryFolderOverview } from '@/store/queries';

import { FolderFields } from './FolderFields';
import { useFolderForm } from './useFolderForm';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { createCancelAction, Dialog } from '../ui/Dialog';
import { ListRow } from '../ui/ListRow';
import { ModalFooter, ModalHeader, ModalScreen } from '../ui/ModalScreen';
import { ScreenBody } from '../ui/Screen';
import { useModalExit } from '../ui/useModalExit';

function describeContent(taskCount: number, routineCount: number): string {
  const content = formatContentCounts(taskCount, routineCount);
  return content ? `Its ${content} will move to “No\u00A0folder”.` : 'It has no tasks.';
}

function DeleteSection({ folder, onDelete }: { folder: Folder; onDelete: () => void }): ReactNode {
  const overview = useQuery(queryFolderOverview);
  const [isConfirming, setIsConfirming] = useState(false);
  if (!overview) return null;
  const { taskCount } = getFolderCounts(overview, folder.id);
  const routineCount = overview.routines.filter(({ folderId }) => folderId === folder.id).length;

  function askToDelete(): void {
    Keyboard.dismiss();
    setIsConfirming(true);
  }

  function closeDialog(): void {
    setIsConfirming(false);
  }

  return (
    <Card isList style={styles.deleteCard}>
      {folder.isBuiltIn && taskCount > 0 ? (
        <ListRow
          icon="lock-closed-outline"
          title="Can't be deleted yet"
          subtitle={`${folder.name} is built in and holds ${formatCount(taskCount, 'task')}, counting done and cleared ones. It can be deleted once it is empty.`}
        />
      ) : (
        <ListRow
          icon="trash-outline"
          title="Delete folder"
          color="lowText"
          trailing={null}
          onPress={askToDelete}
        />
      )}
      {isConfirming && (
        <Dialog
          title={`Delete ${folder.name}?`}
          message={describeContent(taskCount, routineCount)}
          onDismiss={closeDialog}
          actions={[
            createCancelAction(closeDialog),
            { label: 'Delete', variant: 'danger', onPress: onDelete },
          ]}
        />
      )}
    </Card>
  );
}

function FolderEditor(): ReactNode {
  const store = useAppStore();
  const { folderId } = useLocalSearchParams<{ folderId?: string }>();
  // Kept from the first render, so that a delete does not turn the closing screen into "New folder".
  const [folder] = useState(useFolder(folderId ?? null));
  const form = useFolderForm(folder);
  const { commitAndLeave, discardDialog } = useModalExit(form.hasChanges);

  function submitForm(): void {
    commitAndLeave(form.submitForm);
  }

  return (
    <>
      <ModalHeader title={folder ? 'Edit folder' : 'New folder'} />
      <ScreenBody>
        <Card>
          <FolderFields form={form} onSubmit={submitForm} />
        </Card>
        {folder && (
          <DeleteSection
            folder={folder}
            onDelete={() => commitAndLeave(() => deleteFolder(store, folder.id))}
          />
        )}
      </ScreenBody>
      <ModalFooter>
        <Button label="Save" onPress={submitForm} />
      </ModalFooter>
      {discardDialog}
    </>
  );
}

export function FolderEditorScreen(): ReactNode {
  return (
    <ModalScreen>
      <FolderEditor />
    </ModalScreen>
  );
}

const styles = StyleSheet.create({
  deleteCard: { marginTop: SPACING.md },
});
