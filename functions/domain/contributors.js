// Tells which entries are one person's. Different spellings are joined only by a shared phone.

const { searchKey } = require('./names');

/** Entries with a phone are placed first, then those with a town, since they say most. */
const vagueness = ({ contributorPhone, from }) => (contributorPhone ? 0 : 1 + !from);

/**
 * An entry with no phone goes with a namesake only if there is just one whom it could be.
 * @param {Entry[]} entries
 * @returns {{ id: string, contributorName: string, contributorPhone: ?string, from: ?string,
 *   entries: Entry[] }[]} people in the order of their first entries, and each one's entries in
 *   order
 */
function contributorsOf(entries) {
  const people = new Map();
  const namesakes = new Map();
  const personOf = new Map();
  for (const entry of [...entries].sort((a, b) => vagueness(a) - vagueness(b))) {
    const { contributorName, contributorPhone, from } = entry;
    const [name, town] = [searchKey(contributorName), searchKey(from)];
    if (!namesakes.has(name)) namesakes.set(name, new Set());
    const couldBe = ({ towns }) => !town || !towns.size || towns.has(town);
    const candidates = contributorPhone ? [] : [...namesakes.get(name)].filter(couldBe);
    const id = contributorPhone ?? (candidates.length === 1 ? candidates[0].id : `${name}/${town}`);
    if (!people.has(id))
      people.set(id, { id, contributorName, contributorPhone, towns: new Set() });
    const person = people.get(id);
    if (town) person.towns.add(town);
    person.from ??= from;
    namesakes.get(name).add(person);
    personOf.set(entry, person);
  }
  const lists = new Map();
  for (const entry of entries) {
    const person = personOf.get(entry);
    if (!lists.has(person)) lists.set(person, []);
    lists.get(person).push(entry);
  }
  return [...lists].map(([{ towns, ...person }, list]) => ({ ...person, entries: list }));
}

module.exports = { contributorsOf };
