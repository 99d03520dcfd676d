// An .xlsx file's sheets as rows of text, read with only what a phone's JavaScript has.

const { Unzip, UnzipInflate, strFromU8, unzipSync, zipSync } = require('fflate');
const readWorkbook = require('read-excel-file/universal').default;
const { LIMITS } = require('../../functions/domain/limits');
const { Refusal, ensure } = require('../../functions/domain/refusal');
const { formatTime, toDay } = require('../../functions/domain/time');
const { ensureUnpackedSize } = require('./bounds');

// An old .xls and a workbook with a password are both kept in this container.
const OLD_CONTAINER = [0xd0, 0xcf, 0x11, 0xe0];
// Packed bytes can grow a thousandfold, so few are unpacked between two checks of the size.
const STEP = 4096;
const EXCEL_ROWS = 2 ** 20;
const EXCEL_DIGITS = 15;
const PLACE = /<(?:\w{1,9}:)?(?:c|row)\s(?:[^<>]{0,200}\s)?r=["']([A-Z]*)([^"'<>]*)[^<>]{0,400}/g;

function joined(chunks) {
  const whole = new Uint8Array(chunks.reduce((sum, { length }) => sum + length, 0));
  let at = 0;
  for (const chunk of chunks) {
    whole.set(chunk, at);
    at += chunk.length;
  }
  return whole;
}

/** Each part's size as the archive's directory states it. Nothing is unpacked. */
function statedSizes(bytes) {
  const sizes = new Map();
  const filter = ({ name, originalSize }) => {
    sizes.set(name, originalSize);
    return false;
  };
  unzipSync(bytes, { filter });
  return sizes;
}

/** The XML parts by name. What really comes out is counted, since the directory can be wrong. */
function unpack(bytes) {
  const stated = statedSizes(bytes);
  ensureUnpackedSize([...stated.values()].reduce((sum, size) => sum + size, 0));
  const parts = {};
  let unpacked = 0;
  const archive = new Unzip((part) => {
    const chunks = [];
    part.ondata = (error, chunk, last) => {
      if (error) throw error;
      unpacked += chunk.length;
      ensureUnpackedSize(unpacked);
      chunks.push(chunk);
      if (last) parts[part.name] = joined(chunks.splice(0));
    };
    part.start();
  });
  archive.register(UnzipInflate);
  for (let at = 0; at < bytes.length; at += STEP) {
    archive.push(bytes.subarray(at, at + STEP), at + STEP >= bytes.length);
  }
  const names = [...stated.keys()].filter((name) => /\.(xml|rels)$/.test(name));
  const isWhole = (name) => parts[name]?.length === stated.get(name);
  ensure(names.every(isWhole), 'workbook-damaged');
  return Object.fromEntries(names.map((name) => [name, parts[name]]));
}

/** The cells that the reader would make for a part: it fills in all up to the furthest value. */
function cellsSpanned(part) {
  const last = { row: 0, filledRow: 0, column: 0 };
  for (const [tag, letters, row] of strFromU8(part).matchAll(PLACE)) {
    last.row = Math.max(last.row, Number(row));
    if (!letters || tag.endsWith('/')) continue;
    const column = [...letters].reduce((sum, letter) => sum * 26 + parseInt(letter, 36) - 9, 0);
    last.filledRow = Math.max(last.filledRow, Number(row));
    last.column = Math.max(last.column, column);
  }
  ensure(last.row <= EXCEL_ROWS, 'workbook-damaged');
  return Math.max(last.row, last.filledRow * last.column);
}

function cellText(value) {
  if (value instanceof Date) {
    // A time of day is kept as a moment on Excel's first day, a hair off its second.
    const ms = Math.round(value.getTime() / 1000) * 1000;
    if (Number.isNaN(ms)) return '#';
    return value.getUTCFullYear() <= 1904 ? formatTime(ms) : toDay(ms);
  }
  if (typeof value !== 'number') return String(value ?? '');
  // A longer number has lost its last digits, which a power of ten shows.
  if (value >= 10 ** EXCEL_DIGITS) return value.toExponential(EXCEL_DIGITS - 1);
  return String(Number(value.toPrecision(EXCEL_DIGITS)));
}

/**
 * @param {Uint8Array} bytes
 * @returns {Promise<{ sheet: string, data: string[][] }[]>} with dates as `2027-01-07`
 */
async function sheetsOf(bytes) {
  ensure(!OLD_CONTAINER.every((byte, at) => bytes[at] === byte), 'workbook-locked');
  try {
    const parts = unpack(bytes);
    const cells = Object.values(parts).reduce((sum, part) => sum + cellsSpanned(part), 0);
    ensure(cells <= LIMITS.listRows * LIMITS.listColumns, 'workbook-sprawls');
    // The reader wants a Worker to unpack a large part, and none for one that is merely stored.
    const sheets = await readWorkbook(zipSync(parts, { level: 0 }));
    return sheets.map(({ sheet, data }) => ({ sheet, data: data.map((row) => row.map(cellText)) }));
  } catch (error) {
    throw error instanceof Refusal ? error : new Refusal('workbook-damaged');
  }
}

module.exports = { sheetsOf };
