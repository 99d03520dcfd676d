// A collector's closing slip: what they took, what they hold, and each gift that is only on their
// phone. If the phone is then lost, the slip is the record of those gifts.

import { describeForeign, describeSum, isNothing } from '../../functions/domain/accounts/sums';
import { TIME_NOTES } from '../../functions/domain/clock';
import {
  METHODS,
  METHOD_NAMES,
  STATUS_NAMES,
  counts,
  describeGift,
  linkedNumber,
  provisionalNumber,
} from '../../functions/domain/entry';
import { memberName } from '../../functions/domain/event';
import { markup } from '../../functions/domain/html';
import { formatMoney } from '../../functions/domain/money';
import { cleanText } from '../../functions/domain/text';
import { formatDateTime } from '../../functions/domain/time';
import { PALETTE } from '../constants/theme';
import { printPage } from './printPage';

/**
 * @typedef {{ title: string, eventName: string, collector: string, marks: string[],
 *   lines: [label: string, value: string][], inHand: ?[label: string, value: string],
 *   notes: string[], unsyncedTitle: string, unsynced: { number: string, gift: string,
 *   details: string[] }[] }} ClosingSlip
 */

function collectedLines({ collected, totals, conflicts }) {
  const taken = METHODS.filter((method) => method === 'cash' || collected[method].count);
  return [
    ...taken.map((method) => [
      `${METHOD_NAMES[method]} (${collected[method].count})`,
      formatMoney(collected[method].pesewas),
    ]),
    ...totals.foreign.map(({ key, count, amount }) => [
      `Notes (${count})`,
      formatMoney(amount, key),
    ]),
    totals.inKindCount && ['Gifts in kind', String(totals.inKindCount)],
    conflicts.count && [`Conflicts (${conflicts.count})`, formatMoney(conflicts.pesewas)],
  ].filter(Boolean);
}

const movedLines = ({ received, handedOver, paidOut }) =>
  [
    received && ['Received', received],
    ['Handed over', handedOver],
    paidOut && ['Paid out', paidOut],
  ]
    .filter(Boolean)
    .map(([label, pesewas]) => [label, formatMoney(pesewas)]);

const unsyncedLine = (event, collectorId) => (entry) => ({
  // The number to type if the phone is lost. A leaf's gift is known by its leaf everywhere.
  number: entry.paperNo ?? provisionalNumber(entry.id),
  gift: describeGift(entry),
  details: [
    entry.contributorName,
    entry.method !== 'cash' && METHOD_NAMES[entry.method],
    entry.givenTo && `to ${entry.givenTo}`,
    entry.collectorId !== collectorId && `collected by ${memberName(event, entry.collectorId)}`,
    entry.replacesId && `for ${linkedNumber(entry.replacesId, entry.replacesNo)}`,
    !counts(entry) && STATUS_NAMES[entry.status].toLowerCase(),
  ].filter(Boolean),
});

/**
 * A figure whose records are not all on the phone is left out, and the slip says so.
 * @param {{ event: Event, collections: object, hasEntries: boolean, hasMoves: boolean,
 *   checkedAt: ?number, clock: { time: number, source: ?string } }} source `collections` are from
 *   `collectionsOf`
 * @returns {ClosingSlip}
 */
export function describeClosing(source) {
  const { event, collections, hasEntries, hasMoves, checkedAt, clock } = source;
  const { collectorId, pocket, inHand, waiting, disputed, totals, unsynced } = collections;
  const alsoHeld = [
    ...(pocket.cheques ? [`${formatMoney(pocket.cheques)} in cheques`] : []),
    ...describeForeign(pocket.foreign),
  ].join(', ');
  const isWhole = hasEntries && hasMoves;
  return {
    title: 'Closing slip',
    eventName: cleanText(event.name),
    collector: cleanText(memberName(event, collectorId)),
    marks: isWhole ? [] : ['INCOMPLETE'],
    lines: [
      ...(hasEntries ? collectedLines(collections) : []),
      ...(hasMoves ? movedLines(collections) : []),
    ],
    inHand: isWhole
      ? [inHand < 0 ? 'Gave out more than was held' : 'Cash in hand', formatMoney(Math.abs(inHand))]
      : null,
    notes: [
      !isWhole && 'This phone lacks part of the books, so some figures are left out.',
      isWhole && alsoHeld && `Also in hand: ${alsoHeld}.`,
      !isNothing(waiting) && `${describeSum(waiting)} of the handovers is not yet confirmed.`,
      !isNothing(disputed) && `${describeSum(disputed)} of the handovers is disputed.`,
      totals.requestCount &&
        `Contributions that count until an organiser answers a request: ${totals.requestCount}.`,
      collections.conflicts.count && 'Conflicts are outside the other figures.',
      `Made ${formatDateTime(clock.time)}.`,
      TIME_NOTES[clock.source],
      checkedAt && `It has what other phones had sent by ${formatDateTime(checkedAt)}.`,
    ].filter(Boolean),
    unsyncedTitle: `Only on this phone: ${unsynced.length || 'none'}`,
    unsynced: unsynced.map(unsyncedLine(event, collectorId)),
  };
}

const STYLE = markup`
main { max-width: 150mm; margin: 0 auto; font-size: 10.5pt; line-height: 1.35; }
h1 { color: ${PALETTE.brand}; font-size: 17pt; line-height: 1.2; }
h2 { margin-top: 7mm; font-size: 12pt; }
header { margin-bottom: 4mm; padding-bottom: 4mm; border-bottom: 2.25pt double ${PALETTE.gold}; }
td { padding: 1.3mm 0; border-bottom: 0.5pt solid ${PALETTE.line}; }
td:last-child { width: 32%; text-align: right; }
.number { width: 22%; }
.mark { margin-bottom: 3mm; background: ${PALETTE.night}; color: ${PALETTE.onDark}; font-size: 18pt;
  font-weight: 900; text-align: center; }
.sum { display: flex; justify-content: space-between; margin: 4mm 0; padding: 4mm;
  background: ${PALETTE.ground}; font-size: 15pt; font-weight: 700; }
.note { margin-top: 1mm; color: ${PALETTE.muted}; }`;

/** @param {ClosingSlip} slip @returns {string} */
export function closingSlipHtml(slip) {
  const line = ([label, value]) => markup`<tr><td>${label}</td><td>${value}</td></tr>`;
  const giftRow = ({ number, details, gift }) =>
    markup`<tr><td class="number">${number}</td><td>${cleanText(details.join(', '))}</td><td>${cleanText(gift)}</td></tr>`;
  const body = markup`<main>
${slip.marks.map((mark) => markup`<p class="mark">${mark}</p>`)}
<header><p class="label">${slip.title}</p><h1>${slip.collector}</h1><p>${slip.eventName}</p></header>
<table>${slip.lines.map(line)}</table>
${slip.inHand && markup`<p class="sum">${slip.inHand.map((part) => markup`<span>${part}</span>`)}</p>`}
${slip.notes.map((note) => markup`<p class="note">${note}</p>`)}
<h2>${slip.unsyncedTitle}</h2><table>${slip.unsynced.map(giftRow)}</table>
</main>`;
  return printPage({ title: `${slip.title}: ${slip.collector}`, style: STYLE, body });
}
