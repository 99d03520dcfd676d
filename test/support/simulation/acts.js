// What people and their phones do in the simulation. Each person acts only on what their own phone
// shows, as they would through its screens.

import { randomUUID } from 'node:crypto';
import { giftValues } from '../../../dev/backend/world';
import { hasOpenRequest } from '../../../functions/domain/entry';
import { can } from '../../../functions/domain/roles';
import { DAY_MS } from '../../../functions/domain/time';
import { selectAnnouncerLists, selectAttention } from '../../../src/store/book/reckonings';
import * as entries from '../../../src/store/entries/operations';
import { closeEvent, reopenEvent } from '../../../src/store/events/operations';
import { selectEvent } from '../../../src/store/events/selectors';
import { markRead } from '../../../src/store/inbox/operations';
import { dismissMessage } from '../../../src/store/messages/operations';
import * as money from '../../../src/store/money/operations';
import { signOut } from '../../../src/store/session/signOut';
import { selectUid } from '../../../src/store/session/slice';
import { changeRole, removeMember } from '../../../src/store/team/operations';

const CLOCK_ERRORS = [-57 * 365 * DAY_MS, -DAY_MS, 0, 9 * 365 * DAY_MS];
const reason = 'wrong amount';

const pick = (list, at) => list[at % list.length];

/** Delivers a message's trigger, and again while the gateway is still working on the first. */
export function deliverSms(world, id) {
  const send = (message) =>
    world.trigger('sendReceiptSms', id).then(() => world.ctx.gateway.send(message));
  return world.trigger('sendReceiptSms', id, { ...world.ctx, gateway: { send } });
}

/**
 * Every queued action, by its name. Each is given what a phone shows, and gives the action's input,
 * or nothing if the phone offers no way to do it. `saved` is everything saved so far.
 */
export const QUEUED = {
  recordContribution: ({ saved, uid, choose }) => ({
    id: randomUUID(),
    collectorId: uid,
    // The note names the real gift through all of its corrections. The amount is each entry's own.
    note: `gift ${saved.length}`,
    amountPesewas: 100 + saved.length,
    contributorPhone: `+23355${1000 + saved.length}${choose(['000', '001', '002', '003'])}`,
    method: choose(['cash', 'cash', 'mobile_money']),
    announce: choose(['full', 'full', 'full', 'name_only', 'none']),
  }),
  voidContribution: ({ may, standing }) =>
    may('void') && standing && { contributionId: standing.id, reason },
  requestVoid: ({ may, standing }) =>
    !may('void') && standing && { contributionId: standing.id, reason },
  answerVoidRequest({ may, attention, choose }) {
    const entry = may('void') && choose(attention.requests)?.entry;
    const grant = choose([true, true, false]);
    return entry && { contributionId: entry.id, voidRequestId: entry.voidRequest.id, grant };
  },
  admitContribution: ({ may, attention, choose }) =>
    may('admit') &&
    attention.conflicts.length && { contributionId: choose(attention.conflicts).id },
  keepSeparate: ({ may, standing }) =>
    may('admit') && standing && !standing.replacesId && { contributionId: standing.id },
  countReprint: ({ book, choose }) =>
    book.entries.length && { contributionId: choose(book.entries).id },
  markAnnounced: ({ unread, choose }) =>
    unread.length && { ...choose(unread).key, announced: true },
  dismissMessage: ({ may, attention: { failedMessages }, choose }) =>
    may('readAll') && failedMessages.length && { messageId: choose(failedMessages).message.id },
  recordHandover: ({ may, event, saved, choose }) =>
    may('keepAccounts') && {
      id: randomUUID(),
      collectorId: choose(
        Object.keys(event.roster).sort((a, b) =>
          event.roster[a].name.localeCompare(event.roster[b].name),
        ),
      ),
      amountPesewas: 100 + saved.length,
      counted: null,
    },
  answerHandover({ book, uid, choose }) {
    const handover = choose(
      book.handovers.filter((each) => each.collectorId === uid && each.status === 'waiting'),
    );
    return handover && { handoverId: handover.id, confirm: choose([true, false]), reason };
  },
  voidHandover: ({ may, book, choose }) =>
    may('keepAccounts') &&
    book.handovers.length && { handoverId: choose(book.handovers).id, reason },
  recordExpense: ({ may, saved }) =>
    may('keepAccounts') && { id: randomUUID(), ...EXPENSE, amountPesewas: 100 + saved.length },
  voidExpense: ({ may, book, choose }) =>
    may('keepAccounts') && book.expenses.length && { expenseId: choose(book.expenses).id, reason },
};

const EXPENSE = { what: 'Chairs', date: '2027-01-07', paidBy: 'Yaw' };
const OPERATIONS = { ...entries, ...money, dismissMessage };

/** `{ [act]: (step) => Promise }` for a funeral, whose `saved` they add to. */
export function actsOn({ world, eventId, phones, saved }) {
  const [owner] = phones;

  function screensOf({ phone, picks }) {
    const { uid } = phone.person;
    const event = phone.select(selectEvent, eventId);
    const book = phone.book(eventId);
    let used = 0;
    const choose = (list) => pick(list, pick(picks, used) + used++);
    // Mostly one of the first few, so that people keep meeting on the same gift.
    const few = (list) => choose(list.slice(0, choose([2, 4, 99])));
    return {
      saved,
      uid,
      event,
      book,
      choose,
      may: (permission) => can(event, uid, permission),
      attention: phone.select(selectAttention, eventId),
      unread: phone.select(selectAnnouncerLists, eventId).unread,
      standing: few(book.entries.filter((each) => each.status !== 'void' && !hasOpenRequest(each))),
      voided: few(book.entries.filter((each) => each.status === 'void' && !each.replacedById)),
    };
  }

  async function save({ phone, fault }, type, data) {
    const input =
      type === 'recordContribution' ? { ...giftValues(phone.person, data), id: data.id } : data;
    const outcome = await phone.run(OPERATIONS[type]({ eventId, ...input }), fault);
    saved.push({ phone, type, data, outcome });
  }

  const queued =
    (type, inputFor = QUEUED[type]) =>
    async (step) => {
      const screens = screensOf(step);
      const data = screens.event && inputFor(screens);
      if (data) await save(step, type, data);
    };

  const reenter = (which, correctionReason) =>
    queued('recordContribution', (screens) => {
      const old = screens[which];
      return (
        old && {
          ...old,
          id: randomUUID(),
          replacesId: old.id,
          correctionReason,
          amountPesewas: 100 + saved.length,
        }
      );
    });

  const manage = (operation, { phone, fault }, data) =>
    owner.run(operation({ eventId, userId: phone.person.uid, ...data }), fault);

  const acts = Object.fromEntries(Object.keys(QUEUED).map((type) => [type, queued(type)]));
  return {
    ...acts,
    correct: reenter('standing', reason),
    reenter: reenter('voided', null),
    async rush(step) {
      for (let count = 0; count < 27; count += 1)
        await acts.recordContribution({ ...step, fault: null });
    },
    async markRead({ phone, fault }) {
      await phone.run(
        markRead(await world.list('notifications', { userId: phone.person.uid })),
        fault,
      );
    },
    sync: async ({ phone, fault }) => phone.sync(fault),
    refresh: ({ phone, fault }) => phone.open(eventId, fault),
    async goodSignal() {
      for (const phone of [...phones].reverse().concat(phones))
        await phone.sync().then(() => phone.open(eventId));
    },
    late: ({ phone }) => phone.deliverLate(),
    restart: ({ phone }) => phone.restart(),
    async signOutAndIn({ phone, fault }) {
      await phone.run(signOut(), fault);
      // A sign-in needs room for its profile.
      phone.disk.room = Infinity;
      // A kill may have come first.
      if (phone.select(selectUid)) await phone.run(signOut());
      expect(await phone.signIn()).toBe('ok');
      await phone.open(eventId, fault);
    },
    // Some are repeated, all are shuffled, and those never picked are dropped.
    async triggers({ picks }) {
      const gifts = saved.filter(({ type }) => type === 'recordContribution');
      const ids = gifts.length ? picks.map((at) => pick(gifts, at).data.id) : [];
      await Promise.all(ids.map((id) => world.trigger('numberContribution', id)));
      const logs = await world.list('smsLogs');
      for (const at of logs.length ? picks : []) await deliverSms(world, pick(logs, at).id);
    },
    close: (step) => manage(closeEvent, step),
    reopen: (step) => manage(reopenEvent, step),
    remove: (step) => manage(removeMember, step),
    role: (step) =>
      manage(changeRole, step, { role: pick(['agent', 'agent', 'organiser'], step.picks[0]) }),
    storage({ phone: { disk }, picks }) {
      disk.room = disk.room === Infinity ? 20 * picks[0] : Infinity;
    },
    clock({ phone, picks }) {
      phone.clockError = pick(CLOCK_ERRORS, picks[0]);
    },
  };
}
