import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { deviceBackupFiles } from '@/services/device/backupFiles';

// expo-file-system runs on the in-memory file system that jest-expo provides.
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const BYTES = new Uint8Array([0xef, 0xbb, 0xbf, 0x7b, 0x7d]);

function createPickedCopy() {
  const file = new File(Paths.cache, 'DocumentPicker', 'copy.json');
  file.create({ intermediates: true, overwrite: true });
  file.write(BYTES);
  (getDocumentAsync as jest.Mock).mockResolvedValue({ canceled: false, assets: [{ uri: file.uri }] });
  return file;
}

function getSharedFile() {
  return new File((shareAsync as jest.Mock).mock.lastCall[0]);
}

test('an export is written to the cache and shared as JSON, also the second time on one day', async () => {
  await deviceBackupFiles.shareFile('backup.json', new Uint8Array(99));
  await deviceBackupFiles.shareFile('backup.json', BYTES);

  expect(shareAsync).toHaveBeenLastCalledWith(
    new File(Paths.cache, 'exports', 'backup.json').uri,
    expect.objectContaining({ mimeType: 'application/json' }),
  );
  expect(await getSharedFile().bytes()).toEqual(BYTES);
});

test('the picker accepts any type, and returns the size and the raw bytes', async () => {
  createPickedCopy();

  const pickedFile = await deviceBackupFiles.pickFile();

  expect(getDocumentAsync).toHaveBeenCalledWith(expect.objectContaining({ type: '*/*' }));
  expect([pickedFile?.byteCount, await pickedFile?.readBytes()]).toEqual([BYTES.length, BYTES]);
});

test('deleteCopy deletes the cached copy', async () => {
  const copy = createPickedCopy();
  (await deviceBackupFiles.pickFile())?.deleteCopy();
  expect(copy.exists).toBe(false);
});

test('a cancelled pick returns null', async () => {
  (getDocumentAsync as jest.Mock).mockResolvedValue({ canceled: true, assets: null });
  expect(await deviceBackupFiles.pickFile()).toBeNull();
});

test('deleteCachedFiles deletes exports and picked copies', async () => {
  const copy = createPickedCopy();
  await deviceBackupFiles.shareFile('backup.json', BYTES);

  await deviceBackupFiles.deleteCachedFiles();

  expect([copy.exists, getSharedFile().exists]).toEqual([false, false]);
});
