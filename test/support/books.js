// Builders of an event's books, as the app holds them once the server has settled them.

import { firstPaymentId } from '../../functions/domain/accounts/moves';
import { handsOf, supplierOf } from '../../functions/domain/accounts/parties';
import { FORMATS } from '../../functions/domain/formats';
import { toHundredths } from '../../functions/domain/money';
import { toE164 } from '../../functions/domain/phone';
import { describeReceipt } from '../../functions/domain/receipt';
import { cleanText } from '../../functions/domain/text';
import story from '../cases/funeral-day.json';

export const PUBLIC_URL = 'https://nkae.example';
export const MORNING = Date.UTC(2027, 0, 7, 9);
export const DAY = '2027-01-07';
export const MINUTE = 60_000;

/** The user ids of the people in the funeral-day case. */
export const PEOPLE = { organiser: 'organiser', 'agent A': 'agentA', 'agent B': 'agentB' };

export const idOf = (place) => `${place.toString(16).padStart(8, '0')}-0000-4000-8000-000000000000`;
const receiptNoOf = (seq) => `AMA-2027-${String(seq).padStart(5, '0')}`;

/** With `nextSeq` from the totals, as the statement is given it. */
export const anEvent = (overrides) => ({
  id: 'event1',
  format: FORMATS.database,
  name: 'Funeral of Ama Ɔwusuaa',
  type: 'funeral',
  honoree: 'Madam Ama Ɔwusuaa',
  date: '2027-01-07',
  venue: 'Methodist School Park, Kumasi',
  status: 'active',
  ownerId: 'organiser',
  smsSenderName: null,
  autoSms: false,
  receiptPrefix: 'AMA',
  nextSeq: 1,
  createdAt: MORNING,
  closedAt: null,
  recipients: ['Family', 'Widow', 'Children'],
  recipientsEver: ['Family', 'Widow', 'Children'],
  memberIds: Object.values(PEOPLE),
  roster: {
    organiser: { name: 'Kwame Boateng', role: 'organiser', status: 'active' },
    agentA: { name: 'Adwoa Asante', role: 'agent', status: 'active' },
    agentB: { name: 'Kojo Badu', role: 'agent', status: 'active' },
  },
  revision: 0,
  ...overrides,
});

/** GHS 50.00 in cash, recorded. Its id and number follow `receiptSeq`; null leaves it unnumbered. */
export const anEntry = ({ receiptSeq = 1, ...overrides } = {}) => ({
  id: idOf(receiptSeq ?? 0xabcdef12),
  eventId: 'event1',
  collectorId: 'agentA',
  recordedById: 'agentA',
  contributorName: 'Kofi Mensah',
  contributorPhone: null,
  note: null,
  from: null,
  givenTo: null,
  kind: 'cedis',
  amountPesewas: 5000,
  method: 'cash',
  reference: null,
  item: null,
  foreignCurrency: null,
  foreignAmount: null,
  announce: 'full',
  replacesId: null,
  correctionReason: null,
  held: false,
  status: 'pending_sync',
  createdAt: MORNING,
  givenAt: MORNING,
  timeSource: null,
  ...(receiptSeq && {
    status: 'recorded',
    receiptSeq,
    receiptNo: receiptNoOf(receiptSeq),
    verifyCode: '7K2M9Q',
    reprintCount: 0,
    revision: receiptSeq,
  }),
  ...overrides,
});

const NO_CEDIS = { amountPesewas: 0, method: null };

/** Overrides for the other kinds of gift, and for a voided entry, handover or expense. */
export const inKind = (item) => ({ ...NO_CEDIS, kind: 'in_kind', item });
export const foreign = (foreignCurrency, foreignAmount) => ({
  ...NO_CEDIS,
  kind: 'foreign',
  foreignCurrency,
  foreignAmount,
});
export const voided = (voidReason) => ({ status: 'void', voidReason, voidedBy: 'organiser' });

/** An entry's open request: to void it, or to put the entry `replacementId` in its place. */
export const requested = (reason, replacementId = null) => ({
  voidRequest: { id: replacementId ?? 'ask', by: 'agentA', reason, status: 'open', replacementId },
});

/** `[entry, proposal]`: `anEntry(overrides)`, and its correction that waits for an organiser. */
export function aCorrection(overrides, changes, reason = 'Wrong amount') {
  const id = idOf(0xc0ffee00 + (overrides.receiptSeq ?? 1));
  const entry = anEntry({ ...overrides, ...requested(reason, id) });
  const link = { replacesId: entry.id, replacesNo: entry.receiptNo, correctionReason: reason };
  const waiting = { id, receiptSeq: null, status: 'proposed' };
  return [entry, anEntry({ ...overrides, ...changes, ...link, ...waiting })];
}

const BY_ORGANISER = {
  eventId: 'event1',
  recordedById: 'organiser',
  voidReason: null,
  voidedBy: null,
  createdAt: MORNING,
};

/** The two ends of a move. */
export const BANK = { kind: 'bank' };
export const MOBILE_MONEY = { kind: 'mobile_money' };
export const [person, lender, recipient, sharer] = ['hands', 'lender', 'recipient', 'share'].map(
  (kind) => (name) => ({ kind, name }),
);

/** GHS 50.00 in cash from agent A to the organiser. Its `status` is also the agent's answer. */
export const aHandover = ({ collectorId = 'agentA', status = 'confirmed', ...overrides } = {}) => ({
  ...BY_ORGANISER,
  id: 'handover1',
  from: handsOf(collectorId),
  to: handsOf('organiser'),
  amountPesewas: 5000,
  date: DAY,
  status,
  answers: status === 'void' ? {} : { from: status },
  ...overrides,
});

/** An agreed price, with nothing paid. */
export const anExpense = (overrides) => ({
  ...BY_ORGANISER,
  id: 'expense1',
  what: 'Canopies and chairs',
  amountPesewas: 2000,
  date: DAY,
  status: 'recorded',
  ...overrides,
});

/** The organiser's payment of an expense in full, which is void if that is. */
export const aPayment = ({ what, ...expense }, overrides) => ({
  ...expense,
  id: firstPaymentId(expense.id),
  from: handsOf('organiser'),
  to: supplierOf({ id: expense.id, what }),
  status: expense.status === 'void' ? 'void' : 'confirmed',
  answers: {},
  ...overrides,
});

/** An event's whole book, with every phone just heard from. */
export const aBook = ({ event = anEvent(), ...parts } = {}) => ({
  event,
  entries: [],
  moves: [],
  expenses: [],
  plans: [],
  pledges: [],
  messages: [],
  syncedAt: Object.fromEntries(Object.keys(event.roster).map((id) => [id, MORNING])),
  ...parts,
});

/** The receipt of `anEntry(overrides)`. */
export const aReceipt = (overrides, { event = anEvent(), reprint } = {}) =>
  describeReceipt({ entry: anEntry(overrides), event, publicUrl: PUBLIC_URL, reprint });

function giftIn(told) {
  if (told.item) return inKind(told.item);
  if (!told.foreign) return { amountPesewas: told.pesewas, method: told.method.replace(' ', '_') };
  const [currency, figures] = told.foreign.split(' ');
  return foreign(currency, toHundredths(figures));
}

const FATES = {
  voided: voided('Wrong amount'),
  'arrives after closing, then voided': {
    ...voided('Returned to the giver'),
    receiptSeq: null,
    conflictReason: 'event-closed',
  },
};

/** The funeral-day case's book, as it stands at the end. */
export function funeralDay() {
  const entries = story.entries.map((told, at) =>
    anEntry({
      id: idOf(at + 1),
      receiptSeq: at + 1,
      collectorId: PEOPLE[told.collector],
      recordedById: PEOPLE[told.recordedBy ?? told.collector],
      contributorName: cleanText(told.name),
      contributorPhone: told.phone ? toE164(told.phone) : null,
      givenTo: told.givenTo,
      createdAt: MORNING + at * MINUTE,
      givenAt: MORNING + at * MINUTE,
      ...giftIn(told),
      ...FATES[told.fate],
    }),
  );
  const [wrong, right] = entries.slice(story.entries.findIndex(({ fate }) => fate === 'voided'));
  Object.assign(wrong, { replacedById: right.id, replacedByNo: right.receiptNo });
  Object.assign(right, { replacesId: wrong.id, replacesNo: wrong.receiptNo });

  const handovers = story.handovers.map((told, at) =>
    aHandover({
      id: `handover${at + 1}`,
      collectorId: PEOPLE[told.collector],
      amountPesewas: told.pesewas,
      createdAt: MORNING + (at + 1) * 60 * MINUTE,
    }),
  );
  const expenses = story.expenses.map((told, at) =>
    anExpense({
      id: `expense${at + 1}`,
      what: told.what,
      amountPesewas: told.pesewas,
      ...(told.fate && voided('Entered twice')),
    }),
  );
  const nextSeq = entries.filter((entry) => entry.receiptNo).length + 1;
  const event = anEvent({ status: 'closed', nextSeq });
  const payments = expenses.map((expense) => aPayment(expense));
  return aBook({ event, entries, expenses, moves: [...handovers, ...payments] });
}
