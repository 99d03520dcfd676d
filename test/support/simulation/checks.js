// What must hold in the simulation: after every step, and once everything has been sent.

import { matching, readAll } from '../../../functions/src/common/store';
import * as reckonings from '../../../src/store/book/reckonings';
import { selectIsWhole, selectRole } from '../../../src/store/book/selectors';
import { selectWaiting } from '../../../src/store/queue/slice';
import { expectSoundBooks } from '../server';
import { deliverSms } from './acts';

// Written out here, so that a mistake in the app's own reckoning cannot hide itself.
const sum = (rows) => rows.reduce((total, row) => total + row.amountPesewas, 0);
const counting = (rows) =>
  rows.filter(({ status }) => ['recorded', 'pending_sync'].includes(status));
const standing = (rows) => rows.filter(({ status }) => status !== 'void');
const isPublic = ({ announce }) => announce === 'full';
const repeats = (values) => values.filter((value, at) => values.indexOf(value) !== at);

const PART_MADE = {
  recordContribution: 'entries',
  recordHandover: 'handovers',
  recordExpense: 'expenses',
};

const expectNoGiftTwice = (entries) =>
  expect(repeats(counting(entries).map(({ note }) => note))).toEqual([]);

const isRefused = ({ phone, type, data }) =>
  phone
    .queue()
    .some(
      (item) =>
        item.refusal &&
        item.data.id === data.id &&
        item.data.contributionId === data.contributionId &&
        [type, 'requestVoid'].includes(item.type),
    );

function checkPhone({ eventId, saved }, phone) {
  const book = phone.book(eventId);
  const role = phone.select(selectRole, eventId);
  const { uid } = phone.person;
  expectNoGiftTwice(book.entries);
  if (role !== 'organiser') {
    expect(
      book.entries.filter((each) => ![each.collectorId, each.recordedById].includes(uid)),
    ).toEqual([]);
  }
  if (!role || !phone.select(selectIsWhole, eventId)) return;

  // Whatever was saved here is shown exactly once, whether or not the server has it yet.
  const copies = saved
    .filter((each) => each.phone === phone && each.outcome === 'ok' && PART_MADE[each.type])
    .filter(
      (each) => each.type === 'recordContribution' || (role === 'organiser' && !isRefused(each)),
    )
    .map(({ type, data }) => book[PART_MADE[type]].filter(({ id }) => id === data.id).length);
  expect(copies.filter((count) => count !== 1)).toEqual([]);

  // The total and what is "not yet synced" beside it hold each gift once between them.
  const totals = phone.select(reckonings.selectTotals, eventId);
  const { added, removed } = phone.select(reckonings.selectUnsynced, eventId);
  const shareOf = ({ totalPesewas, byCollector }) =>
    role === 'organiser'
      ? totalPesewas
      : (byCollector.find(({ key }) => key === uid)?.pesewas ?? 0);
  const isInShare = (each) => role === 'organiser' || (each.collectorId === uid && isPublic(each));
  expect(shareOf(totals) + shareOf(added) - shareOf(removed)).toBe(
    sum(counting(book.entries).filter(isInShare)),
  );
}

export async function checkMoment(funeral) {
  funeral.phones.forEach((phone) => checkPhone(funeral, phone));
  const { world, eventId } = funeral;
  const { revision } = await world.read(`events/${eventId}/book/news`);
  if (revision === funeral.checkedRevision) return;
  funeral.checkedRevision = revision;
  const recorded = matching(world.ctx, 'contributions', { status: 'recorded' });
  expectNoGiftTwice(await readAll(recorded.select('status', 'note')));
}

function checkRecords({ saved }, server) {
  for (const each of saved.filter(({ type }) => PART_MADE[type])) {
    const { type, data, outcome } = each;
    const record = server[PART_MADE[type]].find(({ id }) => id === data.id);
    // A save cut short by a kill showed no receipt, and may or may not have been stored.
    if (outcome !== 'killed')
      expect([outcome, Boolean(record)]).toEqual([outcome, outcome === 'ok' && !isRefused(each)]);
    if (record) expect(record.amountPesewas).toBe(data.amountPesewas);
  }
  // Each record has its own amount, so a doubled one would show here even under another id.
  expect(
    repeats(Object.values(server).flatMap((rows) => rows.map((row) => row.amountPesewas))),
  ).toEqual([]);
}

function checkGift({ saved, began }, versions) {
  const about = (entry, ...types) =>
    saved.filter(({ type, data }) => types.includes(type) && data.contributionId === entry.id);
  const mayHaveBeen = ({ outcome }) => outcome === 'ok' || outcome === 'killed';
  const surelyWas = (each) => each.outcome === 'ok' && !isRefused(each);

  // However it was corrected, a gift that nobody asked to void is still in the books, once.
  const isDoubted = versions.some((each) =>
    about(each, 'voidContribution', 'requestVoid').some(mayHaveBeen),
  );
  const inBooks = versions.filter(({ status }) => status === 'recorded' || status === 'conflict');
  expect(inBooks.length).toBeGreaterThanOrEqual(isDoubted ? 0 : 1);
  expect(inBooks.length).toBeLessThanOrEqual(1);

  for (const entry of versions) {
    if (about(entry, 'voidContribution').some(surelyWas)) {
      // A void by someone who has since lost the right to it becomes a request.
      expect(entry.status === 'void' || Boolean(entry.voidRequest)).toBe(true);
    }
    const reprints = about(entry, 'countReprint');
    expect(entry.reprintCount).toBeGreaterThanOrEqual(reprints.filter(surelyWas).length);
    expect(entry.reprintCount).toBeLessThanOrEqual(reprints.filter(mayHaveBeen).length);
    // Only a former member, who re-enters a void gift, files it under a new name: their own.
    const filers = versions.filter(({ conflictReason }) => conflictReason);
    expect([versions[0].collectorId, ...filers.map((each) => each.recordedById)]).toContain(
      entry.collectorId,
    );
    expect(Math.abs(entry.givenAt - began)).toBeLessThan(20 * 60_000);
    const waitedOn = versions.some(
      ({ voidRequest }) => voidRequest?.status === 'open' && voidRequest.replacementId === entry.id,
    );
    expect(entry.status === 'proposed').toBe(waitedOn);
  }
}

async function checkMessages({ world, phones }, entries) {
  for (const { id } of await world.list('smsLogs')) await deliverSms(world, id);
  const toGivers = world.sent.filter(({ to }) => !phones.some(({ person }) => person.phone === to));
  const messages = toGivers.map(
    ({ text }) =>
      `${text.startsWith('VOID') ? 'void' : 'receipt'} ${/[A-Z]{3}-\d+-\d+/.exec(text)}`,
  );
  expect(repeats(messages)).toEqual([]);
  const owed = counting(entries).filter(
    (each) => !each.held && !each.voidRequest && !each.contributorPhone.endsWith('000'),
  );
  expect(messages).toEqual(
    expect.arrayContaining(owed.map(({ receiptNo }) => `receipt ${receiptNo}`)),
  );
}

function checkAgreement({ eventId }, phone, { entries, handovers, expenses }) {
  const role = phone.select(selectRole, eventId);
  if (!role) return;
  const { uid } = phone.person;
  const own = (rows) => rows.filter(({ collectorId }) => collectorId === uid);
  const gifts = counting(entries);
  expect(phone.select(selectIsWhole, eventId)).toBe(true);
  expect(phone.select(reckonings.selectTotals, eventId).totalPesewas).toBe(
    sum(role === 'organiser' ? gifts : gifts.filter(isPublic)),
  );
  expect(phone.select(reckonings.selectCollections, eventId, uid).inHand).toBe(
    sum(own(gifts).filter(({ method }) => method === 'cash')) - sum(own(standing(handovers))),
  );
  const toRead = (
    role === 'agent'
      ? gifts.filter((each) => [each.collectorId, each.recordedById].includes(uid))
      : gifts
  ).filter(({ announce, announced }) => announce !== 'none' && !announced);
  expect(
    phone
      .select(reckonings.selectAnnouncerLists, eventId)
      .unread.map(({ receiptSeq }) => receiptSeq),
  ).toEqual(toRead.map(({ receiptSeq }) => receiptSeq).sort((a, b) => a - b));
  if (role === 'organiser') {
    expect(phone.select(reckonings.selectBalance, eventId).balance).toBe(
      sum(gifts) - sum(standing(expenses)),
    );
  }
}

export async function checkEnd(funeral) {
  const { world, eventId, phones } = funeral;
  for (const phone of phones) {
    phone.disk.room = Infinity;
    await phone.restart();
    await phone.syncFully();
    await phone.deliverLate();
    // An action is never refused for want of a record that its own phone had yet to send.
    const overtaking = phone
      .queue()
      .filter(({ refusal, data }) => refusal?.code === 'not-found' && data.contributionId);
    expect([phone.select(selectWaiting), phone.reported, overtaking]).toEqual([[], [], []]);
  }
  const { entries } = await expectSoundBooks(world, eventId);
  const server = {
    entries,
    handovers: await world.list('handovers'),
    expenses: await world.list('expenses'),
  };
  checkRecords(funeral, server);
  for (const note of new Set(entries.map((entry) => entry.note))) {
    checkGift(
      funeral,
      entries.filter((entry) => entry.note === note),
    );
  }
  await checkMessages(funeral, entries);
  for (const phone of phones) {
    await phone.open(eventId);
    checkAgreement(funeral, phone, server);
  }
  await checkMoment(funeral);
  expect(world.faults).toEqual([]);
}
