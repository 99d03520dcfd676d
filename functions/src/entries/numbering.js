// Gives an entry its number and its verification code.

const { receiptNumber } = require('../../domain/receiptNumbers');
const { sign } = require('../common/secrets');
const { searchTermsOf } = require('./searchTerms');

const CROCKFORD = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
const CODE_LENGTH = 6;

const verifyCodeOf = (ctx, entryId) =>
  [...sign(ctx, 'receipt', entryId).subarray(0, CODE_LENGTH)]
    .map((byte) => CROCKFORD[byte % CROCKFORD.length])
    .join('');

function giveNumber(ctx, book, entry) {
  const { id, replacesId } = entry;
  const receiptSeq = book.ledger.nextSeq++;
  const year = new Date(ctx.now()).getUTCFullYear();
  const receiptNo = receiptNumber(book.event.receiptPrefix, year, receiptSeq);
  book.put('entries', id, {
    status: 'recorded',
    receiptSeq,
    receiptNo,
    verifyCode: verifyCodeOf(ctx, id),
    searchTerms: searchTermsOf({ ...entry, receiptSeq }),
  });
  if (book.get('entries', replacesId)?.replacedById === id) {
    book.put('entries', replacesId, { replacedByNo: receiptNo });
  }
}

/**
 * Numbers each entry that an effect has let into the books, and gives a new pledge its place.
 * @param {Context} ctx
 * @param {OpenBook} book
 */
function giveNumbers(ctx, book) {
  for (const { before, after } of book.changesTo('pledges')) {
    if (!before) book.put('pledges', after.id, { beforeSeq: book.ledger.nextSeq });
  }
  for (const { after } of book.changesTo('entries')) {
    if (after.status === 'pending_sync') giveNumber(ctx, book, after);
  }
}

module.exports = { giveNumbers };
