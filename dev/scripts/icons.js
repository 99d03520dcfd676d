// `npm run icons`: cuts the icon font down to the icons that the app names.

const { readFileSync, readdirSync, writeFileSync } = require('node:fs');
const path = require('node:path');
const { ROOT } = require('../backend/local');

// The calendar draws these itself.
const CALENDAR = ['chevron-left', 'chevron-right'];

/** `{ name: code point }` for each quoted word in src/ that is the name of a Material Design icon. */
function iconsInUse() {
  const styles = readFileSync(require.resolve('@mdi/font/css/materialdesignicons.css'), 'utf8');
  const known = [...styles.matchAll(/\.mdi-([\w-]+)::before {\s+content: "\\(\w+)"/g)];
  const folder = path.join(ROOT, 'src');
  const code = readdirSync(folder, { recursive: true })
    .filter((file) => file.endsWith('.js'))
    .map((file) => readFileSync(path.join(folder, file), 'utf8'))
    .join('\n');
  const words = new Set([...CALENDAR, ...code.match(/(?<=['"])[a-z-]+(?=['"])/g)]);
  const used = known.filter(([, name]) => words.has(name));
  return Object.fromEntries(used.map(([, name, point]) => [name, parseInt(point, 16)]));
}

async function writeFont() {
  const icons = iconsInUse();
  const whole = readFileSync(require.resolve('@mdi/font/fonts/materialdesignicons-webfont.ttf'));
  const font = await require('subset-font')(whole, String.fromCodePoint(...Object.values(icons)));
  writeFileSync(path.join(ROOT, 'assets/icons.ttf'), font);
  writeFileSync(path.join(ROOT, 'assets/icons.json'), `${JSON.stringify(icons, null, 2)}\n`);
}

if (require.main === module) writeFont();

module.exports = { iconsInUse };
