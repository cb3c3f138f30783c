import { createNativeError } from './nativeModuleMocks';
import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';
import { shareSheet } from '../../src/platform/shareSheet';

const fileSystem = jest.mocked(BlobUtil.fs);
const openSheet = jest.mocked(Share.open);
const REPORT = {
  fileName: 'Işık 8/A.pdf',
  mimeType: 'application/pdf',
  content: new Uint8Array([1, 2, 3]).buffer,
};

beforeEach(() => openSheet.mockResolvedValue({ success: true, message: '' }));

test('writes the content under a name without path separators', async () => {
  await shareSheet.shareFile(REPORT);
  expect(fileSystem.writeFile).toHaveBeenCalledWith('/cache/shared/Işık 8-A.pdf', 'AQID', 'base64');
});

test('shares the file by its encoded URL and type', async () => {
  await shareSheet.shareFile(REPORT);
  expect(openSheet).toHaveBeenCalledWith({
    url: 'file:///cache/shared/I%C5%9F%C4%B1k%208-A.pdf',
    type: 'application/pdf',
    failOnCancel: false,
  });
});

test('deletes the file of the previous share', async () => {
  fileSystem.exists.mockResolvedValueOnce(true);
  await shareSheet.shareFile(REPORT);
  expect(fileSystem.unlink).toHaveBeenCalledWith('/cache/shared');
});

test('returns true when the user shares', async () => {
  expect(await shareSheet.shareText('ABCDE-FGHJK')).toBe(true);
});

test('returns false when the user dismisses the sheet', async () => {
  openSheet.mockResolvedValueOnce({ success: false, dismissedAction: true, message: '' });
  expect(await shareSheet.shareText('ABCDE-FGHJK')).toBe(false);
});

test('rejects when the file system denies the write', async () => {
  fileSystem.writeFile.mockRejectedValueOnce(createNativeError('EACCES'));
  await expect(shareSheet.shareFile(REPORT)).rejects.toThrow('EACCES');
});

test('rejects when the sheet fails to open', async () => {
  openSheet.mockRejectedValueOnce(createNativeError('not_available'));
  await expect(shareSheet.shareFile(REPORT)).rejects.toThrow('not_available');
});
