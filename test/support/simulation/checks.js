// What must hold in the simulation: after every step, and once everything has been sent.

import { accountOf, accountsOf } from '../../../functions/domain/accounts';
import { handsOf } from '../../../functions/domain/accounts/parties';
import { pledgeListOf } from '../../../functions/domain/pledges';
import { matching, readAll } from '../../../functions/src/common/store';
import * as reckonings from '../../../src/store/book/reckonings';
import {
  selectIsWhole,
  selectRecipients,
  selectRole,
  selectStoredBook,
} from '../../../src/store/book/selectors';
import * as money from '../../../src/store/money/selectors';
import { selectWaiting } from '../../../src/store/queue/slice';
import { expectSoundBooks } from '../server';
import { deliverSms } from './acts';

// Written out here, so that a mistake in the app's own reckoning cannot hide itself.
const sum = (rows) => rows.reduce((total, row) => total + (row.amountPesewas ?? 0), 0);
const counting = (rows) =>
  rows.filter(({ status }) => ['recorded', 'pending_sync'].includes(status));
const standing = (rows) => rows.filter(({ status }) => status !== 'void');
const isPublic = ({ announce }) => announce === 'full';
const repeats = (values) => values.filter((value, at) => values.indexOf(value) !== at);

const idsOf = (rows) => rows.map(({ id }) => id).sort();
const touching = (uid) => (move) => [move.from.memberId, move.to.memberId].includes(uid);

const expectNoGiftTwice = (entries) =>
  expect(repeats(counting(entries).map(({ note }) => note))).toEqual([]);

const isRefused = ({ phone, itemId }) =>
  phone.queue().some(({ id, refusal }) => refusal && id === itemId);
const mayHaveBeen = ({ outcome }) => outcome === 'ok' || outcome === 'killed';
const surelyWas = (each) => each.outcome === 'ok' && !isRefused(each);

/** The saved actions of these types that name an entry. */
const actionsOn = (saved, { id }, ...types) =>
  saved.filter(
    ({ type, data }) => types.includes(type) && (data.ids ?? [data.contributionId]).includes(id),
  );

function expectOnlyOwn(phone, eventId) {
  const { uid } = phone.person;
  const { rows } = phone.select(selectStoredBook, eventId);
  const isOthers = (each) => ![each.collectorId, each.recordedById].includes(uid);
  expect(phone.book(eventId).entries.filter(isOthers)).toEqual([]);
  if (!rows) return;
  expect(rows.moves).toEqual(rows.moves.filter(touching(uid)));
  expect([
    ...rows.expenses,
    ...rows.plans,
    ...rows.moves.filter(({ owners }) => owners),
    ...[...rows.pledges, ...rows.messages].filter(isOthers),
  ]).toEqual([]);
}

function checkPhone({ eventId, saved }, phone) {
  const book = phone.book(eventId);
  const role = phone.select(selectRole, eventId);
  const { uid } = phone.person;
  expectNoGiftTwice(book.entries);
  if (role !== 'organiser') expectOnlyOwn(phone, eventId);
  if (!role || !phone.select(selectIsWhole, eventId)) return;

  // Whatever was saved here is shown exactly once, whether or not the server has it yet.
  const isPayable = ({ to }) =>
    !to?.expenseId || idsOf(standing(book.expenses)).includes(to.expenseId);
  const copies = saved
    .filter((each) => each.phone === phone && each.outcome === 'ok')
    .filter(
      (each) => each.type === 'recordContribution' || (role === 'organiser' && !isRefused(each)),
    )
    .flatMap(({ added }) => added.filter(isPayable))
    .map((record) => book[record.part].filter(({ id }) => id === record.id).length);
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
  for (const each of saved) {
    for (const { part, id, amountPesewas } of each.added) {
      const record = server[part].find((row) => row.id === id);
      // A save cut short by a kill showed no receipt, and may or may not have been stored.
      if (each.outcome !== 'killed')
        expect([each.type, Boolean(record)]).toEqual([each.type, surelyWas(each)]);
      if (record) expect(record.earlierPrices?.[0] ?? record.amountPesewas).toBe(amountPesewas);
    }
  }
  // Each record has its own amount, so a doubled one would show here even under another id.
  const records = Object.values(server)
    .flat()
    .filter(({ id }) => !id.endsWith('_paid'));
  expect(repeats(records.map((row) => row.amountPesewas).filter(Boolean))).toEqual([]);
  for (const { id, status, paymentIds, earlierPrices = [], amountPesewas } of server.expenses) {
    const payments = server.moves.filter(({ to }) => to.expenseId === id);
    expect([...paymentIds].sort()).toEqual(idsOf(payments));
    expect(repeats([...earlierPrices, amountPesewas])).toEqual([]);
    if (status === 'void') expect(standing(payments)).toEqual([]);
  }
}

/** A transaction id or a leaf counts a second time only if an organiser admitted it. */
function checkSources({ saved }, entries) {
  const admitted = entries
    .filter((entry) => actionsOn(saved, entry, 'admitContribution').some(mayHaveBeen))
    .map(({ note }) => note);
  const others = counting(entries).filter(({ note }) => !admitted.includes(note));
  expect(repeats(others.flatMap((each) => [each.reference, each.paperNo]).filter(Boolean))).toEqual(
    [],
  );
}

function checkGift({ saved, began }, versions) {
  const about = (...which) => actionsOn(saved, ...which);

  // However it was corrected, a gift that nobody asked to void is still in the books, once.
  const isDoubted = versions.some((each) =>
    about(each, 'voidContribution', 'voidContributions', 'requestVoid').some(mayHaveBeen),
  );
  const inBooks = versions.filter(({ status }) => status === 'recorded' || status === 'conflict');
  expect(inBooks.length).toBeGreaterThanOrEqual(isDoubted ? 0 : 1);
  expect(inBooks.length).toBeLessThanOrEqual(1);

  const original = versions.find(({ replacesId }) => !replacesId);
  for (const entry of versions) {
    if (about(entry, 'voidContribution').some(surelyWas)) {
      // A void by someone who has since lost the right to it becomes a request.
      expect(entry.status === 'void' || Boolean(entry.voidRequest)).toBe(true);
    }
    if (!entry.replacesId && about(entry, 'voidContributions').some(surelyWas))
      expect(entry.status).toBe('void');
    if (about(entry, 'markPrinted').some(surelyWas)) expect(entry.printed).toBe(true);
    const reprints = about(entry, 'countReprint');
    expect(entry.reprintCount).toBeGreaterThanOrEqual(reprints.filter(surelyWas).length);
    expect(entry.reprintCount).toBeLessThanOrEqual(reprints.filter(mayHaveBeen).length);
    // Only a former member, who re-enters a void gift, files it under a new name: their own.
    const filers = versions.filter(({ conflictReason }) => conflictReason);
    expect([original.collectorId, ...filers.map((each) => each.recordedById)]).toContain(
      entry.collectorId,
    );
    expect(Math.abs(entry.givenAt - began)).toBeLessThan(20 * 60_000);
    const waitedOn = versions.some(
      ({ voidRequest }) => voidRequest?.status === 'open' && voidRequest.replacementId === entry.id,
    );
    expect(entry.status === 'proposed').toBe(waitedOn);
  }
}

async function checkMessages({ world, phones, saved }, entries) {
  for (const { id } of await world.list('smsLogs')) await deliverSms(world, id);
  const toGivers = world.sent.filter(({ to }) => !phones.some(({ person }) => person.phone === to));
  const kindOf = ({ text }) =>
    `${text.startsWith('VOID') ? 'void' : 'receipt'} ${/[A-Z]{3}-\d+-\d+/.exec(text)}`;
  const messages = toGivers.map(kindOf);
  expect(repeats(toGivers.filter(({ text }) => !text.includes('REPRINT')).map(kindOf))).toEqual([]);
  for (const entry of entries) {
    expect(
      messages.filter((each) => each === `receipt ${entry.receiptNo}`).length,
    ).toBeLessThanOrEqual(1 + actionsOn(saved, entry, 'textReceipt').filter(mayHaveBeen).length);
  }
  const owed = counting(entries).filter(
    (each) =>
      !each.held && !each.skipSms && !each.voidRequest && !each.contributorPhone.endsWith('000'),
  );
  expect(messages).toEqual(
    expect.arrayContaining(owed.map(({ receiptNo }) => `receipt ${receiptNo}`)),
  );
}

const heldIn = ({ pesewas, cheques, foreign }) => ({ pesewas, cheques, foreign });

const figuresOf = ({ event, gifts, pockets, creditors, byKey, ...figures }) => ({
  ...figures,
  byKey: Object.fromEntries([...byKey].map(([key, account]) => [key, heldIn(account)])),
});

function checkAccounts({ eventId }, phone, server) {
  const { uid } = phone.person;
  const accounts = accountsOf([server]);
  const { inHand, owed, overpaid, raised, agreed, surplus } = accounts;
  expect([inHand - owed + overpaid, raised, agreed]).toEqual([
    surplus,
    sum(counting(server.entries)),
    sum(standing(server.expenses)),
  ]);

  const moves = (side) =>
    standing(server.moves).filter(
      (move) => move[side].kind === 'hands' && move[side].memberId === uid,
    );
  const cash = counting(server.entries).filter(
    (each) => each.collectorId === uid && each.method === 'cash',
  );
  const received = moves('to').map((move) => ({
    amountPesewas: move.arrivedPesewas ?? move.amountPesewas,
  }));
  const collections = phone.select(money.selectCollections, eventId, uid);
  expect(collections.inHand).toBe(sum(cash) + sum(received) - sum(moves('from')));
  expect(heldIn(collections.pocket)).toEqual(heldIn(accountOf(accounts, handsOf(uid))));

  if (phone.select(selectRole, eventId) !== 'organiser') {
    expect(idsOf(phone.book(eventId).moves)).toEqual(idsOf(server.moves.filter(touching(uid))));
    return;
  }
  expect(figuresOf(phone.select(money.selectAccounts, eventId))).toEqual(figuresOf(accounts));
  const { rows, ...expected } = pledgeListOf(server);
  expect(phone.select(money.selectPledgeList, eventId)).toMatchObject(expected);
}

function checkAgreement(funeral, phone, server) {
  const { eventId } = funeral;
  const { event, entries, pledges } = server;
  const role = phone.select(selectRole, eventId);
  if (!role) return;
  const { uid } = phone.person;
  const gifts = counting(entries);
  expect(phone.select(selectIsWhole, eventId)).toBe(true);
  expect(phone.select(reckonings.selectTotals, eventId).totalPesewas).toBe(
    sum(role === 'organiser' ? gifts : gifts.filter(isPublic)),
  );
  expect(phone.select(selectRecipients, eventId)).toEqual(event.recipients);
  const toRead = [...gifts, ...standing(pledges)]
    .filter((each) => role !== 'agent' || [each.collectorId, each.recordedById].includes(uid))
    .filter((each) => each.announce !== 'none' && !each.announced && !each.skipAnnouncing);
  const turnsOf = (rows) =>
    rows.map(({ receiptSeq, id, nextAt }) => [receiptSeq ?? id, nextAt ?? null]);
  const { unread } = phone.select(reckonings.selectAnnouncerLists, eventId);
  expect(turnsOf(unread).sort()).toEqual(turnsOf(toRead).sort());
  const inTurn = unread.filter((row) => row.receiptSeq && !row.nextAt).map((row) => row.receiptSeq);
  expect(inTurn).toEqual([...inTurn].sort((a, b) => a - b));
  checkAccounts(funeral, phone, server);
}

export async function checkEnd(funeral) {
  const { world, eventId, phones } = funeral;
  for (const phone of phones) {
    phone.disk.room = Infinity;
    await phone.restart();
    await phone.syncFully();
    await phone.deliverLate();
    // A phone is right to report the calls that the story crashed.
    const faults = phone.reported.filter(({ code }) => code !== 'functions/http-500');
    expect([phone.select(selectWaiting), faults]).toEqual([[], []]);
  }
  const { event, entries } = await expectSoundBooks(world, eventId);
  const server = { entries };
  for (const part of ['moves', 'expenses', 'plans', 'pledges'])
    server[part] = await world.list(part);

  // An action is never refused for want of a record that its own phone had yet to send.
  const ids = idsOf(Object.values(server).flat());
  const overtaking = phones
    .flatMap((phone) => phone.queue())
    .filter(({ refusal }) => refusal.code === 'not-found')
    .filter(({ data }) =>
      [data.contributionId, data.pledgeId, data.moveId, data.expenseId, data.to?.expenseId].every(
        (id) => !id || ids.includes(id),
      ),
    );
  expect(overtaking).toEqual([]);
  checkSources(funeral, entries);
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
    checkAgreement(funeral, phone, { ...server, event });
  }
  await checkMoment(funeral);
  expect(world.faults).toEqual([]);
}
