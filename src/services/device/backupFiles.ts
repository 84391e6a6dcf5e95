import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { BackupFiles } from '../types';

const EXPORT_DIRECTORY_NAME = 'exports';
/** Where expo-document-picker copies a picked file; one remains if the app is ended during an import. */
const PICKER_DIRECTORY_NAME = 'DocumentPicker';

export const deviceBackupFiles: BackupFiles = {
  async shareFile(fileName, bytes) {
    const file = new File(Paths.cache, EXPORT_DIRECTORY_NAME, fileName);
    file.create({ intermediates: true, overwrite: true });
    await file.write(bytes);
    await shareAsync(file.uri, {
      mimeType: 'application/json',
      UTI: 'public.json',
      dialogTitle: 'Leeway backup',
    });
  },

  async pickFile() {
    // Some Android providers label JSON as binary, so a narrower type would hide valid backups.
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
    const asset = assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
    return { byteCount: file.size, readBytes: () => file.bytes(), deleteCopy: () => file.delete() };
  },

  async deleteCachedFiles() {
    for (const name of [EXPORT_DIRECTORY_NAME, PICKER_DIRECTORY_NAME]) {
      const directory = new Directory(Paths.cache, name);
      if (directory.exists) directory.delete();
    }
  },
};
