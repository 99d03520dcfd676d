// Keeps books through the real actions' schemas and effects, with no store and no server.

import { accountsOf } from '../../functions/domain/accounts';
import { notesByOwner, takenFrom } from '../../functions/domain/accounts/notes';
import { handsOf } from '../../functions/domain/accounts/parties';
import { ACTIONS } from '../../functions/domain/actions';
import { createDraft } from '../../functions/domain/draft';
import { parse } from '../../functions/domain/fields';
import { pack } from '../../functions/domain/packing';
import story from '../cases/monday.json';
import { BANK, DAY, MOBILE_MONEY, MORNING, aBook, anEvent, idOf, lender, recipient } from './books';

const PARTS = ['entries', 'moves', 'expenses', 'plans', 'pledges'];
const CASH = { kind: 'cedis', method: 'cash', announce: 'full', collectorId: 'agentA' };

/** All is done by the organiser unless a `uid` is given. What makes a record returns its id. */
export function aBookkeeper(event = anEvent()) {
  const draft = createDraft(event, () => null);
  let [made, nextSeq] = [0, 1];
  // Each occasion's ids differ, by the figure that ends its own.
  const newId = () => idOf((made += 1)).replace(/.$/, event.id.at(-1));

  function act(name, input, uid = 'organiser') {
    const { input: schema, effect } = ACTIONS[name];
    const data = parse(schema, { eventId: event.id, id: newId(), date: DAY, ...input });
    const at = MORNING + made;
    const stamp = ACTIONS[name].uploaded && { recordedById: uid, createdAt: at, givenAt: at };
    effect(draft, { ...data, ...stamp }, { uid, at });
    return data.id;
  }

  return {
    act,

    /** Records a gift and numbers it, as the server would. */
    gift(contributorName, values) {
      const id = act('recordContribution', { ...CASH, contributorName, ...values });
      if (draft.get('entries', id).status !== 'pending_sync') return id;
      const receiptNo = `${event.receiptPrefix}-2027-${String(nextSeq).padStart(5, '0')}`;
      draft.put('entries', id, { status: 'recorded', receiptSeq: nextSeq, receiptNo, revision: 1 });
      nextSeq += 1;
      return id;
    },

    move: (from, to, values) => act('recordMove', { from, to, ...values }),

    levy(contributorName, amountPesewas) {
      const id = newId();
      act('addPledges', { kind: 'levy', pledges: pack([{ id, contributorName, amountPesewas }]) });
      return id;
    },

    book() {
      const parts = PARTS.map((part) => [part, draft.changesTo(part).map(({ after }) => after)]);
      return aBook({ event: { ...event, nextSeq }, ...Object.fromEntries(parts) });
    },
  };
}

const MEMBERS = { Yaw: 'organiser', Akua: 'agentA', Kwame: 'agentB' };
const PLACES = { Bank: BANK, 'Mobile money': MOBILE_MONEY, Widow: recipient('Widow') };

const partyOf = (name) => PLACES[name] ?? (MEMBERS[name] ? handsOf(MEMBERS[name]) : lender(name));

/** How each kind of step in the Monday case is recorded. A step's first field is its kind. */
const STEPS = {
  gift: ({ gift }, { gift: name, collector, givenTo, method, pesewas, currency, hundredths }) =>
    gift(name, {
      collectorId: MEMBERS[collector],
      givenTo,
      ...(currency
        ? { kind: 'foreign', foreignCurrency: currency, foreignAmount: hundredths }
        : { method, amountPesewas: pesewas }),
    }),
  loan: ({ move }, { loan, to, pesewas }) =>
    move(lender(loan), partyOf(to), { amountPesewas: pesewas }),
  pay: ({ move }, { pay, from, pesewas }) =>
    move(partyOf(from), partyOf(pay), { amountPesewas: pesewas }),
  expense: ({ act }, { expense, agreed, pesewas, from, ownMoneyOf }) =>
    act('recordExpense', {
      what: expense,
      amountPesewas: agreed,
      paid: pesewas === agreed ? 'all' : 'part',
      paidPesewas: pesewas,
      from: partyOf(from ?? ownMoneyOf),
    }),
  move: ({ move }, { move: form, from, to, pesewas, hundredths, arrived }) =>
    move(partyOf(from), partyOf(to), {
      [form === 'cheques' ? 'chequesPesewas' : 'amountPesewas']: pesewas,
      foreign: hundredths && { [form]: hundredths },
      arrivedPesewas: arrived,
    }),
  change: ({ move, book }, { change, by, hundredths, pesewas }) =>
    move(partyOf(by), partyOf(by), {
      foreign: { [change]: hundredths },
      arrivedPesewas: pesewas,
      owners: takenFrom(notesByOwner(accountsOf([book()]), change), hundredths),
    }),
};

/** A bookkeeper who has recorded every step of the Monday case. */
export function monday() {
  const { roster } = anEvent();
  for (const [name, id] of Object.entries(MEMBERS)) roster[id].name = name;
  const keeper = aBookkeeper(anEvent({ roster }));
  keeper.act('setKeeping', { name: 'Widow', keeps: true });
  for (const step of story.steps) STEPS[Object.keys(step)[0]](keeper, step);
  for (const { id, from, status } of keeper.book().moves) {
    if (status === 'waiting')
      keeper.act('answerMove', { moveId: id, confirm: true }, from.memberId);
  }
  const shares = ['Abena', 'Kojo', 'Kofi'].map((name) => ({ name, share: '1' }));
  keeper.act('setShares', { shares });
  return keeper;
}
