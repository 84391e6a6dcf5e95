import type { Folder } from '@/lib/model';
import { normalizeLine } from '@/lib/text';

import { commitChanges } from '../commit';
import type { StoreContext } from '../state';

/** Creates the folder if `id` is new. The caller validates `name` with `getFolderNameError`. */
export function saveFolder(
  context: StoreContext,
  { id, name, color }: Pick<Folder, 'id' | 'name' | 'color'>,
): Promise<boolean> {
  return commitChanges(context, ({ now }) => {
    const folder = context.getState().folders.find((other) => other.id === id);
    return {
      folders: [{ id, isBuiltIn: false, createdAt: now, ...folder, name: normalizeLine(name), color }],
    };
  });
}

/** The folder's tasks and routines move to "No folder" and keep their `updatedAt`. */
export function deleteFolder(context: StoreContext, folderId: string): Promise<boolean> {
  return commitChanges(context, () => ({ deletedFolderIds: [folderId] }));
}
