// Checks that someone knows whom a dormant account's events were for.

const { ensure } = require('../../domain/refusal');
const { isDayName, isNear, spellingOf, withoutTitles } = require('../../domain/spelling');
const { eventsOf, readAll, transact } = require('../common/store');
const { tellingWords } = require('../events/prefix');
const { readAccount, writeAccount } = require('./account');

// Names are far easier to guess than passwords, so these never come back with time.
const MOST_GUESSES = 10;

// There are only fourteen day names. Where one alone would do, a try at it uses half of the
// guesses.
const DAY_NAME_COST = 5;

const namesIn = (text) =>
  withoutTitles(tellingWords(text).filter((word) => !/\d/.test(word))).map(spellingOf);

/** Two of the person's names, or their only one, with at most one that is not theirs. */
function isNameOf(typed, names) {
  const known = names.filter((name) => typed.some((word) => isNear(word, name)));
  const strange = typed.filter((word) => !names.some((name) => isNear(word, name)));
  // One guess cannot try two day names.
  if (known.length === 1 && isDayName(known[0]) && strange.some(isDayName)) return false;
  return known.length > 0 && known.length >= Math.min(2, names.length) && strange.length <= 1;
}

/**
 * Refuses unless the answer names someone honoured in the user's events. It uses up a guess.
 * @param {Context} ctx
 * @param {string} uid
 * @param {string} answer
 */
async function guessHonoree(ctx, uid, answer) {
  const events = await readAll(eventsOf(ctx, uid).select('name', 'honoree'));
  const honorees = events.map(({ honoree, name }) => namesIn(honoree ?? name));
  const typed = namesIn(answer);
  const isEasy = honorees.some((names) => names.length === 1 && isDayName(names[0]));
  const cost = isEasy && typed.some(isDayName) ? DAY_NAME_COST : 1;
  const count = await transact(ctx, async (tx) => {
    const account = await readAccount(ctx, uid, tx);
    ensure(account, 'code-expired');
    ensure(account.nameGuesses < MOST_GUESSES, 'guesses-used');
    const nameGuesses = Math.min(MOST_GUESSES, account.nameGuesses + cost);
    writeAccount(ctx, tx, { ...account, nameGuesses });
    return Math.ceil((MOST_GUESSES - nameGuesses) / cost);
  });
  const isRight = honorees.some((names) => isNameOf(typed, names));
  ensure(isRight || count, 'guesses-used');
  ensure(isRight, 'answer-wrong', { count });
}

module.exports = { guessHonoree };
