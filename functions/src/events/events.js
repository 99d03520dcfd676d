// Creating an event, changing its settings, closing and reopening it.

const { FORMAT } = require('../../domain/entry');
const { parse, readId } = require('../../domain/fields');
const { LIMITS } = require('../../domain/limits');
const { searchKey } = require('../../domain/names');
const { ensure } = require('../../domain/refusal');
const { schemas } = require('../../domain/schemas');
const { emptySummary } = require('../../domain/totals');
const { inEvent, savedEarlier } = require('../common/access');
const { sign } = require('../common/secrets');
const {
  eventsOf,
  membershipRef,
  read,
  readAll,
  ref,
  serverTime,
  transact,
} = require('../common/store');
const { notices } = require('../inbox/notices');
const { post, withdraw } = require('../inbox/post');
const { inDrainedEvent } = require('../ledger/drain');
const { newMember } = require('../team/roster');
const { choosePrefix } = require('./prefix');

async function createEvent(ctx, { uid, data }) {
  const details = parse(schemas.event, data);
  // Derived, so that nobody can choose the id of a deleted event and receive its late entries.
  const eventId = sign(ctx, 'event', `${uid}:${readId(data.id)}`)
    .toString('hex')
    .slice(0, 24);
  const target = ref(ctx, 'events', eventId);
  await transact(ctx, async (tx) => {
    if (await savedEarlier(tx, target, details)) return;
    const { phone, member } = await newMember(ctx, tx, uid, 'organiser');
    const others = await readAll(eventsOf(ctx, uid).select('receiptPrefix'));
    const taken = others.map(({ receiptPrefix }) => receiptPrefix);
    tx.create(target, {
      ...details,
      format: FORMAT,
      status: 'active',
      ownerId: uid,
      smsSenderName: null,
      autoSms: true,
      receiptPrefix: choosePrefix(details, taken),
      nextSeq: 1,
      createdAt: serverTime(),
      recipients: [],
      recipientsEver: [],
      memberIds: [uid],
      roster: { [uid]: member },
      summary: emptySummary(),
      revision: 0,
    });
    tx.create(membershipRef(ctx, eventId, uid), {
      eventId,
      userId: uid,
      invitedPhone: phone,
      role: member.role,
      status: member.status,
      wasActive: true,
      createdAt: serverTime(),
    });
  });
  return { event: await read(target) };
}

/** A callable that saves a form's values on the event. */
const setting =
  (schema, toFields = (values) => values) =>
  (ctx, request) =>
    inEvent(ctx, request, 'manageEvent', (tx, event) => {
      tx.update(ref(ctx, 'events', event.id), toFields(parse(schema, request.data), event));
    });

const sameName = (a) => (b) => searchKey(a) === searchKey(b);

function withRecipient(values, event) {
  if (event.recipients.some(sameName(values.name))) return { recipients: event.recipients };
  // A name that already has gifts keeps its spelling, so that they stay under one heading.
  const given = event.summary.byGivenTo.map(({ key }) => key);
  const name = given.find(sameName(values.name)) ?? values.name;
  const lists = {
    recipients: [...event.recipients, name],
    recipientsEver: [...new Set([...event.recipientsEver, name])],
  };
  for (const [list, names] of Object.entries(lists)) {
    ensure(names.length <= LIMITS[list], 'too-many-recipients', { most: LIMITS[list] });
  }
  return lists;
}

const withoutRecipient = ({ name }, event) => ({
  recipients: event.recipients.filter((each) => each !== name),
});

const setStatus = (status, tell) => (ctx, request) =>
  inDrainedEvent(ctx, request, 'manageEvent', (tx, event) => {
    if (event.status === status) return;
    tx.update(ref(ctx, 'events', event.id), { status });
    tell(ctx, tx, event, event.memberIds, notices.closed());
  });

module.exports = {
  createEvent,
  updateEvent: setting(schemas.event),
  setSenderName: setting(schemas.sender),
  setAutoSms: setting(schemas.autoSms),
  addRecipient: setting(schemas.recipient, withRecipient),
  removeRecipient: setting(schemas.recipient, withoutRecipient),
  closeEvent: setStatus('closed', post),
  reopenEvent: setStatus('active', withdraw),
};
