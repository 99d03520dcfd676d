// The page that the family signs. A table too long for it is given in full overleaf.

import { markup } from '../../../functions/domain/html';
import { formatMoney } from '../../../functions/domain/money';
import { formatDate, formatDateTime } from '../../../functions/domain/time';
import { dotted } from '../../utils/dotted';
import { fitBand, rowsThatFit } from './fit';
import { briefTableHtml, fullTableHtml } from './table';

const figureHtml = ([label, pesewas]) =>
  markup`<div><p class="label">${label}</p><p class="sum">${formatMoney(pesewas)}</p></div>`;

const signatureHtml = (signer) =>
  markup`<div><strong>${signer}</strong><small>Name, signature and date</small></div>`;

function describeEvents(events) {
  if (events.length > 1)
    return dotted(...events.map(({ name, date }) => `${name}, ${formatDate(date)}`));
  const [{ honoree, date, venue }] = events;
  return dotted(honoree && `In honour of ${honoree}`, formatDate(date), venue);
}

/** As much of some bands as fits: how many rows of each table are `shown`, and the tables `cut`. */
function layOut(title, lines, tables) {
  const bands = tables.map(fitBand).filter(({ length }) => length);
  const shown = rowsThatFit({ title, lines, bands });
  const cut = bands.flatMap((band, at) =>
    band.filter((table, place) => shown[at][place] < table.rows.length),
  );
  return { bands, shown, cut };
}

/**
 * `bands` are rows of tables, and the `extras` are a last band if there is room for it. `draft` is
 * the sentence that marks a draft, which has no place for signing.
 * @param {{ title: string, heading: string, events: Event[], madeAt: number, draft: ?string,
 *   figures: [label: string, pesewas: number][], remarks: string[], warnings: string[],
 *   signers: string[], bands: StatementTable[][], extras: StatementTable[] }} page
 * @returns {{ html: Markup, leftOut: StatementTable[] }} with the extras that had no room
 */
export function firstPage(page) {
  const { title, events, madeAt, draft, heading, figures, remarks, warnings, signers } = page;
  const about = describeEvents(events);
  const made = `Made with Nkae from the books as they stood on ${formatDateTime(madeAt)} GMT.`;
  const lines = [heading, about, ...remarks, ...warnings];
  const whole = layOut(title, lines, [...page.bands, page.extras]);
  const leftOut = whole.cut.length ? page.extras : [];
  const { bands, shown, cut } = leftOut.length ? layOut(title, lines, page.bands) : whole;
  const bandHtml = (band, at) =>
    markup`<div class="band">${band.map((table, place) => briefTableHtml(table, shown[at][place]))}</div>`;
  const signing = markup`<p>${made} We have examined this statement and accept it.</p>
  <div class="band signatures">${signers.map(signatureHtml)}</div>`;

  const html = markup`<article>
${draft && markup`<p class="draft">${draft}</p>`}
<header><p class="label">${heading}</p><h1>${title}</h1><p>${about}</p></header>
<div class="figures">${figures.map(figureHtml)}</div>
${remarks.map((remark) => markup`<p>${remark}</p>`)}
${warnings.map((warning) => markup`<p class="warning">${warning}</p>`)}
${bands.map(bandHtml)}
<footer class="whole">${draft ? markup`<p>${made}</p>` : signing}</footer>
</article>
${cut.map((table) => fullTableHtml({ ...table, title: `${table.title}: the full list` }))}`;
  return { html, leftOut };
}
