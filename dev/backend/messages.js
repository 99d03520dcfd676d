// What the stand-in gateway has sent, and the numbers for which it is down. Files, since each
// emulated function is a process of its own.

const { appendFileSync, existsSync, readFileSync, rmSync, writeFileSync } = require('node:fs');
const { toE164 } = require('../../functions/domain/phone');
const { localPath } = require('./local');

const file = () => localPath('messages.jsonl');

function keepMessage(message) {
  appendFileSync(file(), `${JSON.stringify(message)}\n`);
  console.log(`SMS from ${message.sender} to ${message.to}: ${message.text}`);
}

/** Newest first. */
const readMessages = () =>
  readFileSync(file(), 'utf8')
    .split('\n')
    .slice(0, -1)
    .map((line) => JSON.parse(line))
    .reverse();

const clearMessages = () => writeFileSync(file(), '');

const outageFile = (to) => localPath(`outage${to}`);

const isDownFor = (to) => existsSync(outageFile(to));

/** Only these numbers are affected, so other tests can run meanwhile. Gives a function that ends it. */
function startOutage(numbers) {
  const files = numbers.map((number) => outageFile(toE164(number)));
  files.forEach((each) => writeFileSync(each, ''));
  return () => files.forEach((each) => rmSync(each, { force: true }));
}

module.exports = { clearMessages, isDownFor, keepMessage, readMessages, startOutage };
