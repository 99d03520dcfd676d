// The list of those to whom a gift can be given.

const { LIMITS } = require('../limits');
const { sameNameAs } = require('../recipients');
const { ensure } = require('../refusal');

const listsOf = (book) => ({ ...book.event, ...book.eventChanges() });

/** @type {Effect<{ name: string }>} */
function addRecipient(book, { name }) {
  const { recipients = [], recipientsEver = [] } = listsOf(book);
  if (recipients.some(sameNameAs(name))) return;
  const lists = {
    recipients: [...recipients, name],
    recipientsEver: [...new Set([...recipientsEver, name])],
  };
  for (const [list, names] of Object.entries(lists)) {
    ensure(names.length <= LIMITS[list], 'too-many-recipients', { most: LIMITS[list] });
  }
  book.changeEvent(lists);
}

/** @type {Effect<{ name: string }>} */
function removeRecipient(book, { name }) {
  const { recipients = [] } = listsOf(book);
  book.changeEvent({ recipients: recipients.filter((each) => !sameNameAs(name)(each)) });
}

module.exports = { addRecipient, removeRecipient };
