import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import type { FilePicker } from '../services/platformServices';

const FALLBACK_FILE_NAME = 'upload';

async function pickDocument(): Promise<DocumentPickerResponse | null> {
  try {
    // No type filter: Android's providers label CSV files inconsistently, and the server checks the content.
    const [document] = await pick();
    return document;
  } catch (error) {
    // IN_PROGRESS answers a second tap while the picker opens.
    const ignoredCodes: string[] = [errorCodes.OPERATION_CANCELED, errorCodes.IN_PROGRESS];
    if (isErrorWithCode(error) && ignoredCodes.includes(error.code)) return null;
    throw error;
  }
}

export const filePicker: FilePicker = {
  async pickFile() {
    const document = await pickDocument();
    if (!document) return null;
    const name = document.name ?? FALLBACK_FILE_NAME;
    // An import uploads the file again after its preview, when access to the picked address may have ended.
    const [copy] = await keepLocalCopy({
      files: [{ uri: document.uri, fileName: name }],
      destination: 'cachesDirectory',
    });
    if (copy.status === 'error') throw new Error(`cannot copy the picked file: ${copy.copyError}`);
    // Android refuses a file part without a type.
    const filePart = { uri: copy.localUri, name, type: 'application/octet-stream' };
    return {
      name,
      sizeBytes: document.size,
      appendToForm: (form, fieldName) => form.append(fieldName, filePart),
    };
  },
};
