// A crash report keeps what finds the fault, and nothing about a person.

import { Refusal } from '../../functions/domain/refusal';
import { scrubEvent } from '../../src/utils/scrub';

const FRAME = { filename: 'app:///index.android.bundle', lineno: 1, colno: 5120, in_app: true };
const BUILD = { event_id: 'e1', release: 'app.nkae@1.0.0+1', dist: '1', level: 'fatal' };

const eventFullOf = (text) => ({
  ...BUILD,
  message: text,
  transaction: text,
  server_name: text,
  fingerprint: [text],
  user: { id: text },
  tags: { text },
  extra: { text },
  request: { url: text },
  breadcrumbs: [{ message: text }],
  threads: { values: [{ name: text }] },
  added_by_a_later_sdk: text,
  contexts: {
    os: { name: 'Android', version: '11', kernel_version: text },
    device: { name: text, model: 'TECNO KG5' },
    state: { text },
  },
  exception: {
    values: [
      { type: text, value: text },
      {
        type: 'TypeError',
        value: text,
        mechanism: { type: 'onerror', handled: false, data: { text } },
        stacktrace: {
          frames: [
            { ...FRAME, function: text, vars: { text }, context_line: text },
            { ...FRAME, filename: text },
            { filename: FRAME.filename, lineno: text },
          ],
        },
      },
    ],
  },
});

test.each([
  'Kɔfi Mensah',
  'Ama',
  '+233241234567',
  '482913',
  'KMQZXW',
  'https://nkae.example/verify?id=1',
])('%s is gone from every part of a report', (text) => {
  const error = Object.assign(new Error(text), { code: text });
  expect(scrubEvent(eventFullOf(text), error)).toEqual({
    ...BUILD,
    contexts: { os: { name: 'Android', version: '11' }, device: { model: 'TECNO KG5' } },
    exception: {
      values: [
        { type: 'Error', value: 'Message withheld', stacktrace: { frames: [] } },
        {
          type: 'TypeError',
          value: 'Message withheld',
          mechanism: { type: 'onerror', handled: false },
          stacktrace: { frames: [FRAME] },
        },
      ],
    },
  });
});

const messagesFor = (thrown) =>
  scrubEvent(eventFullOf('Ama'), thrown).exception.values.map(({ value }) => value);

test.each(['event-closed', 'functions/internal', 'ERR_PRINT_INCOMPLETE'])(
  'the code %s stands in for the message',
  (code) => {
    expect(messagesFor(new Refusal(code))).toEqual(['Message withheld', code]);
  },
);

test.each([{ code: 'kmqzxw' }, 'ama', undefined, new Error('ama')])(
  'throwing %p tells nothing',
  (thrown) => {
    expect(messagesFor(thrown)).toEqual(['Message withheld', 'Message withheld']);
  },
);

test('an event with no exception is still a report', () => {
  expect(scrubEvent({ ...BUILD, message: 'Ama' })).toEqual({
    ...BUILD,
    contexts: { os: {}, device: {} },
    exception: { values: [] },
  });
});
