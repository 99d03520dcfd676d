// Every refusal and every key that the code names has its sentence.

import { readFileSync, readdirSync } from 'node:fs';
import en from '../../src/i18n/locales/en.json';

const source = ['src', 'functions/domain', 'functions/src']
  .flatMap((folder) => readdirSync(folder, { recursive: true }).map((file) => `${folder}/${file}`))
  .filter((file) => file.endsWith('.js'))
  .map((file) => readFileSync(file, 'utf8'))
  .join('\n');

const named = (pattern) => [...source.matchAll(pattern)].map(([, name]) => name);

function isWorded(key) {
  const path = key.split('.');
  const group = path.slice(0, -1).reduce((within, part) => within?.[part], en);
  return Boolean(group?.[path.at(-1)] ?? group?.[`${path.at(-1)}_other`]);
}

test.each([
  ['keys', named(/\bt\(\s*'([\w.]+)'/g)],
  [
    'refusals',
    named(/(?:\bensure\([^;]*?,|new Refusal\(|\bcode:)\s*'([a-z]+(?:-[a-z]+)+)'/g).map(
      (code) => `${code in en.sms.errors ? 'sms.' : ''}errors.${code}`,
    ),
  ],
])('all %s are worded', (_, keys) => {
  expect(keys.length).toBeGreaterThan(60);
  expect(keys.filter((key) => !isWorded(key))).toEqual([]);
});
