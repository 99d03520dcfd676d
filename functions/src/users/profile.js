// A user's display name, which is also in the roster of each of their events.

const { changeBook } = require('../book/change');
const { eventsOf, read, ref, refsOf } = require('../common/store');
const { saveRoster } = require('../team/roster');

/**
 * If it is cut short the user is told so, and saving again finishes it.
 * @type {Handler}
 */
async function setName(ctx, { uid, data: { displayName } }) {
  const userRef = ref(ctx, 'users', uid);
  await userRef.update({ displayName });
  const rename = async (book) => {
    // Read again, in case another phone has changed it since.
    const name = (await read(userRef, book.tx))?.displayName;
    const member = book.event?.roster[uid];
    if (member && name && member.name !== name) saveRoster(book, { [uid]: { name } });
  };
  const events = await refsOf(eventsOf(ctx, uid));
  await Promise.all(events.map(({ id }) => changeBook(ctx, id, rename)));
}

module.exports = { setName };
