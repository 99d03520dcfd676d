// What people ask for in the simulation. Each acts only on what their own phone shows.

import { randomUUID } from 'node:crypto';
import { giftValues } from '../../../dev/backend/world';
import { handsOf, supplierOf } from '../../../functions/domain/accounts/parties';
import { pack } from '../../../functions/domain/packing';
import { BANK } from '../books';

export const reason = 'wrong amount';
const date = '2027-01-07';
const RECIPIENTS = ['Widow', 'Children', 'Church'];

/** `next()` gives an amount that no other record has, so that a doubled one shows under any id. */
export function aGift({ uid, next, choose, recipients, book }) {
  const amountPesewas = next();
  const method = choose(['cash', 'cash', 'mobile_money', 'mobile_money', 'cheque']);
  return {
    id: randomUUID(),
    collectorId: uid,
    // The note names the real gift through all of its corrections.
    note: `gift ${amountPesewas}`,
    amountPesewas,
    contributorPhone: `+23355${1000 + amountPesewas}${choose(['000', '001', '002', '003'])}`,
    method,
    reference: method === 'mobile_money' ? `70000000${amountPesewas}` : null,
    paperNo: choose([null, null, null, String(amountPesewas)]),
    givenTo: choose([null, ...recipients]),
    pledgeId: choose([null, ...book.pledges])?.id,
    announce: choose(['full', 'full', 'full', 'name_only', 'none']),
  };
}

const aPledge = ({ next, choose }) => ({
  id: randomUUID(),
  contributorName: 'Wofa Atta',
  amountPesewas: next(),
  announce: choose(['full', 'full', 'none']),
});

const aPocket = ({ members, choose }) =>
  choose([...members.map(handsOf), BANK, { kind: 'hands', name: 'Auntie Esi' }]);

const aLender = ({ members, choose }) => ({ kind: 'lender', memberId: choose(members) });

function aMove(screens) {
  const { members, book, next, choose } = screens;
  const amountPesewas = next();
  const from = handsOf(choose(members));
  const to = handsOf(choose(members.filter((id) => id !== from.memberId)));
  const foreign = { GBP: 5000 };
  const owners = [{ name: 'Widow', amount: 2000 }];
  const payment = (expense) => ({
    from: choose([from, aLender(screens)]),
    to: supplierOf(expense),
  });
  const way = choose([
    {},
    { chequesPesewas: 30, foreign },
    { to: BANK },
    { from: { kind: 'mobile_money' }, arrivedPesewas: amountPesewas - 7 },
    { amountPesewas: null, foreign, owners, arrivedPesewas: amountPesewas },
    { from: aLender(screens) },
    { to: { kind: choose(['recipient', 'share']), name: 'Widow' } },
    ...book.expenses.slice(0, 3).map(payment),
  ]);
  return { id: randomUUID(), from, to, amountPesewas, date, ...way };
}

const needing = (permission, inputFor) => (screens) => screens.may(permission) && inputFor(screens);
const keeping = (inputFor) => needing('keepAccounts', inputFor);

/** `inputFor` is given one of the records that `listOf` finds, if there is any. */
const about = (listOf, inputFor) => (screens) => {
  const record = screens.choose(listOf(screens));
  return record && inputFor(record, screens);
};
const aboutA = (part, inputFor) => about(({ book }) => book[part], inputFor);
const aboutUnread = (inputFor) => about(({ lists }) => lists.unread, inputFor);
const naming = ({ id }) => ({ contributionId: id });
const aRecipient = ({ choose }) => ({ name: choose(RECIPIENTS) });

/**
 * Every queued action, by its name. Each is given what a phone shows, and gives the action's input,
 * or nothing if the phone offers no way to do it.
 */
export const QUEUED = {
  recordContribution: aGift,
  importGifts: keeping((screens) => {
    const gifts = [aGift(screens), { ...aGift(screens), skipSms: true, skipAnnouncing: true }];
    return { gifts: pack(gifts.map((gift) => ({ ...giftValues(screens, gift), id: gift.id }))) };
  }),
  voidContribution: needing('void', ({ standing }) => standing && { ...naming(standing), reason }),
  voidContributions: keeping(
    aboutA('entries', ({ id }, { book }) => ({ ids: [id, book.entries.at(-1).id], reason })),
  ),
  requestVoid: ({ may, standing }) => !may('void') && standing && { ...naming(standing), reason },
  answerVoidRequest({ may, attention, choose }) {
    const entry = may('void') && choose(attention.requests)?.entry;
    const grant = choose([true, true, false]);
    return entry && { ...naming(entry), voidRequestId: entry.voidRequest.id, grant };
  },
  admitContribution: needing(
    'admit',
    about(({ attention }) => attention.conflicts, naming),
  ),
  keepSeparate: needing(
    'admit',
    ({ standing }) => standing && !standing.replacesId && naming(standing),
  ),

  markPrinted: aboutA('entries', naming),
  countReprint: aboutA('entries', naming),
  textReceipt: ({ standing, sentCount }) =>
    standing && { ...naming(standing), sentBefore: sentCount(standing) },
  dismissMessage: about(
    ({ attention }) => attention.failedMessages,
    ({ message }) => ({ messageId: message.id }),
  ),

  markAnnounced({ lists, choose }) {
    const row = choose([...lists.unread.slice(0, 3), ...lists.announced.slice(0, 1)]);
    const marks = row?.announced ? row.marks : [randomUUID()];
    return row && { ...row.key, announced: !row.announced, marks };
  },
  readNext: aboutUnread(({ key }) => key),
  addRecipient: needing('manageEvent', aRecipient),
  removeRecipient: needing('manageEvent', aRecipient),

  notePledge: aPledge,
  addPledges: keeping((screens) => ({
    kind: 'levy',
    pledges: pack([aPledge(screens), aPledge(screens)]),
  })),
  voidPledges: keeping(aboutA('pledges', ({ id }) => ({ ids: [id], reason }))),
  linkPayment: keeping(
    aboutA('pledges', ({ id }, { standing }) => standing && { ...naming(standing), pledgeId: id }),
  ),

  recordMove: keeping(aMove),
  answerMove: about(
    ({ book, uid }) =>
      book.moves.filter((move) =>
        Object.keys(move.answers).some((side) => move[side].memberId === uid),
      ),
    ({ id }, { choose }) => ({ moveId: id, confirm: choose([true, false]), reason }),
  ),
  statePocket: keeping(
    about(
      ({ book }) => book.moves.filter(({ to }) => to.kind === 'unstated'),
      ({ id }, screens) => ({ moveId: id, party: aPocket(screens) }),
    ),
  ),
  voidMove: keeping(aboutA('moves', ({ id }) => ({ moveId: id, reason }))),
  recordExpense: keeping((screens) => {
    const from = screens.choose([aPocket, aPocket, aLender])(screens);
    const ways = [{ paid: 'all', from }, { paid: 'part', paidPesewas: 40, from }, { paid: 'none' }];
    const amountPesewas = screens.next();
    return { id: randomUUID(), what: 'Chairs', amountPesewas, date, ...screens.choose(ways) };
  }),
  repriceExpense: keeping(
    aboutA('expenses', ({ id }, { next }) => ({ expenseId: id, amountPesewas: next() })),
  ),
  voidExpense: keeping(aboutA('expenses', ({ id }) => ({ expenseId: id, reason }))),
  setKeeping: keeping(({ choose }) => ({ name: 'Widow', keeps: choose([true, true, false]) })),
  setShares: keeping(({ choose }) => ({
    shares: RECIPIENTS.map((name) => ({ name, share: choose(['1', '2', '3.5']) })),
  })),
};
