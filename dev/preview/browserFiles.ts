import type { FilePicker, ShareSheet } from '../../apps/mobile/src/services/platformServices';

export const filePicker: FilePicker = {
  pickFile: () =>
    new Promise((resolve) => {
      const input = document.createElement('input');
      input.type = 'file';
      input.addEventListener('cancel', () => resolve(null));
      input.addEventListener('change', () => {
        const file = input.files?.[0];
        resolve(
          file
            ? {
                name: file.name,
                sizeBytes: file.size,
                appendToForm: (form, fieldName) => form.append(fieldName, file),
              }
            : null,
        );
      });
      input.click();
    }),
};

function downloadBlob(blob: Blob, fileName: string): Promise<boolean> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(blob);
  link.download = fileName;
  link.click();
  return Promise.resolve(true);
}

/** Downloads what a phone would share. */
export const shareSheet: ShareSheet = {
  shareText: (text) => downloadBlob(new Blob([text], { type: 'text/plain' }), 'shared-text.txt'),
  shareFile: ({ content, mimeType, fileName }) =>
    downloadBlob(new Blob([content], { type: mimeType }), fileName),
};
