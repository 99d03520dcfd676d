// What the stand-in gateway has sent. A file, since each emulated function is a process of its own.

const { appendFileSync, readFileSync, writeFileSync } = require('node:fs');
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

module.exports = { clearMessages, keepMessage, readMessages };
