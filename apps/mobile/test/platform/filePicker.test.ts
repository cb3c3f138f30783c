import { createNativeError } from './nativeModuleMocks';
import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { filePicker } from '../../src/platform/filePicker';

const DOCUMENT = { uri: 'content://documents/7', name: 'sonuç.xlsx', size: 2048, type: null };

beforeEach(() => {
  jest.mocked(pick).mockResolvedValue([DOCUMENT]);
  jest
    .mocked(keepLocalCopy)
    .mockResolvedValue([{ status: 'success', sourceUri: DOCUMENT.uri, localUri: 'file:///cache/copy.xlsx' }]);
});

test("returns the document's name and size", async () => {
  expect(await filePicker.pickFile()).toMatchObject({ name: 'sonuç.xlsx', sizeBytes: 2048 });
});

test('uploads the local copy with a type, although the provider gave none', async () => {
  const form = { append: jest.fn() };
  (await filePicker.pickFile())?.appendToForm(form, 'file');
  expect(form.append).toHaveBeenCalledWith('file', {
    uri: 'file:///cache/copy.xlsx',
    name: 'sonuç.xlsx',
    type: 'application/octet-stream',
  });
});

test('accepts a document without a name or size', async () => {
  jest.mocked(pick).mockResolvedValueOnce([{ ...DOCUMENT, name: null, size: null }]);
  expect(await filePicker.pickFile()).toMatchObject({ name: 'upload', sizeBytes: null });
});

test.each([
  ['the user cancels', 'OPERATION_CANCELED'],
  ['the picker is already open', 'ASYNC_OP_IN_PROGRESS'],
])('returns null when %s', async (_title, code) => {
  jest.mocked(pick).mockRejectedValueOnce(createNativeError(code));
  expect(await filePicker.pickFile()).toBeNull();
});

test('rejects when the picker fails', async () => {
  jest.mocked(pick).mockRejectedValueOnce(createNativeError('NULL_PRESENTER'));
  await expect(filePicker.pickFile()).rejects.toThrow('NULL_PRESENTER');
});

test('rejects when the provider denies access to the document', async () => {
  jest
    .mocked(keepLocalCopy)
    .mockResolvedValueOnce([{ status: 'error', sourceUri: DOCUMENT.uri, copyError: 'Permission denied' }]);
  await expect(filePicker.pickFile()).rejects.toThrow('cannot copy the picked file: Permission denied');
});
