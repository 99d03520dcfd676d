// Checks that someone knows whom a dormant account's events were for.

const { ensure } = require('../../domain/refusal');
const { isDayName, isNear, spellingOf, withoutTitles } = require('../../domain/spelling');
const { eventsOf, readAll, transact } = require('../common/store');
const { tellingWords } = require('../events/prefix');
const { readAccount, writeAccount } = require('./account');

// Names are far easier to guess than passwords, so these never come back with time.
const MOST_GUESSES = 10;

const namesIn = (text) =>
  withoutTitles(tellingWords(text).filter((word) => !/\d/.test(word))).map(spellingOf);

/** Two of the person's names, or their only one, with at most one that is not theirs. */
function isNameOf(typed, names) {
  const known = names.filter((name) => typed.some((word) => isNear(word, name)));
  const strange = typed.filter((word) => !names.some((name) => isNear(word, name)));
  // There are only fourteen day names, so two to a guess would surely find a lone one.
  if (known.length === 1 && isDayName(known[0]) && strange.some(isDayName)) return false;
  return known.length > 0 && known.length >= Math.min(2, names.length) && strange.length <= 1;
}

/** Refuses unless the answer names someone honoured in the user's events. It uses up a guess. */
async function guessHonoree(ctx, uid, answer) {
  const count = await transact(ctx, async (tx) => {
    const account = await readAccount(ctx, uid, tx);
    ensure(account, 'code-expired');
    ensure(account.nameGuesses < MOST_GUESSES, 'guesses-used');
    writeAccount(ctx, tx, { ...account, nameGuesses: account.nameGuesses + 1 });
    return MOST_GUESSES - account.nameGuesses - 1;
  });
  const events = await readAll(eventsOf(ctx, uid).select('name', 'honoree'));
  const isRight = events.some(({ honoree, name }) =>
    isNameOf(namesIn(answer), namesIn(honoree ?? name)),
  );
  ensure(isRight || count, 'guesses-used');
  ensure(isRight, 'answer-wrong', { count });
}

module.exports = { guessHonoree };
