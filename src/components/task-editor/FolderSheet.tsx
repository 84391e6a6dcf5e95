import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { useAppState } from '@/store/hooks';

import type { DraftSheetProps } from './draftProps';
import { FolderFields } from '../folders/FolderFields';
import { useFolderForm } from '../folders/useFolderForm';
import { FolderDot } from '../task/TaskDetails';
import { Button } from '../ui/Button';
import { layout } from '../ui/layout';
import { RadioOption } from '../ui/RadioOption';
import { Sheet } from '../ui/Sheet';
import { useSingleFlight } from '../ui/useSingleFlight';

function NewFolderSheet({
  onCreated,
  onClose,
}: {
  onCreated: (folderId: string) => void;
  onClose: () => void;
}): ReactNode {
  const form = useFolderForm(undefined);
  const { runAction } = useSingleFlight();

  function createFolder(): void {
    runAction(async () => {
      if (await form.submitForm()) onCreated(form.folderId);
    });
  }

  return (
    <Sheet
      title="New folder"
      onDismiss={onClose}
      footer={<Button label="Create folder" onPress={createFolder} />}
    >
      <FolderFields form={form} onSubmit={createFolder} />
    </Sheet>
  );
}

export function FolderSheet({ draft, onChange, onClose }: DraftSheetProps): ReactNode {
  const folders = useAppState((state) => state.folders);
  const [isCreating, setIsCreating] = useState(false);

  function selectFolder(folderId: string | null): void {
    onChange({ folderId });
    onClose();
  }

  if (isCreating) return <NewFolderSheet onCreated={selectFolder} onClose={() => setIsCreating(false)} />;
  return (
    <Sheet
      title="Folder"
      onDismiss={onClose}
      footer={<Button label="New folder" icon="add" variant="tonal" onPress={() => setIsCreating(true)} />}
    >
      <View role="radiogroup" aria-label="Folder" style={layout.optionList}>
        <RadioOption
          label="No folder"
          isSelected={draft.folderId === null}
          onPress={() => selectFolder(null)}
        />
        {folders.map(({ id, name, color }) => (
          <RadioOption
            key={id}
            label={name}
            trailing={<FolderDot color={color} size={14} />}
            isSelected={draft.folderId === id}
            onPress={() => selectFolder(id)}
          />
        ))}
      </View>
    </Sheet>
  );
}
