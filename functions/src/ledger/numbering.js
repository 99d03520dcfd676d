// Gives an entry its number and its verification code.

const { receiptNumber } = require('../../domain/receiptNumbers');
const { sign } = require('../common/secrets');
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

module.exports = { giveNumber };
