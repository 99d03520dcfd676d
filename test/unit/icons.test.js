// The app ships only the icons that it names.

import icons from '../../assets/icons.json';
import { iconsInUse } from '../../dev/scripts/icons';

test('the icon font has every icon that the code names; if not, run `npm run icons`', () => {
  expect(Object.keys(icons)).toContain('arrow-left');
  expect(icons).toMatchObject(iconsInUse());
});
