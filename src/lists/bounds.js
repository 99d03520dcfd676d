// Refuses a list that is too big for a phone.

const { LIMITS } = require('../../functions/domain/limits');
const { ensure } = require('../../functions/domain/refusal');

const MEGABYTE = 1024 * 1024;
const { listColumns, listMegabytes, listRows, unpackedMegabytes } = LIMITS;

const ensureSize = (bytes) =>
  ensure(bytes <= listMegabytes * MEGABYTE, 'list-too-large', { most: listMegabytes });

const ensureUnpackedSize = (bytes) =>
  ensure(bytes <= unpackedMegabytes * MEGABYTE, 'workbook-too-large', { most: unpackedMegabytes });

const ensureRows = (count) => ensure(count <= listRows, 'list-too-long', { most: listRows });

const ensureColumns = (count) =>
  ensure(count <= listColumns, 'list-too-wide', { most: listColumns });

module.exports = { ensureColumns, ensureRows, ensureSize, ensureUnpackedSize };
