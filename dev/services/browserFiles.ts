import type { BackupFiles, PickedFile } from '@/services/types';

function toPickedFile(file: File): PickedFile {
  return {
    byteCount: file.size,
    readBytes: async () => new Uint8Array(await file.arrayBuffer()),
    deleteCopy: () => undefined,
  };
}

/** Export downloads the file, and import opens the browser's file chooser. Nothing is cached. */
export const browserFiles: BackupFiles = {
  async shareFile(fileName, bytes) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([bytes], { type: 'application/json' }));
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
  },

  pickFile: () =>
    new Promise((resolve) => {
      const input = document.createElement('input');
      input.type = 'file';
      input.onchange = () => resolve(input.files?.[0] ? toPickedFile(input.files[0]) : null);
      input.oncancel = () => resolve(null);
      input.click();
    }),

  deleteCachedFiles: async () => undefined,
};
