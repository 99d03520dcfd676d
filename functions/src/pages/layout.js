// The frame of the public pages: no scripts, nothing fetched, a few kilobytes.

const { markup } = require('../../domain/html');

/** @typedef {{ status: number, html: string }} PageAnswer */

const PAGE_HEADERS = {
  'Content-Type': 'text/html; charset=utf-8',
  'Content-Security-Policy':
    "default-src 'none'; style-src 'unsafe-inline'; img-src data:; form-action 'self'; frame-ancestors 'none'",
  'Cache-Control': 'no-store',
  'Referrer-Policy': 'no-referrer',
  'X-Content-Type-Options': 'nosniff',
  'X-Robots-Tag': 'noindex',
};

const STYLE = markup`
*{box-sizing:border-box}
body{margin:0;background:#FAF6F0;color:#1C1412;font:16px/1.45 system-ui,Roboto,sans-serif;overflow-wrap:anywhere}
header{padding:24px 20px 44px;border-radius:0 0 28px 28px;background:#1A0D0F linear-gradient(135deg,#1A0D0F,#7A1420);color:#fff;text-align:center}
header p{margin:0;color:#E2C47E;font-weight:700;letter-spacing:3px}
h1{margin:4px 0 0;font-size:24px}
h2{margin:20px 0 4px;font-size:18px}
main{width:min(480px,100% - 32px);margin:-24px auto 16px;padding:4px 20px 20px;border-radius:18px;background:#fff;box-shadow:0 2px 8px #28120c1a}
label,dt{display:block;margin:16px 0 4px;color:#5C514D;font-size:12px;font-weight:700;letter-spacing:.7px;text-transform:uppercase}
dl,dd{margin:0}dd{font-size:18px;font-weight:600}ul{padding-left:20px}
input,button{width:100%;min-height:48px;padding:0 12px;border-radius:12px;font:inherit}
input{border:1px solid #8C8079;background:#FAF6F0}
button{margin-top:20px;border:0;background:#7A1420;color:#fff;font-weight:700}
a{display:inline-block;padding:12px 0;color:#7A1420}
footer{text-align:center}
.note{padding:12px;border-radius:12px}.note b{display:block;font-size:20px}
.good{background:#E4F2E8;color:#1D6137}.waiting{background:#FBF1D8;color:#6B4E0B}.bad{background:#FCE9E7;color:#A8231B}`;

const SIGNS = { good: '✓', waiting: '…', bad: '✕' };

/**
 * @param {'good' | 'waiting' | 'bad'} tone
 * @param {string} title
 * @param {string} text
 * @returns {Markup}
 */
const note = (tone, title, text) =>
  markup`<p class="note ${tone}" role="status"><b><span aria-hidden="true">${SIGNS[tone]} </span>${title}</b>${text}</p>`;

/**
 * @param {string} name
 * @param {string} label
 * @param {string | undefined} value
 * @param {Markup} attributes
 * @param {boolean} [required]
 * @returns {Markup}
 */
const input = (name, label, value, attributes, required = true) =>
  markup`<label for="${name}">${label}</label><input id="${name}" name="${name}" value="${value}" ${required && 'required'} ${attributes}>`;

/**
 * A field of a query or form as short text. One that is repeated or nested counts as absent.
 * @param {unknown} value
 * @returns {string} empty if it is absent
 */
const typed = (value) => (typeof value === 'string' ? value.slice(0, 64) : '');

/** @param {string} title @param {Markup} body @param {number} [status] @returns {PageAnswer} */
const page = (title, body, status = 200) => ({
  status,
  html: String(markup`<!doctype html>
<html lang="en-GH"><head><meta charset="utf-8"><meta name="viewport" content="width=device-width,initial-scale=1">
<title>${title} · Nkae</title><link rel="icon" href="data:,"><style>${STYLE}</style></head>
<body><header><p>NKAE</p><h1>${title}</h1></header><main>${body}</main>
<footer><a href="privacy">Privacy notice</a></footer></body></html>`),
});

module.exports = { PAGE_HEADERS, input, note, page, typed };
