// Lets the user choose a file with the system's picker.

import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

export const picker = {
  /**
   * @param {number} mostBytes a larger file is not read
   * @returns {Promise<?{ name: string, bytes: ?Uint8Array }>} null if the user chose none
   */
  async pickFile(mostBytes) {
    // Phones give a CSV many different types, so none is asked for.
    const { canceled, assets } = await getDocumentAsync({ copyToCacheDirectory: true });
    if (canceled) return null;
    const [{ name, uri }] = assets;
    const copy = new File(uri);
    try {
      return { name, bytes: copy.size > mostBytes ? null : await copy.bytes() };
    } finally {
      copy.delete();
    }
  },
};
