// The receipt's A4 page.

import jsQR from 'jsqr';
import { receiptHtml } from '../../src/documents/receiptHtml';
import { MORNING, aReceipt, anEvent, inKind, voided } from '../support/books';

/** Paints the page's SVG squares and reads them with a QR library. */
function scan(html) {
  const scale = 4;
  const side = Number(/viewBox="0 0 (\d+)/.exec(html)[1]) * scale;
  const dark = new Set(html.match(/M\d+ \d+/g));
  const pixels = Uint8ClampedArray.from({ length: side * side * 4 }, (_, at) => {
    const [x, y] = [(at >> 2) % side, (at >> 2) / side].map((dots) => Math.floor(dots / scale));
    return dark.has(`M${x} ${y}`) ? 0 : 255;
  });
  return jsQR(pixels, side, side).data;
}

const tagsOf = (html) => html.match(/<\/?\w+/g);

test('the page says all that the receipt does, with ɛ and ɔ as typed', () => {
  const receipt = aReceipt({ contributorName: 'Kɔfi Ɛdem', from: 'Mampɔn', givenTo: 'Widow' });
  const html = receiptHtml(receipt);
  const heads = [
    'Funeral of Ama Ɔwusuaa',
    'AMA-2027-00001',
    'Kɔfi Ɛdem',
    'GHS 50.00',
    'Fifty Ghana Cedis Only',
    '7K2M9Q',
  ];
  for (const text of [...heads, ...receipt.lines.flatMap(Object.values)])
    expect(html).toContain(`>${text}<`);
  expect(html).toContain('<meta charset="utf-8">');
});

test.each([
  [[], aReceipt()],
  [['PROVISIONAL'], aReceipt({ receiptSeq: null })],
  [['VOID', 'REPRINT'], aReceipt(voided('Wrong amount'), { reprint: true })],
])('a receipt marked %j shows just that, and its QR reads as its link', (marks, receipt) => {
  const html = receiptHtml(receipt);
  expect(html.match(/(?<=class="mark">)\w+/g) ?? []).toEqual(marks);
  expect(scan(html)).toBe(receipt.link);
});

test('a provisional receipt has no verification code', () => {
  expect(receiptHtml(aReceipt({ receiptSeq: null }))).not.toMatch(/Verification code|null/);
});

test('a receipt says where to type its number, and a provisional one reassures its holder', () => {
  const [numbered, provisional, cancelled] = [
    {},
    { receiptSeq: null },
    { receiptSeq: null, ...voided('Entered twice') },
  ].map((entry) => receiptHtml(aReceipt(entry)));
  expect(numbered).toMatch(/type its number and code at.*>nkae.example\/verify</);
  expect(provisional).toMatch(/type its number at.*>nkae.example\/verify</);
  expect(provisional).toContain('Your contribution is recorded, and this is your receipt.');
  expect(numbered + cancelled).not.toContain('Your contribution is recorded');
});

test('a gift typed up later shows both dates and its leaf, and no time of giving', () => {
  const dates = { givenOn: '2027-01-02', givenAt: Date.UTC(2027, 0, 2), enteredAt: MORNING };
  const { lines } = aReceipt({ ...dates, paperNo: '12' });
  expect(lines.slice(2, -1).map(Object.values)).toEqual([
    ['Given on', '2 Jan 2027'],
    ['Entered', '7 Jan 2027, 09:00'],
    ['Leaf', '12'],
  ]);
});

test('typed text adds nothing to the page but text', () => {
  const pageOf = (text) =>
    receiptHtml(
      aReceipt(
        { ...inKind(text), ...voided(text), contributorName: text, note: text },
        { event: anEvent({ name: text }) },
      ),
    );
  const html = pageOf('</title><b>"Ama"</b>\u202e\x00');
  expect(tagsOf(html)).toEqual(tagsOf(pageOf('Ama')));
  expect(html).toContain('&lt;b&gt;&quot;Ama&quot;&lt;/b&gt;');
  expect(html).not.toMatch(/[\u202e\x00]/);
});

test('the page loads nothing', () => {
  expect(receiptHtml(aReceipt())).not.toMatch(/src=|url\(|@import|<link|<script/);
});

test.each(['conflict', 'proposed'])(
  'the receipt of an entry that is %s promises no number',
  (status) => {
    const html = receiptHtml(aReceipt({ receiptSeq: null, status }));
    expect([/organiser/.test(html), /is recorded|will follow/.test(html)]).toEqual([true, false]);
  },
);
