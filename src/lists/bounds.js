// Refuses a list that is too big for a phone.

const { LIMITS } = require('../../functions/domain/limits');
const { ensure } = require('../../functions/domain/refusal');

const MEGABYTE = 1024 * 1024;
const { listColumns, listMegabytes, listRows, unpackedMegabytes } = LIMITS;

/** @param {number} bytes */
const ensureSize = (bytes) =>
  ensure(bytes <= listMegabytes * MEGABYTE, 'list-too-large', { most: listMegabytes });

/** @param {number} bytes */
const ensureUnpackedSize = (bytes) =>
  ensure(bytes <= unpackedMegabytes * MEGABYTE, 'workbook-too-large', { most: unpackedMegabytes });

/** @param {number} count */
const ensureRows = (count) => ensure(count <= listRows, 'list-too-long', { most: listRows });

/** @param {number} count */
const ensureColumns = (count) =>
  ensure(count <= listColumns, 'list-too-wide', { most: listColumns });

module.exports = { ensureColumns, ensureRows, ensureSize, ensureUnpackedSize };
