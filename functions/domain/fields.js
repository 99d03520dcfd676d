// Yup fields that read typed text into clean values, and fail with a Refusal as their message.

const { mixed } = require('yup');
const { checkAmount, toPesewas } = require('./money');
const { searchKey } = require('./names');
const { Refusal, ensure } = require('./refusal');
const { cleanText } = require('./text');
const { toDay } = require('./time');

/**
 * Makes a clean value of what was typed or sent, or throws a Refusal.
 * @template T
 * @typedef {(value: any) => T} ValueReader
 */

/** @typedef {Object<string, import('yup').Schema>} YupFields */

/**
 * A field whose value is whatever `read` makes of the input.
 * @param {ValueReader<any>} read
 * @returns {import('yup').Schema}
 */
function field(read) {
  const attempt = (value) => {
    try {
      return read(value);
    } catch (error) {
      if (error instanceof Refusal) return error;
      throw error;
    }
  };
  return mixed()
    .nullable()
    .transform(attempt)
    .default(() => attempt(null))
    .test((value, { createError }) => {
      if (!(value instanceof Refusal)) return true;
      return createError({ message: () => ({ code: value.code, params: value.params }) });
    });
}

const isBlank = (value) => value == null || (typeof value === 'string' && !cleanText(value));

/**
 * Like `field`, with null for a blank.
 * @param {ValueReader<any>} read
 * @returns {import('yup').Schema}
 */
const optional = (read) => field((value) => (isBlank(value) ? null : read(value)));

/** A field that ignores its input. @param {*} value @returns {import('yup').Schema} */
const always = (value) => field(() => value);

/** @param {number} most characters @param {number} [least] @returns {ValueReader<string>} */
const readText =
  (most, least = 1) =>
  (value) => {
    const text = cleanText(value);
    ensure(text, 'text-empty');
    ensure(text.length >= least, 'text-too-short', { least });
    ensure(text.length <= most, 'text-too-long', { most, length: text.length });
    return text;
  };

/** @param {number} most characters @param {number} [least] @returns {ValueReader<string>} */
const readName = (most, least) => (value) => {
  ensure(!isBlank(value), 'name-empty');
  const name = readText(most, least)(value);
  ensure(searchKey(name), 'name-no-letters');
  return name;
};

/** @template T @param {T[]} choices @returns {ValueReader<T>} */
const readChoice = (choices) => (value) => {
  ensure(choices.includes(value), 'choice-missing');
  return value;
};

/**
 * A form holds typed cedis; a stored or sent value is already a number of pesewas.
 * @param {number} most pesewas
 * @returns {ValueReader<number>}
 */
const readPesewas = (most) => (value) =>
  typeof value === 'number' ? checkAmount(value, most) : toPesewas(value, { most });

/** A day such as `2027-01-07`. @type {ValueReader<string>} */
function readDay(value) {
  const ms =
    typeof value === 'string' && /^20\d\d-\d\d-\d\d$/.test(value) ? Date.parse(value) : NaN;
  ensure(!Number.isNaN(ms) && toDay(ms) === value, 'date-invalid');
  return value;
}

/** A document's id, safe to put in a path. @type {ValueReader<string>} */
function readId(value) {
  ensure(typeof value === 'string' && /^[A-Za-z0-9][\w-]{0,127}$/.test(value), 'id-invalid');
  return value;
}

const UUID = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;

/** @type {ValueReader<string>} */
function readUuid(value) {
  ensure(typeof value === 'string' && UUID.test(value), 'id-invalid');
  return value;
}

/** A whole number from 0 up. Text is refused. @type {ValueReader<number>} */
function readWhole(value) {
  ensure(Number.isSafeInteger(value) && value >= 0, 'malformed');
  return value;
}

/** @template T @param {ValueReader<T>} readEach @param {number} most @returns {ValueReader<T[]>} */
const readList = (readEach, most) => (value) => {
  ensure(Array.isArray(value) && value.length <= most, 'malformed');
  return value.map((each) => readEach(each));
};

/** JSON with each object's keys in order, since Firestore does not keep theirs. */
const canonical = (value) =>
  JSON.stringify(value ?? null, (_, each) =>
    each && typeof each === 'object' && !Array.isArray(each) ? Object.entries(each).sort() : each,
  );

/**
 * Refuses a second sending of a record with other values, so a lost reply never hides which stand.
 * @param {object} saved
 * @param {object} values only these keys are compared
 */
function ensureSameValues(saved, values) {
  const same = ([key, value]) => canonical(saved[key]) === canonical(value);
  ensure(Object.entries(values).every(same), 'already-saved');
}

/**
 * The schema's clean values, with no other keys. Throws the first Refusal.
 * @param {import('yup').ObjectSchema} schema
 * @param {?object} input
 * @returns {object}
 */
function parse(schema, input) {
  const keys = Object.keys(schema.fields);
  const known = Object.fromEntries(keys.map((key) => [key, input?.[key]]));
  const values = schema.cast(known, { assert: false });
  const refused = keys.find((key) => values[key] instanceof Refusal);
  if (refused) throw values[refused];
  return values;
}

module.exports = {
  UUID,
  always,
  ensureSameValues,
  field,
  optional,
  parse,
  readChoice,
  readDay,
  readId,
  readList,
  readName,
  readPesewas,
  readText,
  readUuid,
  readWhole,
};
