// A table's rows as text by field, with those that are no gift, or may be none, marked.

const { SIGN, isAmount } = require('./amounts');
const { currencyNamed, readHeading } = require('./headings');
const { headingCount } = require('./table');
const { ownNumberIn } = require('./typed');
const {
  isBlank,
  labelOf,
  mayBeTotal,
  methodOf,
  saysUnpaid,
  soundsLikeTitle,
  standingOf,
} = require('./words');

const AMOUNTS = ['amountPesewas', 'foreignAmount'];
const JOINED_BY = { contributorName: ' ', from: ', ', givenTo: ', ', item: ', ', note: '; ' };
const UNIT = new RegExp(`^(?:[([].*[)\\]]|${SIGN}|[dmy/.-]+|text|units?)$`, 'i');

const isNothing = (cell) => isBlank(cell) || /^0(?:[.,]0+)?$/.test(cell);
const faulty = (code, field, params) => ({ fault: { code, params, field } });

/** A heading such as "MoMo" or "USD" says something of each amount under it. */
const describe = (heading, field) => ({
  heading,
  field,
  isMoney: AMOUNTS.includes(field),
  isBalance: !field && /\bbal(?:ance)?\b/i.test(heading),
  method: methodOf(heading.replace(/\(.*|amount/gi, '')),
  currency: currencyNamed(heading),
  unpaid: saysUnpaid(heading),
});

function typedOf(filled) {
  const typed = {};
  for (const { cell, column } of filled) {
    const { field, isMoney, method, currency } = column;
    if (!field) continue;
    if (!typed[field]) typed[field] = cell;
    else if (JOINED_BY[field]) typed[field] += JOINED_BY[field] + cell;
    if (isMoney && method) typed.method ??= method;
    if (isMoney && currency) typed.foreignCurrency ??= currency;
  }
  return typed;
}

/** A total, a balance or money out. Its label need not be in the column of names. */
function asNoGift(typed, filled) {
  const cells = filled.map(({ cell }) => cell);
  const name = typed.contributorName ?? '';
  const [label = ''] = [name, ...cells].filter((cell) => /\p{L}/u.test(cell) && !isAmount(cell));
  const isOut = ({ cell, column }) => !column.field && labelOf(cell) === 'money-out';
  const skipped = labelOf(label) ?? (filled.some(isOut) ? 'money-out' : null);
  if (skipped !== 'total') return skipped && { skipped };
  const amounts = filled.filter(({ column }) => column.field === 'amountPesewas');
  const inLabel = /[:=] ?(.*\d.*)$/.exec(label)?.[1];
  const elsewhere = typed.foreignAmount ? '' : (cells.findLast(isAmount) ?? inLabel ?? '');
  return { skipped, typed: { ...typed, amountPesewas: amounts[0]?.cell ?? elsewhere } };
}

/** A title, a section's name, a row of units or the headings again. */
function isHeading(typed, cells) {
  if (cells.some(isAmount)) return false;
  const said = cells.filter((cell) => !isBlank(cell));
  if (headingCount(cells) > 1 || said.every((cell) => UNIT.test(cell))) return true;
  if (said.length > 1 || typed.amountPesewas || typed.item) return false;
  const name = typed.contributorName;
  return (
    !name || name.endsWith(':') || soundsLikeTitle(name) || saysUnpaid(name) || !!methodOf(name)
  );
}

/** Whether a comma with no quotes round it has cut an amount such as 1,500 in two. */
function isCutAtComma(cells, columns) {
  const at = columns.findIndex(({ field }) => field === 'amountPesewas');
  const [cell = '', next = ''] = [cells[at], cells[at + 1]];
  const isUnheaded = at > 0 && !columns[at].heading && columns[at - 1].field === 'contributorName';
  if (isUnheaded && /\D\d{1,3},\d{2,3}\b/.test(`${cells[at - 1]},${cell}`)) return true;
  if (!/^\D*\d{1,3}$/.test(cell) || !/^\d{2,3}(?:\.\d\d?)?$/.test(next)) return false;
  const overflows = columns[at].heading && !columns[cells.length - 1].heading;
  return overflows || next.startsWith('000') || columns[at + 1].field in JOINED_BY;
}

function doubtOf(typed, filled, standing) {
  const amounts = filled.filter(({ column }) => column.isMoney);
  if (amounts.length > 1) {
    const blank = { ...typed, amountPesewas: '', foreignAmount: '', foreignCurrency: '' };
    return { ...faulty('amount-several', 'amountPesewas'), typed: blank };
  }
  const names = filled.filter(({ column }) => column.field === 'contributorName');
  const [first, second] = names.map(({ column }) => column.heading);
  if (first && first === second) return faulty('row-two-givers', 'contributorName');
  if (standing === 'paid') return { ticked: true };
  const isUnpaid = ({ cell, column }) => (column.isMoney && column.unpaid) || saysUnpaid(cell);
  if (standing === 'unpaid' || filled.some(isUnpaid)) return faulty('row-not-paid');
  if (typed.status) return faulty('status-unknown', 'status', { text: typed.status });
  return mayBeTotal(typed.contributorName ?? '') && faulty('row-may-be-total', 'contributorName');
}

function draftOf({ line, cells }, columns, delimiter) {
  const written = cells
    .map((cell, at) => ({ cell, column: columns[at] }))
    .filter(({ cell, column }) => cell && !column.isBalance);
  // A row that Nkae wrote means just what it says, even if its giver is called "Total".
  const isOwn = written.some(({ cell, column }) => column.field === 'receipt' && ownNumberIn(cell));
  const isFilled = ({ cell, column: { field, isMoney } }) =>
    isMoney ? !isNothing(cell) : isOwn || field === 'announce' || !isBlank(cell);
  const filled = written.filter(isFilled);
  const isNumbering = ({ cell, column }) =>
    [null, 'leaf', 'receipt'].includes(column.field) && /^\d+[.)]?$/.test(cell);
  if (filled.length < 2 && filled.every(isNumbering)) return null;

  const typed = typedOf(filled);
  const draft = { line, text: written.map(({ cell }) => cell).join(' · '), typed };
  const standing = typed.status ? standingOf(typed.status) : null;
  if (standing === 'void') return { ...draft, skipped: 'not-counted' };
  if (isOwn && standing === 'paid') return draft;
  const noGift = asNoGift(typed, filled);
  if (noGift && /\d/.test(draft.text)) return { ...draft, ...noGift };
  if (noGift || isHeading(typed, cells)) return { ...draft, skipped: 'heading' };
  if (delimiter === ',' && isCutAtComma(cells, columns)) {
    return {
      ...draft,
      typed: { ...typed, amountPesewas: '' },
      ...faulty('amount-cut', 'amountPesewas'),
    };
  }
  return { ...draft, ...doubtOf(typed, filled, standing) };
}

/** Above the headings, only a name with an amount is worth asking about. */
function asTitle(draft) {
  const { skipped, typed } = draft;
  if (skipped) return draft;
  const mayBeGift = typed.contributorName && isAmount(typed.amountPesewas ?? '');
  return { ...draft, ...(mayBeGift ? faulty('row-above-headings') : { skipped: 'heading' }) };
}

/** A second row of headings may have the columns in another order. */
function columnsUnder(cells, columns) {
  return columns.map((column, at) => {
    const heading = cells[at] ?? '';
    if (heading === column.heading) return column;
    const same = columns.find((each) => each.heading === heading);
    return same ?? describe(heading, readHeading(heading)?.field ?? null);
  });
}

/**
 * @param {Table} table
 * @param {(?string)[]} fields one for each column
 * @returns {RowDraft[]}
 */
function tableDrafts({ titles, headings, rows, delimiter }, fields) {
  let columns = headings.map((heading, at) => describe(heading, fields[at] ?? null));
  const above = titles.map((row) => draftOf(row, columns, delimiter));
  const below = rows.map((row) => {
    const draft = draftOf(row, columns, delimiter);
    if (draft?.skipped === 'heading' && headingCount(row.cells) > 1) {
      columns = columnsUnder(row.cells, columns);
    }
    return draft;
  });
  return [...above.filter(Boolean).map(asTitle), ...below.filter(Boolean)];
}

module.exports = { tableDrafts };
