// The caps on codes. Once a day's cap is used, a 24th of it is still allowed in each hour.

const { Refusal } = require('../../domain/refusal');
const { DAY_MS } = require('../../domain/time');
const { HOUR_MS, MINUTE_MS, currentCounter } = require('../common/counters');
const { capFull } = require('../common/logs');
const { readEach } = require('../common/store');

async function counterWithRoom(ctx, tx, { cap, name, code }) {
  const most = ctx.settings.caps[cap];
  const day = currentCounter(ctx, name, DAY_MS);
  const hour = currentCounter(ctx, `${name} hourly`, HOUR_MS);
  const [today, thisHour] = await readEach([day.target, hour.target], tx);
  if ((today?.count ?? 0) < most) return day;
  if ((thisHour?.count ?? 0) < most / 24) return hour;
  ctx.log(capFull(cap));
  throw new Refusal(code, { minutes: Math.ceil((hour.expiresAt - ctx.now()) / MINUTE_MS) });
}

/**
 * The counters that one more code goes on. It is refused if any cap is full. Numbers that Nkae
 * knows share no counter with the rest.
 * @param {Context} ctx
 * @param {Transaction} tx
 * @param {{ phone: string, address: string, isKnown: boolean }} asking
 * @returns {Promise<Counter[]>}
 */
async function countersForCode(ctx, tx, { phone, address, isKnown }) {
  const group = isKnown ? 'codesOverall' : 'codesToNewNumbers';
  const caps = [
    { cap: 'codesPerPhone', name: `codes to ${phone}`, code: 'code-hourly-cap' },
    { cap: 'codesPerAddress', name: `${group} from ${address}`, code: 'codes-paused' },
    { cap: group, name: group, code: 'codes-paused' },
  ];
  const counters = [];
  for (const cap of caps) counters.push(await counterWithRoom(ctx, tx, cap));
  return counters;
}

module.exports = { countersForCode };
