// The page that the family signs. A table too long for it is given in full overleaf.

import { markup } from '../../../functions/domain/html';
import { formatMoney } from '../../../functions/domain/money';
import { formatDate, formatDateTime } from '../../../functions/domain/time';
import { dotted } from '../../utils/dotted';
import { rowsThatFit } from './fit';
import { briefTableHtml, fullTableHtml } from './table';

const figureHtml = ([label, pesewas]) =>
  markup`<div><p class="label">${label}</p><p class="sum">${formatMoney(pesewas)}</p></div>`;

const signatureHtml = (signer) =>
  markup`<div><strong>${signer}</strong><small>Name, signature and date</small></div>`;

/** `figures` are `[label, pesewas]`; `bands` are rows of tables; the other lists are of text. */
export function firstPage({ event, madeAt, heading, figures, remarks, warnings, bands, signers }) {
  const about = dotted(
    event.honoree && `In honour of ${event.honoree}`,
    formatDate(event.date),
    event.venue,
  );
  const made = `Made with Nkae from the entries as they stood on ${formatDateTime(madeAt)} GMT.`;
  const lines = [heading, about, ...remarks, ...warnings];
  const shown = rowsThatFit({ title: event.name, lines, bands });
  const bandHtml = (band, at) =>
    markup`<div class="band">${band.map((table, place) => briefTableHtml(table, shown[at][place]))}</div>`;
  const overleaf = bands.flatMap((band, at) =>
    band.filter((table, place) => shown[at][place] < table.rows.length),
  );

  return markup`<article>
<header><p class="label">${heading}</p><h1>${event.name}</h1><p>${about}</p></header>
<div class="figures">${figures.map(figureHtml)}</div>
${remarks.map((remark) => markup`<p>${remark}</p>`)}
${warnings.map((warning) => markup`<p class="warning">${warning}</p>`)}
${bands.map(bandHtml)}
<footer class="whole">
  <p>${made} We have examined this statement and accept it.</p>
  <div class="band signatures">${signers.map(signatureHtml)}</div>
</footer>
</article>
${overleaf.map((table) => fullTableHtml({ ...table, title: `${table.title}: the full list` }))}`;
}
