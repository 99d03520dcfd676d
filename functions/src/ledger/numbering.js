// Gives an entry its number, and ties a correction to the entry that it replaces.

const { receiptNumber } = require('../../domain/receiptNumbers');
const { canHandle } = require('../../domain/roles');
const { sign } = require('../common/secrets');
const { readEach, ref } = require('../common/store');
const { textAutomatically } = require('../sms/receipts');
const { searchTermsOf } = require('./search');

const CROCKFORD = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
const CODE_LENGTH = 6;

const verifyCodeOf = (ctx, entryId) =>
  [...sign(ctx, 'receipt', entryId).subarray(0, CODE_LENGTH)]
    .map((byte) => CROCKFORD[byte % CROCKFORD.length])
    .join('');

function giveNumber(ctx, ledger, entry) {
  const receiptSeq = ledger.takeSeq();
  const year = new Date(ctx.now()).getUTCFullYear();
  const receiptNo = receiptNumber(ledger.event.receiptPrefix, year, receiptSeq);
  const numbered = ledger.change(entry, {
    status: 'recorded',
    receiptSeq,
    receiptNo,
    verifyCode: verifyCodeOf(ctx, entry.id),
    searchTerms: searchTermsOf({ ...entry, receiptNo }),
  });
  textAutomatically(ctx, ledger, numbered);
  return numbered;
}

/** Makes each of these entries and its partner in a correction point to one another. */
async function linkCorrections(ctx, ledger, entries) {
  const pairs = entries.flatMap(({ id, replacesId, replacedById }) => [
    ...(replacesId ? [[replacesId, id]] : []),
    ...(replacedById ? [[id, replacedById]] : []),
  ]);
  for (const ids of pairs) {
    const refs = ids.map((id) => ref(ctx, 'contributions', id));
    const found = await readEach(refs, ledger.tx);
    const [old, fresh] = found.map((entry) => entry && ledger.current(entry));
    const mayReplace =
      old?.eventId === fresh.eventId &&
      old.id !== fresh.id &&
      (old.replacedById === fresh.id ||
        old.recordedById === fresh.recordedById ||
        canHandle(ledger.event, fresh.recordedById, old));
    if (mayReplace) {
      ledger.change(old, { replacedById: fresh.id, replacedByNo: fresh.receiptNo ?? null });
      ledger.change(fresh, { replacesNo: old.receiptNo ?? null });
    } else {
      ledger.change(fresh, { replacesId: null });
    }
  }
}

module.exports = { giveNumber, linkCorrections };
