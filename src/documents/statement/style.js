// The statement's look. It reads as well from a black-and-white printer. fit.js follows its sizes.

import { markup } from '../../../functions/domain/html';
import { PALETTE } from '../../constants/theme';

/** @param {boolean} [isDraft] @returns {Markup} */
export const styleOf = (isDraft) => markup`
@page { @bottom-center { content: '${isDraft && 'DRAFT · '}Page ' counter(page) ' of ' counter(pages);
  color: ${PALETTE.muted}; font: 7.5pt Roboto, sans-serif; } }
body { font-size: 8.5pt; line-height: 1.25; }
small { display: block; color: ${PALETTE.muted}; font-size: 7.25pt; }
article + section { break-before: page; }
.whole { break-inside: avoid; }

header { padding-bottom: 3mm; border-bottom: 2.25pt double ${PALETTE.gold}; text-align: center; }
h1 { margin: 1mm 0; color: ${PALETTE.night}; font-size: 18pt; line-height: 1.2; }
h2 { padding-bottom: 0.5mm; color: ${PALETTE.brand}; font-size: 10.5pt; }

.figures { display: flex; margin: 3mm 0; padding: 2.5mm 0; background: ${PALETTE.ground}; }
.figures div { flex: 1; text-align: center; }
.figures div + div { border-left: 0.5pt solid ${PALETTE.gold}; }
.sum { font-size: 15pt; font-weight: 700; white-space: nowrap; }
.draft { margin-bottom: 3mm; padding: 1.5mm; border: 1.5pt solid ${PALETTE.night}; font-weight: 700;
  text-align: center; }
.warning { color: ${PALETTE.brand}; font-weight: 700; }

section { margin-bottom: 7mm; }
.band { display: flex; margin-top: 4mm; }
.band > * { flex: 1; min-width: 0; margin-bottom: 0; }
.band > * + * { margin-left: 6mm; }

th, tbody td { padding: 0.3mm 2mm 0.3mm 0; border-bottom: 0.5pt solid ${PALETTE.line}; }
th { border-color: ${PALETTE.ink}; color: ${PALETTE.muted}; font-size: 7.5pt; }
.line { white-space: nowrap; }
tr .figure { padding-right: 0; text-align: right; white-space: nowrap; }
tr .wraps { white-space: normal; }
.void .figure { color: ${PALETTE.muted}; text-decoration: line-through; }
.others { font-style: italic; white-space: nowrap; }
.total { font-weight: 700; break-before: avoid; }
.total td { border-color: ${PALETTE.gold}; background: ${PALETTE.ground}; }

footer { margin-top: 5mm; }
.signatures { margin-top: 13mm; }
.signatures div { padding-top: 1mm; border-top: 0.5pt solid ${PALETTE.ink}; }`;
