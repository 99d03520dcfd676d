// A receipt as one A4 page, for a PDF or for AirPrint.

import { create as createQr } from 'qrcode';
import { markup } from '../../functions/domain/html';
import { cleanText } from '../../functions/domain/text';
import { PALETTE } from '../constants/theme';
import { printPage } from './printPage';

/** The clear border that a scanner needs, in modules. */
const QUIET_ZONE = 4;

// Beyond these many characters the type is smaller, so that the longest receipt keeps to one page.
const LONG_GIFT = 24;
const CROWDED = 360;

const STYLE = markup`
main { max-width: 150mm; margin: 0 auto; border: 0.75pt solid ${PALETTE.gold}; font-size: 10.5pt;
  line-height: 1.3; text-align: center; }
header { padding: 7mm 9mm 5mm; border-bottom: 2.25pt double ${PALETTE.gold}; }
h1 { margin-bottom: 2mm; color: ${PALETTE.brand}; font-size: 17pt; line-height: 1.2; }
.mark { padding: 1mm; border: 3pt solid ${PALETTE.night}; background: ${PALETTE.night};
  color: ${PALETTE.onDark}; font-size: 22pt; font-weight: 900; letter-spacing: 0.08em; line-height: 1.1; }
.mark + .mark { margin-top: 1mm; }
section { margin: 5mm 9mm; }
.name { margin: 1mm 0 4mm; font-size: 15pt; font-weight: 700; line-height: 1.25; }
.panel { padding: 4mm; background: ${PALETTE.ground}; }
.gift { font-size: 26pt; font-weight: 700; }
.gift.long { font-size: 14pt; }
.void .gift { text-decoration: line-through; }
th, td { padding: 1.3mm 0; border-bottom: 0.5pt solid ${PALETTE.line}; }
th { width: 22%; color: ${PALETTE.muted}; font-weight: 400; }
footer { display: flex; align-items: center; justify-content: center; margin: 0 9mm 4mm;
  text-align: left; break-inside: avoid; }
svg { flex: none; width: 40mm; height: 40mm; margin-right: 3mm; }
.code { margin-bottom: 1mm; font: 700 20pt Menlo, monospace; letter-spacing: 0.08em; }
a { color: ${PALETTE.muted}; text-decoration: none; }
.crowded { max-width: none; font-size: 9pt; }
.crowded h1, .crowded .name, .crowded .gift.long { font-size: 12pt; }
.crowded th, .crowded td { padding: 0.7mm 0; }`;

function qrSvg(link) {
  const { size, data } = createQr(link, { errorCorrectionLevel: 'M' }).modules;
  const side = size + 2 * QUIET_ZONE;
  const squares = Array.from(data, (dark, at) =>
    dark ? `M${QUIET_ZONE + (at % size)} ${QUIET_ZONE + Math.floor(at / size)}h1v1h-1z` : '',
  );
  return markup`<svg viewBox="0 0 ${side} ${side}" shape-rendering="crispEdges" role="img"
    aria-label="QR code"><path d="${squares}"/></svg>`;
}

/** @param {Receipt} receipt @returns {string} */
export function receiptHtml(receipt) {
  const { labels, marks, number, code, link } = receipt;
  const gift = cleanText(receipt.gift);
  const wording = [
    receipt.eventName,
    receipt.contributor,
    gift,
    ...receipt.lines.map(({ value }) => value),
  ];
  const lines = receipt.lines.map(
    ({ label, value }) =>
      markup`<tr><th scope="row">${label}</th><td>${cleanText(value)}</td></tr>`,
  );
  const body = markup`
<main class="${receipt.isVoid && 'void'} ${wording.join('').length > CROWDED && 'crowded'}">
  ${marks.map((mark) => markup`<p class="mark">${mark}</p>`)}
  <header>
    <h1>${cleanText(receipt.eventName)}</h1>
    <p>${labels.number} <strong>${number}</strong></p>
    ${receipt.note && markup`<p>${receipt.note}</p>`}
  </header>
  <section>
    <p class="label">${labels.contributor}</p>
    <p class="name serif">${cleanText(receipt.contributor)}</p>
    <div class="panel">
      <p class="gift ${gift.length > LONG_GIFT && 'long'}">${gift}</p>
      <p>${receipt.giftInWords}</p>
    </div>
  </section>
  <section><table>${lines}</table></section>
  <footer>
    ${qrSvg(link)}
    <div>
      ${code && markup`<p class="label">${labels.code}</p><p class="code">${code}</p>`}
      <a href="${link}">${labels.scan}<br>${labels.type}<br><strong>${receipt.address}</strong></a>
    </div>
  </footer>
</main>`;
  return printPage({ title: `${labels.number} ${number}`, style: STYLE, body });
}
