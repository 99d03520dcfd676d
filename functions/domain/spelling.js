// Names are spelt as they were heard. This says when two words of `searchKey` may be the same name.

/** @typedef {{ word: string, sound: string }} Spelling a word, ready to be compared many times */

/** Each line is one day name, in its Akan, Fante, Ewe and English spellings. */
const DAY_NAMES = `kwadwo kojo kodwo kwadjo kwajo kudjo kudjoe kudzo kodjo kodzo cudjoe jojo joojo
  kwabena kobina kobena kwabina kwamena kwamina kobby komla kobla
  kwaku kweku kwaaku kuuku korku koku quaku
  yaw yao yawo ekow ekwow kwaw
  kofi koffi koffie fiifi fifi
  kwame kwami komi quame
  kwasi kwesi akwasi kwashie kwashi kosi kossi quashie
  adwoa adjoa ajoa adzo adjo adzoa ejo
  abena abenaa abina araba abla abra
  akua ekua aku kukua akuah
  yaa yawa yaaba yaayaa
  afua efua afia efia afi
  ama amma ami
  akosua esi akos kosiwa akosiwa`;

const DAY_NAME_OF = new Map(
  DAY_NAMES.split('\n')
    .map((line) => line.trim().split(' '))
    .flatMap((forms) => forms.map((form) => [form, forms[0]])),
);

const TITLES = new Set(
  `mr mrs ms miss madam madame dr doctor rev reverend prof professor hon honourable sir lady nana
   opanin opanyin obaapanin obaapanyin elder pastor bishop apostle deacon deaconess evangelist alhaji
   alhaj hajia chief togbe togbui auntie aunty uncle wofa maame papa bro brother sis sister lawyer
   ing late`.split(/\s+/),
);

// In order: sounds with two spellings, then letters that are written or not as the writer pleases.
const SAME_SOUNDS = [
  [/tch|ky|ts|ch/g, 'C'],
  [/gy|dj|dz/g, 'j'],
  [/hy|sh/g, 'S'],
  [/qu/g, 'kw'],
  [/ph/g, 'f'],
  [/ck|c(?![ei])/g, 'k'],
  [/([aeiou])h/g, '$1'],
  [/er(?=[^aeiouy])/g, 'e'],
  [/u/g, 'o'],
  [/(ey|ie|y)$/, 'i'],
  [/(.)\1+/g, '$1'],
  // Agyapong and Agyepong, Muhammad and Mohammed.
  [/(?<=[aeio].*)e(?=[^aeio])/g, 'a'],
];

/** Equal for the usual spellings of one name. A day name's starts with `=`. */
const soundOf = (word) =>
  DAY_NAME_OF.has(word)
    ? `=${DAY_NAME_OF.get(word)}`
    : SAME_SOUNDS.reduce((sound, [from, to]) => sound.replace(from, to), word);

/** Whether one letter was added, dropped, changed or swapped with the next. */
function isOneSlip(a, b) {
  if (Math.abs(a.length - b.length) > 1) return false;
  let at = 0;
  while (at < a.length && a[at] === b[at]) at += 1;
  const sameFrom = (inA, inB) => a.slice(at + inA) === b.slice(at + inB);
  const isSwap = a[at] === b[at + 1] && a[at + 1] === b[at] && sameFrom(2, 2);
  return sameFrom(1, 1) || sameFrom(1, 0) || sameFrom(0, 1) || isSwap;
}

// In a shorter word one letter makes another name: Ama and Aba.
const SHORTEST_SLIPPED = 5;

/** @param {string} word one word of a `searchKey` @returns {Spelling} */
const spellingOf = (word) => ({ word, sound: /\d/.test(word) ? word : soundOf(word) });

/** @param {Spelling} spelling @returns {boolean} */
const isDayName = ({ sound }) => sound[0] === '=';

/**
 * Whether two words may be the same name.
 * @param {Spelling} a
 * @param {Spelling} b
 * @returns {boolean}
 */
function isNear(a, b) {
  if (a.sound === b.sound) return true;
  if (Math.max(a.word.length, b.word.length) < SHORTEST_SLIPPED) return false;
  const areDayNames = isDayName(a) && isDayName(b);
  return !areDayNames && isOneSlip(a.word, b.word) && !/\d/.test(a.word + b.word);
}

/**
 * Keys of which any two near words share one: the sound, and the word with each letter left out in
 * turn. An index of them finds near words without comparing them all.
 * @param {Spelling} spelling
 * @returns {string[]}
 */
function nearKeysOf({ word, sound }) {
  const letters = [...word];
  const canSlip = letters.length >= SHORTEST_SLIPPED && !/\d/.test(word);
  const without = (at) => letters.filter((_, place) => place !== at).join('');
  return [word, sound, ...(canSlip ? letters.map((_, at) => without(at)) : [])];
}

/**
 * The words that are not titles, or all of them if that would leave none.
 * @param {string[]} words of a `searchKey`
 * @returns {string[]}
 */
function withoutTitles(words) {
  const names = words.filter((word) => !TITLES.has(word));
  return names.length ? names : words;
}

module.exports = { isDayName, isNear, nearKeysOf, spellingOf, withoutTitles };
