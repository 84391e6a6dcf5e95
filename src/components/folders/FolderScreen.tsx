import { router, useIsFocused, useLocalSearchParams } from 'expo-router';
import { useEffect, type ReactNode } from 'react';

import { useFolder } from '@/store/hooks';

import { FolderTaskList } from './FolderTaskList';
import { NO_FOLDER_ID, openFolderEditor, openTaskEditor } from '../shell/navigation';
import { Button, IconButton } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { BackButton, Screen, ScreenHeader } from '../ui/Screen';

export function FolderScreen(): ReactNode {
  const { folderId } = useLocalSearchParams<{ folderId: string }>();
  const folder = useFolder(folderId);
  const isFocused = useIsFocused();
  const isDeleted = !folder && folderId !== NO_FOLDER_ID;

  // The Folder editor, an import and "Delete all data" can each remove the folder.
  useEffect(() => {
    if (isDeleted && isFocused) router.dismissTo('/folders');
  }, [isDeleted, isFocused]);
  if (isDeleted) return <Screen />;

  function addTask(): void {
    openTaskEditor(folder ? { folderId: folder.id } : {});
  }

  const emptyState = (
    <EmptyState
      illustration="folder"
      title="No tasks here yet"
      message={
        folder ? 'Add one, or pick this folder when you edit a task.' : 'Tasks without a folder show up here.'
      }
    >
      <Button label="Add a task" icon="add" variant="tonal" onPress={addTask} />
    </EmptyState>
  );
  return (
    <Screen>
      <ScreenHeader title={folder?.name ?? 'No folder'} leading={<BackButton />}>
        {folder && (
          <IconButton icon="create-outline" label="Edit folder" onPress={() => openFolderEditor(folder.id)} />
        )}
        <IconButton icon="add" label="New task" variant="primary" onPress={addTask} />
      </ScreenHeader>
      <FolderTaskList folderId={folder?.id ?? null} emptyState={emptyState} />
    </Screen>
  );
}
