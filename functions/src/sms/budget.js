// The daily caps on messages to givers. Each owner has one counter, and the day's total is their
// sum, so that no two families write to the same document.

const { AggregateField } = require('firebase-admin/firestore');
const { Refusal } = require('../../domain/refusal');
const { DAY_MS, toDay } = require('../../domain/time');
const { addTo, currentCounter } = require('../common/counters');
const { capFull } = require('../common/logs');
const { matching, read, transact } = require('../common/store');
const { inTurn } = require('../common/turns');

/** Read without a lock, so owners who send at once can each pass the cap by a message. */
async function sentByAll(ctx, smsDay) {
  const total = matching(ctx, 'counters', { smsDay }).aggregate({
    sum: AggregateField.sum('count'),
  });
  return (await total.get()).data().sum;
}

function fullCap(caps, own, all) {
  if (own >= caps.smsPerOwner) return 'smsPerOwner';
  if (all >= caps.smsOverall) return 'smsOverall';
  // The second half of the day's messages is kept for owners who have sent few.
  if (all >= caps.smsOverall / 2 && own >= caps.smsAssured) return 'smsAssured';
  return null;
}

/**
 * Counts one message against an owner, or refuses it as `daily-cap`.
 * @param {Context} ctx
 * @param {?string} ownerId null for an event with no owner
 * @returns {Promise<() => Promise<void>>} gives it back, if the message surely was not sent
 */
async function spendOnMessage(ctx, ownerId) {
  const name = `sms of ${ownerId}`;
  const counter = { ...currentCounter(ctx, name, DAY_MS), smsDay: toDay(ctx.now()) };
  const change = (work) => inTurn(ctx, name, () => transact(ctx, work));
  await change(async (tx) => {
    const all = await sentByAll(ctx, counter.smsDay);
    const own = await read(counter.target, tx);
    const full = fullCap(ctx.settings.caps, own?.count ?? 0, all);
    if (full) {
      ctx.log(capFull(full));
      throw new Refusal('daily-cap');
    }
    addTo(tx, counter, 1);
  });
  return () => change(async (tx) => void addTo(tx, counter, -1));
}

module.exports = { spendOnMessage };
