// Telling which gifts are one person's, and offering earlier names and towns.

import { contributorsOf } from '../../functions/domain/contributors';
import { suggestContributors, suggestTowns } from '../../src/utils/suggestions';
import { anEntry, voided } from '../support/books';

const [MTN, TELECEL] = ['+233241234567', '+233201234567'];

const giver = (contributorName, from = null, contributorPhone = null) =>
  anEntry({ contributorName, from, contributorPhone });
const kofi = (...details) => giver('Kofi Mensah', ...details);

test.each([
  ['one name in any case', [kofi(), giver('KOFI mensah')], '0 1'],
  ['two spellings', [kofi(), giver('Kofi Mensa')], '0, 1'],
  ['two spellings with one phone', [kofi(null, MTN), giver('Fiifi Mensa', null, MTN)], '0 1'],
  ['namesakes of two towns', [kofi('Wenchi'), kofi('Keta'), kofi('wenchi')], '0 2, 1'],
  ['namesakes with two phones', [kofi('Keta', MTN), kofi('Keta', TELECEL)], '0, 1'],
  ['a bare name and its one namesake', [kofi(), kofi('Keta', MTN)], '0 1'],
  ['a bare name that could be either', [kofi(), kofi('Keta'), kofi('Wenchi'), kofi()], '0 3, 1, 2'],
  ['a town that picks the phone', [kofi('Ho'), kofi('Keta', MTN), kofi('Ho', TELECEL)], '0 2, 1'],
])('the people in %s', (_, entries, people) => {
  const places = (person) => person.entries.map((entry) => entries.indexOf(entry)).join(' ');
  expect(contributorsOf(entries).map(places).join(', ')).toBe(people);
});

describe('suggestions', () => {
  const GIFTS = [
    kofi('Wenchi'),
    giver('Nana Ɔsɛe Bonsu', 'Cape Coast'),
    kofi('Keta'),
    giver('kofi mensah', 'wenchi'),
    giver('Ama Kodua', 'Wenchi'),
    { ...giver('Kofi Mistake', 'Kete'), ...voided('Wrong name') },
  ];

  test.each([
    ['ko', []],
    ['kof', [3, 2]],
    ['men ko', [3, 2]],
    ['osee', [1]],
    ['ensah', []],
  ])('for the name %j are the latest gift of each person, %j', (typed, places) => {
    expect(suggestContributors(GIFTS, typed).map((gift) => GIFTS.indexOf(gift))).toEqual(places);
  });

  test.each([
    ['', ['Wenchi', 'Keta', 'Cape Coast']],
    ['w', ['Wenchi']],
    ['KET', ['Keta']],
    ['coa', ['Cape Coast']],
  ])('for the town %j are %j', (typed, towns) => expect(suggestTowns(GIFTS, typed)).toEqual(towns));

  test('are at most six', () => {
    const many = Array.from({ length: 20 }, (_, at) => kofi(`Town ${at}`));
    expect([suggestContributors(many, 'kofi').length, suggestTowns(many, '').length]).toEqual([
      6, 6,
    ]);
  });
});
