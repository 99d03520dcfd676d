// Carries a user's display name into the rosters of their events.

const { cleanText } = require('../../domain/text');
const { eventsOf, readEach, ref, refsOf, transact } = require('../common/store');
const { saveRoster } = require('../team/roster');

async function spreadName(ctx, uid) {
  for (const eventRef of await refsOf(eventsOf(ctx, uid))) {
    await transact(ctx, async (tx) => {
      const [event, user] = await readEach([eventRef, ref(ctx, 'users', uid)], tx);
      const member = event?.roster[uid];
      const name = cleanText(user?.displayName);
      if (member && name && member.name !== name) saveRoster(ctx, tx, event, { [uid]: { name } });
    });
  }
}

module.exports = { spreadName };
