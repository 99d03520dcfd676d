// Reads lists of gifts: files, pasted lists and mobile-money alerts. It is CommonJS, as the domain
// is, so that Node runs it with no build step.

const { COLUMN_FIELDS } = require('./headings');
const { openFile, openText } = require('./open');
const { readRows } = require('./rows');
const { totalsOf } = require('./totals');
const { readTyped } = require('./typed');

module.exports = { COLUMN_FIELDS, openFile, openText, readRows, readTyped, totalsOf };
