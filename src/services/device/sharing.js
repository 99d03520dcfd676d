// Hands files and text to the system's share sheet, and pages to its print dialog.

import { Directory, File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { Refusal } from '../../../functions/domain/refusal';
import { A4 } from '../../documents/printPage';
import { withTimeout } from '../../utils/withTimeout';

const CSV = { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' };
const PDF = { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' };
const XLSX = {
  mimeType: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  UTI: 'org.openxmlformats.spreadsheetml.sheet',
};
const PNG = { mimeType: 'image/png', UTI: 'public.png' };

// About 20 seconds for a receipt, and over 4 minutes for the 2 MB of a statement of 10,000 entries.
const PDF_BASE_MS = 20_000;
const PDF_MS_PER_MB = 120_000;

const folder = () => new Directory(Paths.cache, 'shared');

// The receiving app may read a file long after the sheet has closed, so it stays until `clear`.
async function share(name, type, fill) {
  folder().create({ idempotent: true });
  const file = new File(folder(), name);
  await fill(file);
  await shareAsync(file.uri, type);
}

// expo-print can fail to answer, and cannot be cancelled.
async function makePdf(html) {
  const printing = printToFileAsync({ html, ...A4 }).then(({ uri }) => new File(uri));
  const waitMs = PDF_BASE_MS + (html.length / 1_000_000) * PDF_MS_PER_MB;
  try {
    return await withTimeout(printing, waitMs, () => new Refusal('pdf-failed'));
  } catch (error) {
    // A late PDF lands outside the folder that `clear` empties.
    printing.then((late) => late.delete()).catch(() => {});
    throw error;
  }
}

export const sharing = {
  /**
   * Written as bytes, so that no native string conversion can drop the byte order mark.
   * @param {{ name: string, text: string }} csv
   * @returns {Promise<void>}
   */
  shareCsv: ({ name, text }) =>
    share(name, CSV, (file) => file.write(new TextEncoder().encode(text))),

  /**
   * Refuses with `pdf-failed` when the phone takes too long to make the PDF.
   * @param {{ name: string, html: string }} page
   * @returns {Promise<void>}
   */
  sharePdf: ({ name, html }) =>
    share(name, PDF, async (file) => {
      const pdf = await makePdf(html);
      await pdf.move(file, { overwrite: true });
    }),

  /** @param {{ name: string, bytes: Uint8Array }} workbook @returns {Promise<void>} */
  shareWorkbook: ({ name, bytes }) => share(name, XLSX, (file) => file.write(bytes)),

  /** @param {{ name: string, base64: string }} image a PNG @returns {Promise<void>} */
  shareImage: ({ name, base64 }) =>
    share(name, PNG, (file) => file.write(base64, { encoding: 'base64' })),

  /**
   * Resolves whether or not the user sends the text, since Android does not say.
   * @param {string} text
   * @returns {Promise<void>}
   */
  async shareText(text) {
    await Share.share({ message: text });
  },

  /**
   * @param {string} html
   * @returns {Promise<boolean>} false when the user closes iOS's dialog without printing
   */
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
