// Invented gifts that look like a real funeral's. The same seed gives the same gifts.

const fc = require('fast-check');

const oneOf = (list) => fc.constantFrom(...list.split(', '));

/** Mostly the first, and one time in `odds` the second. */
const rarely = (odds, usual, other) =>
  fc.oneof({ arbitrary: usual, weight: odds - 1 }, { arbitrary: other, weight: 1 });

const NOTHING = fc.constant(null);

const words = (...parts) => fc.tuple(...parts).map((all) => all.filter(Boolean).join(' '));

const town = oneOf(
  'Kumasi, Accra, Tema, Ejisu, Mampong, Obuasi, Sunyani, Cape Coast, Ho, Koforidua',
);

const person = words(
  rarely(6, NOTHING, oneOf('Nana, Elder, Rev., Dr')),
  oneOf(
    'Kwame, Kofi, Yaw, Kwaku, Kwabena, Kwadwo, Kwasi, Ama, Afua, Yaa, Akua, Abena, Adwoa, Akosua, ' +
      'Esi, Efua, Ekow, Naa, Nii, Dzifa, Selasi, Grace, Comfort, Samuel, Emmanuel, Mercy, Isaac',
  ),
  oneOf(
    'Mensah, Owusu, Boateng, Asante, Ɔsɛe, Appiah, Agyeman, Darko, Amoah, Frimpong, Acheampong, ' +
      'Bonsu, Sarpong, Antwi, Gyamfi, Quaye, Tetteh, Lamptey, Agbeko, Owusu-Ansah, Ofori, Yeboah',
  ),
);

const group = words(
  town,
  oneOf("Methodist Women's Fellowship, Traders' Union, Old Students, Presby Choir"),
);

const cedis = oneOf('10, 20, 20, 50, 50, 50, 50, 100, 100, 100, 150, 200, 200, 500, 1000, 75.50');

/** `collectors` are uids; `recipients` are the event's "Given to" names. */
function inventGifts({ count, seed, collectors, recipients }) {
  const gift = fc.record({
    contributorName: rarely(10, person, group),
    contributorPhone: rarely(
      3,
      NOTHING,
      fc.integer({ min: 100_000, max: 999_999 }).map((digits) => `055${digits}7`),
    ),
    amountPesewas: cedis,
    method: rarely(6, fc.constant('cash'), oneOf('mobile_money, mobile_money, cheque')),
    from: rarely(2, NOTHING, town),
    givenTo: rarely(4, fc.constantFrom(...recipients), NOTHING),
    collectorId: fc.constantFrom(...collectors),
  });
  return fc
    .sample(gift, { seed, numRuns: count, unbiased: true })
    .map((each, at) => ({ ...each, createdAt: Date.now() - 180_000 - (count - at) * 45_000 }));
}

module.exports = { inventGifts };
