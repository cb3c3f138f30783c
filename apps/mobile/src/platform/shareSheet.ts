import { fromByteArray } from 'base64-js';
import BlobUtil from 'react-native-blob-util';
import Share, { type ShareOptions } from 'react-native-share';
import type { SharedFile, ShareSheet } from '../services/platformServices';

const RESERVED_FILE_NAME_CHARACTERS = /[/\\:*?"<>|#%]/g;

async function openShareSheet(options: ShareOptions): Promise<boolean> {
  const { success } = await Share.open({ ...options, failOnCancel: false });
  return success;
}

/** The receiving app reads the file after the sheet has closed, so only the next share deletes it. */
async function writeSharedFile({ fileName, content }: SharedFile): Promise<string> {
  const { fs } = BlobUtil;
  const directory = `${fs.dirs.CacheDir}/shared`;
  if (await fs.exists(directory)) await fs.unlink(directory);
  await fs.mkdir(directory);
  const filePath = `${directory}/${fileName.replace(RESERVED_FILE_NAME_CHARACTERS, '-')}`;
  await fs.writeFile(filePath, fromByteArray(new Uint8Array(content)), 'base64');
  return filePath;
}

export const shareSheet: ShareSheet = {
  shareText: (text) => openShareSheet({ message: text }),

  async shareFile(file) {
    const filePath = await writeSharedFile(file);
    return openShareSheet({ url: `file://${encodeURI(filePath)}`, type: file.mimeType });
  },
};
