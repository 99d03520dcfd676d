// File names made from whatever an event is called.

import * as fc from 'fast-check';
import { safeFileName } from '../../src/utils/fileName';

test.each([
  ['Funeral of Kɔfi Ɛdem', 'Funeral-of-Kofi-Edem.csv'],
  ['Ama’s "40 days": 7/1/2027?', 'Amas-40-days-7-1-2027.csv'],
  ['Receipt AMA-2027-00001', 'Receipt-AMA-2027-00001.csv'],
  ['../../.hidden\\file.exe', 'hidden-file-exe.csv'],
  ['🙏 李明', 'Nkae.csv'],
  ['', 'Nkae.csv'],
  ['Con.', 'Nkae-Con.csv'],
])('%j is saved as %s', (title, name) => {
  expect(safeFileName(title, 'csv')).toBe(name);
});

test('any title gives a plain name short enough for any file system', () => {
  const titles = fc.oneof(fc.string({ unit: 'binary' }), fc.string({ minLength: 400 }));
  fc.assert(
    fc.property(titles, (title) => {
      expect(safeFileName(title, 'pdf')).toMatch(/^[a-z\d][a-z\d-]{0,200}\.pdf$/i);
    }),
    { seed: 2027 },
  );
});
