// Adding a recipient. A name that already has gifts keeps its spelling, so that they stay under one
// heading.

const { sameNameAs } = require('../../domain/recipients');
const { applyEffect } = require('../book/applyEffect');
const { countOf, matching } = require('../common/store');

async function spellingOf(ctx, event, name) {
  for (const givenTo of event.recipientsEver.filter(sameNameAs(name))) {
    const gifts = matching(ctx, 'contributions', {
      eventId: event.id,
      givenTo,
      status: 'recorded',
    });
    if (await countOf(gifts.limit(1))) return givenTo;
  }
  return name;
}

/** @type {Handler} */
async function addRecipient(ctx, request) {
  const name = await spellingOf(ctx, request.event, request.data.name);
  return applyEffect(ctx, { ...request, data: { ...request.data, name } });
}

module.exports = { addRecipient };
