// Reminds those who still owe a levy or a pledge.

const { reminderMessage } = require('../../domain/messages');
const { peopleToRemind, pledgeListOf } = require('../../domain/pledges');
const { ensure } = require('../../domain/refusal');
const { matching, readAll } = require('../common/store');
const { drain } = require('../entries/drain');
const { queueForEach } = require('./many');

const payments = (ctx, fields) =>
  readAll(matching(ctx, 'contributions', fields).select('status', 'pledgeId', 'amountPesewas'));

/**
 * With a `pledgeId`, it reminds only the person who owes that one.
 * @type {Handler}
 */
async function sendReminders(ctx, request) {
  const { eventId, pledgeId } = request.data;
  await drain(ctx, eventId);
  const [pledges, entries, messages] = await Promise.all([
    readAll(matching(ctx, 'pledges', { eventId })),
    payments(ctx, { eventId, status: 'recorded' }),
    readAll(matching(ctx, 'smsLogs', { eventId, purpose: 'reminder' })),
  ]);
  const chosen = pledges.filter(({ id }) => !pledgeId || id === pledgeId);
  const people = peopleToRemind({ pledges: chosen, entries, messages }, ctx.now());
  const inEvent = people.map((person) => ({ ...person, eventId }));
  await queueForEach(ctx, request, inEvent, { purpose: 'reminder' });
}

/**
 * Words a reminder with what is owing now. Refuses with `voided` if nothing is.
 * @param {Context} ctx
 * @param {Event} event
 * @param {string} contributorPhone
 * @returns {Promise<string>}
 */
async function composeReminder(ctx, event, contributorPhone) {
  const eventId = event.id;
  const pledges = await readAll(matching(ctx, 'pledges', { eventId, contributorPhone }));
  const paid = await Promise.all(pledges.map(({ id }) => payments(ctx, { eventId, pledgeId: id })));
  const { owing } = pledgeListOf({ pledges, entries: paid.flat() });
  ensure(owing, 'voided');
  return reminderMessage(event, owing);
}

module.exports = { composeReminder, sendReminders };
