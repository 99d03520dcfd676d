// Finds the rows of a list that are in the books already.

const { describeGift } = require('../../functions/domain/entry');
const { wordsOf } = require('../../functions/domain/search');
const { keysHeldBy, sourcesOf } = require('../../functions/domain/sources');
const { toDay } = require('../../functions/domain/time');

/**
 * A gift typed from a paper book keeps its leaf, so that typing the leaf again cannot double it.
 * @param {Pick<ListGift, 'provisionalNo' | 'leaf'>} gift @returns {?string}
 */
const paperNumberOf = ({ provisionalNo, leaf }) =>
  leaf == null ? (provisionalNo ?? null) : String(leaf);

/**
 * A key that is the same for two records of one person and one amount.
 * @param {ListGift | Entry | Pledge} gift @returns {string}
 */
const likenessOf = (gift) =>
  `${wordsOf(gift.contributorName ?? '').join(' ')}/${describeGift(gift).toLowerCase()}`;

/**
 * A row repeats a record that has its receipt number, transaction id, leaf or slip, or else its
 * name and amount, unless a day or one of those tells them apart. Each record answers for one row.
 * @param {Row[]} rows
 * @param {Entry[] | Pledge[]} records
 * @returns {(?(Entry | Pledge))[]} for each row, the record that it repeats
 */
function findRepeats(rows, records) {
  const byKey = new Map();
  const alike = new Map();
  for (const record of records) {
    // A corrected entry is still in the books, as another. A voided import can be brought in
    // afresh.
    const stands = record.status !== 'void' || record.replacedById;
    const [ownNumber, ...sources] = keysHeldBy(record);
    for (const key of [record.receiptNo, ownNumber, ...(stands ? sources : [])])
      byKey.set(key, record);
    if (!stands) continue;
    const likeness = likenessOf(record);
    if (!alike.has(likeness)) alike.set(likeness, new Set());
    alike.get(likeness).add(record);
  }

  const keysOf = (gift) => sourcesOf({ ...gift, paperNo: paperNumberOf(gift) });
  const take = (record) => record && (alike.get(likenessOf(record))?.delete(record), record);
  function bySource(gift) {
    // Another family's event can have the same prefix.
    const numbered = gift.receiptNo && byKey.get(gift.receiptNo);
    if (numbered && likenessOf(numbered) === likenessOf(gift)) return numbered;
    return [gift.provisionalNo, ...keysOf(gift)].map((key) => key && byKey.get(key)).find(Boolean);
  }
  function byLikeness(gift) {
    const hasSource = keysOf(gift).length > 0;
    const isAnother = (record) =>
      (hasSource && sourcesOf(record).length > 0) ||
      (gift.givenOn && record.givenAt && gift.givenOn > toDay(record.givenAt)) ||
      (gift.givenOn && record.givenOn && gift.givenOn !== record.givenOn);
    for (const record of alike.get(likenessOf(gift)) ?? []) if (!isAnother(record)) return record;
    return null;
  }
  const sure = rows.map(({ gift }) => gift && take(bySource(gift)));
  // A row with a P- number is never matched by name and amount.
  return rows.map(
    ({ gift }, at) => sure[at] ?? (gift && !gift.provisionalNo ? take(byLikeness(gift)) : null),
  );
}

module.exports = { findRepeats, likenessOf, paperNumberOf };
