// The A4 page that receipts and statements are set on. It loads nothing from the network.

import { markup } from '../../functions/domain/html';
import { PALETTE } from '../constants/theme';

const MARGIN = 40;

/** The page in points, as expo-print takes it. Without this it prints US Letter. */
export const A4 = {
  width: 595,
  height: 842,
  margins: { top: MARGIN, right: MARGIN, bottom: MARGIN, left: MARGIN },
  // Android would otherwise scale the page's text by the phone's font size.
  textZoom: 100,
};

const BASE = markup`
@page { size: A4; margin: ${MARGIN}pt; }
* { box-sizing: border-box; margin: 0; padding: 0; }
html { -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: 100%; }
body { color: ${PALETTE.ink}; background: ${PALETTE.card}; overflow-wrap: anywhere;
  font-family: -apple-system, Roboto, sans-serif; font-variant-numeric: tabular-nums; }
h1, h2, .serif { font-family: 'Noto Serif', 'Times New Roman', serif; }
.label { color: ${PALETTE.goldInk}; font-size: 8pt; font-weight: 700; letter-spacing: 0.06em;
  text-transform: uppercase; }
table { width: 100%; border-spacing: 0; table-layout: fixed; }
th, td { text-align: left; vertical-align: top; }
tr { break-inside: avoid; }`;

/**
 * A whole document. `style` and `body` come from the `markup` tag.
 * @param {{ title: string, style: Markup, body: Markup }} page @returns {string}
 */
export const printPage = ({ title, style, body }) =>
  String(markup`<!DOCTYPE html>
<html lang="en-GH">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${title}</title>
<style>${BASE}${style}</style>
</head>
<body>${body}</body>
</html>`);
