// functions/ as a deploy meets it: alone, with only what its own lockfile installs.

import { execFileSync, spawnSync } from 'node:child_process';
import { cpSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { CALLABLE_NAMES } from '../../functions/src/dispatch';
import { PAGES, TRIGGERS } from '../../functions/src/handlers';
import { SCHEDULES } from '../../functions/src/schedules';
import { PLAIN_SETTINGS, SECRET_SETTINGS } from '../../functions/src/settings';

const folder = mkdtempSync(path.join(tmpdir(), 'nkae-functions-'));

const run = (script, env = {}) =>
  spawnSync(process.execPath, ['-e', script], {
    cwd: folder,
    encoding: 'utf8',
    env: { GCLOUD_PROJECT: 'demo-nkae', METADATA_SERVER_DETECTION: 'none', ...env },
  });

const GET_PRIVACY = `
  const response = { on() {}, status: () => response, set: () => response, send: console.log };
  require('.').privacy({ method: 'GET', query: {}, headers: {}, get() {}, header() {} }, response);`;

beforeAll(() => {
  cpSync('functions', folder, {
    recursive: true,
    filter: (file) => !file.includes('node_modules'),
  });
  execFileSync(
    'npm',
    ['ci', '--omit=dev', '--prefer-offline', '--ignore-scripts', '--prefix', folder],
    { cwd: folder, stdio: 'pipe' },
  );
}, 300_000);

afterAll(() => rmSync(folder, { recursive: true }));

test('it loads with no settings, and declares at most 12 functions, each with its region, secrets and retries', () => {
  const { stdout } = run(
    `console.log(JSON.stringify(Object.entries(require('.')).map(([name, each]) => ({ name, ...each.__endpoint }))))`,
  );
  const endpoints = JSON.parse(stdout);
  const names = endpoints.map(({ name }) => name);
  expect(names.length).toBeLessThanOrEqual(12);
  expect(names).toEqual(expect.arrayContaining(['requestCode', 'verifyCode', 'act', 'verify']));
  expect(names).toEqual([
    ...CALLABLE_NAMES,
    ...Object.keys({ ...TRIGGERS, ...SCHEDULES, ...PAGES }),
  ]);
  for (const { name, region, secretEnvironmentVariables, eventTrigger } of endpoints) {
    expect([region, secretEnvironmentVariables.map(({ key }) => key)]).toEqual([
      ['europe-west1'],
      SECRET_SETTINGS,
    ]);
    expect(eventTrigger?.retry ?? false).toBe(name in TRIGGERS);
  }
});

test('it names every setting that is missing or wrong', () => {
  const { stderr } = run(GET_PRIVACY, { CAP_SMS_PER_OWNER: 'lots', PROXY_HOPS: '-1' });
  for (const name of [...PLAIN_SETTINGS, ...SECRET_SETTINGS])
    expect(stderr).toContain(`${name} is missing`);
  expect(stderr).toContain('CAP_SMS_PER_OWNER must be a whole number');
  expect(stderr).toContain('PROXY_HOPS must be a whole number');
  expect(run(GET_PRIVACY, { SMS_GATEWAY: 'pigeon', UID_SECRET: 'short' }).stderr).toMatch(
    /SMS_GATEWAY must be one of.*UID_SECRET must have/,
  );
});

test('with its settings it serves a page', () => {
  const env = {
    ...Object.fromEntries(SECRET_SETTINGS.map((name) => [name, crypto.randomUUID()])),
    PUBLIC_URL: 'https://nkae.example/',
    SMS_GATEWAY: 'hubtel',
    SMS_DEFAULT_SENDER: 'Nkae',
    OPERATOR_CONTACT: 'help@nkae.example',
  };
  expect(run(GET_PRIVACY, env).stdout).toContain('help@nkae.example');
});
