// Every refusal and every key that the code names has its sentence, and every sentence is used.

import { readFileSync, readdirSync } from 'node:fs';
import { ACTIONS } from '../../functions/domain/actions';
import { CODE_ERRORS } from '../../functions/domain/codeErrors';
import { ANNOUNCE_CHOICES } from '../../functions/domain/entry';
import { EVENT_TYPES } from '../../functions/domain/event';
import { THANKS_WORDINGS } from '../../functions/domain/messages';
import { ROLES } from '../../functions/domain/roles';
import { SMS_FAULTS } from '../../functions/domain/smsFaults';
import en from '../../src/i18n/locales/en.json';
import { COLUMN_FIELDS } from '../../src/lists';
import { ORDERS } from '../../src/utils/filters';

const sourceIn = (...folders) =>
  folders
    .flatMap((folder) =>
      readdirSync(folder, { recursive: true }).map((file) => `${folder}/${file}`),
    )
    .filter((file) => file.endsWith('.js'))
    .map((file) => readFileSync(file, 'utf8'))
    .join('\n')
    .replace(/^\s*(\/\/|\/?\*).*/gm, '');

const app = sourceIn('src') + readFileSync('App.js', 'utf8');
const source = app + sourceIn('functions/domain', 'functions/src');

const named = (pattern, text = source) => [
  ...new Set([...text.matchAll(pattern)].map(([, name]) => name)),
];

const keysIn = (group, path = []) =>
  Object.entries(group).flatMap(([name, value]) =>
    typeof value === 'string' ? [...path, name].join('.') : keysIn(value, [...path, name]),
  );

const KEYS = [...new Set(keysIn(en).map((key) => key.replace(/_(zero|one|other)$/, '')))];

/** A key, and each group above it. A group is handed to a component that adds the last part. */
const pathsTo = (key) => key.split('.').map((_, at, parts) => parts.slice(0, at + 1).join('.'));
const PATHS = [...new Set(KEYS.flatMap(pathsTo))];

const startsInWording = (key) => Object.hasOwn(en, key.split('.')[0]);

const QUOTED = named(/['"](\w+(?:\.[\w-]+)+)['"]/g, app).filter(startsInWording);

/** A template, once for each way in which its choices between two quoted words can go. */
function eachWayOf(template) {
  const [choice, ...words] = /\$\{[^}?]*\? '(\w*)' : '(\w*)'\}/.exec(template) ?? [];
  return choice ? words.flatMap((word) => eachWayOf(template.replace(choice, word))) : [template];
}

/** Templates that could make a key, such as `sms.status.*` or `*.title`. */
const TEMPLATES = named(/`((?:[\w.]|\$\{[^`}]*\})+)`/g, app)
  .flatMap(eachWayOf)
  .map((template) => template.replace(/\$\{[^}]*\}/g, '*'))
  .filter(
    (template) => /^\*\.\w/.test(template) || (template.includes('.') && startsInWording(template)),
  );

const patternOf = (template) =>
  new RegExp(`^${template.replace(/\./g, '\\.').replace(/\*/g, '(.+)')}$`);

test.each([
  ['keys', named(/\bt\(\s*'([\w.]+)'\s*[,)]/g)],
  [
    'refusals',
    named(/(?:\bensure\([^;]*?,|new Refusal\(|\bfaulty\(|\bcode:)\s*'([a-z]+(?:-[a-z]+)+)'/g)
      .filter((code) => !(code in SMS_FAULTS) && !(code in CODE_ERRORS))
      .map((code) => `errors.${code}`),
  ],
])('all %s are worded', (_, keys) => {
  expect(keys.length).toBeGreaterThan(60);
  expect(keys.filter((key) => !KEYS.includes(key))).toEqual([]);
});

test('a key that is chosen or handed on before it is used is worded', () => {
  expect(QUOTED.filter((key) => !PATHS.includes(key))).toEqual([]);
});

test('each template fits some key', () => {
  expect(TEMPLATES.length).toBeGreaterThan(40);
  const fits = (template) => PATHS.some((path) => patternOf(template).test(path));
  expect(TEMPLATES.filter(startsInWording).filter((template) => !fits(template))).toEqual([]);
});

test.each([
  ['roles', ROLES],
  ['team.roleHints', ROLES],
  ['eventTypes', EVENT_TYPES],
  ['announceChoices', ANNOUNCE_CHOICES],
  ['thanks.wordings', THANKS_WORDINGS],
  ['filters.orders', Object.keys(ORDERS)],
  ['lists.fields', COLUMN_FIELDS],
  ['lists.skipped', named(/\bskipped: '([\w-]+)'/g)],
  ['queue.types', Object.keys(ACTIONS).filter((name) => ACTIONS[name].effect)],
])('%s has a sentence for each value that its template can be given', (group, values) => {
  expect(values.length).toBeGreaterThan(1);
  expect(values.filter((value) => !KEYS.includes(`${group}.${value}`))).toEqual([]);
});

// This cannot follow a value to its template, so a key whose last part is a common word can escape it.
test('every key is quoted in the code, or fits a template with words that are in the code', () => {
  const words = new Set([...source.match(/\w+(?:-\w+)*/g), ...QUOTED]);
  const patterns = [
    ...TEMPLATES,
    ...named(/\bworded\(\s*'([\w.]+)'/g).map((group) => `${group}.*`),
  ].map(patternOf);
  // An inner group that is named in the code may be given any last part.
  patterns.push(/^(.+\..+)\.(\w+)$/);
  const isUsed = (key) =>
    words.has(key) || patterns.some((pattern) => pattern.exec(key)?.slice(1).every(isUsed));
  expect(KEYS.filter((key) => !isUsed(key))).toEqual([]);
});
