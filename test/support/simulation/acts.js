// What people and their phones do in the simulation. Each person acts only on what their own phone
// shows, as they would through its screens.

import { randomUUID } from 'node:crypto';
import { giftValues } from '../../../dev/backend/world';
import { hasOpenRequest } from '../../../functions/domain/entry';
import { unpack } from '../../../functions/domain/packing';
import { can } from '../../../functions/domain/roles';
import { DAY_MS } from '../../../functions/domain/time';
import { selectAnnouncerLists, selectAttention } from '../../../src/store/book/reckonings';
import { selectRecipients } from '../../../src/store/book/selectors';
import { recordContribution } from '../../../src/store/entries/operations';
import { closeEvent, reopenEvent } from '../../../src/store/events/operations';
import { selectEvent } from '../../../src/store/events/selectors';
import { markRead } from '../../../src/store/inbox/operations';
import { selectSentCount } from '../../../src/store/messages/operations';
import { queuedAction } from '../../../src/store/queue/operations';
import { signOut } from '../../../src/store/session/signOut';
import { selectUid } from '../../../src/store/session/slice';
import { changeRole, removeMember } from '../../../src/store/team/operations';
import { QUEUED, aGift, reason } from './inputs';

const CLOCK_ERRORS = [-57 * 365 * DAY_MS, -DAY_MS, 0, 9 * 365 * DAY_MS];

const pick = (list, at) => list[at % list.length];

/** Delivers a message's trigger, and again while the gateway is still working on the first. */
export function deliverSms(world, id) {
  const send = (message) =>
    world.trigger('sendReceiptSms', id).then(() => world.ctx.gateway.send(message));
  return world.trigger('sendReceiptSms', id, { ...world.ctx, gateway: { send } });
}

/** For each action that adds records: their part, and the input that lists them if there are many. */
const ADDS = {
  recordContribution: ['entries'],
  importGifts: ['entries', 'gifts'],
  notePledge: ['pledges'],
  addPledges: ['pledges', 'pledges'],
  recordMove: ['moves'],
  recordExpense: ['expenses'],
};

function recordsAddedBy(type, data) {
  const [part, list] = ADDS[type] ?? [];
  return part ? (list ? unpack(data[list]) : [data]).map((record) => ({ ...record, part })) : [];
}

/** `{ [act]: (step) => Promise }` for a funeral, whose `saved` they add to. */
export function actsOn({ world, eventId, phones, saved }) {
  const [owner] = phones;
  let lastAmount = 100;
  const next = () => (lastAmount += 1);
  const giftsSaved = () =>
    saved.flatMap(({ added }) => added).filter(({ part }) => part === 'entries');

  function screensOf({ phone, picks }) {
    const { uid } = phone.person;
    const event = phone.select(selectEvent, eventId);
    if (!event) return null;
    const book = phone.book(eventId);
    let used = 0;
    const choose = (list) => pick(list, pick(picks, used) + used++);
    // Mostly one of the first few, so that people keep meeting on the same gift.
    const few = (list) => choose(list.slice(0, choose([2, 4, 99])));
    return {
      uid,
      next,
      members: phones.map(({ person }) => person.uid),
      recipients: phone.select(selectRecipients, eventId),
      sentCount: (entry) => phone.select(selectSentCount, eventId, entry),
      book,
      choose,
      may: (permission) => can(event, uid, permission),
      attention: phone.select(selectAttention, eventId),
      lists: phone.select(selectAnnouncerLists, eventId),
      standing: few(book.entries.filter((each) => each.status !== 'void' && !hasOpenRequest(each))),
      voided: few(book.entries.filter((each) => each.status === 'void' && !each.replacedById)),
    };
  }

  async function save({ phone, fault }, type, data) {
    const operation =
      type === 'recordContribution'
        ? recordContribution({ ...giftValues(phone.person, data), id: data.id, eventId })
        : queuedAction(type)({ ...data, eventId });
    const outcome = await phone.run(operation, fault);
    const itemId = outcome === 'ok' && phone.queue().at(-1).id;
    saved.push({ phone, type, data, outcome, itemId, added: recordsAddedBy(type, data) });
  }

  /** If the step's phone offers no way to do it, the next one that does is used. */
  const queued =
    (type, inputFor = QUEUED[type]) =>
    async (step) => {
      for (const phone of new Set([step.phone, ...phones])) {
        const screens = screensOf({ ...step, phone });
        const data = screens && inputFor(screens);
        if (data) return save({ ...step, phone }, type, data);
      }
      return null;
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
          amountPesewas: next(),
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
    // The giver shows the same alert, or the same leaf, at another table.
    sameSource: queued('recordContribution', (screens) => {
      const known = screens.choose(giftsSaved().filter((gift) => gift.reference || gift.paperNo));
      const { method, reference, paperNo } = known ?? {};
      return known && { ...aGift(screens), method, reference, paperNo };
    }),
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
      const gifts = giftsSaved();
      const ids = gifts.length ? picks.map((at) => pick(gifts, at).id) : [];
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
