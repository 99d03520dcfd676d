// Hands files to the system's share sheet, and pages to its print dialog.

import { Directory, File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { A4 } from '../../documents/printPage';

const CSV = { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' };
const PDF = { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' };
const PNG = { mimeType: 'image/png', UTI: 'public.png' };

const folder = () => new Directory(Paths.cache, 'shared');

// The receiving app may read a file long after the sheet has closed, so it stays until `clear`.
async function share(name, type, fill) {
  folder().create({ idempotent: true });
  const file = new File(folder(), name);
  await fill(file);
  await shareAsync(file.uri, type);
}

export const sharing = {
  // Written as bytes, so that no native string conversion can drop the byte order mark.
  shareCsv: ({ name, text }) =>
    share(name, CSV, (file) => file.write(new TextEncoder().encode(text))),

  sharePdf: ({ name, html }) =>
    share(name, PDF, async (file) => {
      const { uri } = await printToFileAsync({ html, ...A4 });
      await new File(uri).move(file, { overwrite: true });
    }),

  shareImage: ({ name, base64 }) =>
    share(name, PNG, (file) => file.write(base64, { encoding: 'base64' })),

  /** Resolves false when the user closes iOS's dialog without printing. */
  async printPage(html) {
    try {
      await printAsync({ html, ...A4 });
      return true;
    } catch (error) {
      if (error.code === 'ERR_PRINT_INCOMPLETE') return false;
      throw error;
    }
  },

  /** Deletes every file that was shared. */
  async clear() {
    if (folder().exists) folder().delete();
  },
};
