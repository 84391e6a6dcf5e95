import { useState } from 'react';

import { FOLDER_COLORS } from '@/constants/folders';
import type { Folder } from '@/lib/model';
import { getFolderNameError } from '@/lib/text';
import { saveFolder } from '@/store/actions/folderActions';
import { useAppState, useAppStore } from '@/store/hooks';

export interface FolderForm {
  folderId: string;
  /** The name field is uncontrolled, because it can be inside a portal, which delays a value by a render. */
  initialName: string;
  color: string;
  nameError: string | null;
  isNew: boolean;
  hasChanges: boolean;
  setName: (name: string) => void;
  setColor: (color: string) => void;
  /** Returns whether the folder was valid and saved. */
  submitForm: () => Promise<boolean>;
}

function findUnusedColor(folders: Folder[]): string {
  const unusedColor = FOLDER_COLORS.find(({ value }) => folders.every((folder) => folder.color !== value));
  return (unusedColor ?? FOLDER_COLORS[0]).value;
}

/** Edits `folder`, or a new folder if it is undefined. */
export function useFolderForm(folder: Folder | undefined): FolderForm {
  const store = useAppStore();
  const folders = useAppState((state) => state.folders);
  const [initial] = useState(
    () => folder ?? { id: store.services.createId(), name: '', color: findUnusedColor(folders) },
  );
  const [name, setName] = useState(initial.name);
  const [color, setColor] = useState(initial.color);
  const [hasTriedToSave, setHasTriedToSave] = useState(false);
  const nameError = getFolderNameError(
    name,
    folders.filter(({ id }) => id !== initial.id),
  );

  return {
    folderId: initial.id,
    initialName: initial.name,
    color,
    nameError: hasTriedToSave || name.trim() ? nameError : null,
    isNew: folder === undefined,
    hasChanges: name !== initial.name || color !== initial.color,
    setName,
    setColor,
    async submitForm() {
      setHasTriedToSave(true);
      return nameError === null && saveFolder(store, { id: initial.id, name, color });
    },
  };
}
