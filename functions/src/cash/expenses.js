// What the family spent.

const { parse } = require('../../domain/fields');
const { schemas } = require('../../domain/schemas');
const { inEvent } = require('../common/access');
const { saveRecord, voidRecord } = require('./records');

const recordExpense = (ctx, request) =>
  inEvent(ctx, request, 'keepAccounts', (tx) => {
    const values = parse(schemas.expense, request.data);
    return saveRecord(ctx, tx, request, 'expenses', values, { status: 'recorded' });
  });

const voidExpense = (ctx, request) =>
  inEvent(ctx, request, 'keepAccounts', (tx, event) =>
    voidRecord(ctx, tx, request, event, 'expenses', request.data.expenseId),
  );

module.exports = { recordExpense, voidExpense };
