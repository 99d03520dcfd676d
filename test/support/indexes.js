// Production refuses a query that has no index; the emulator does not. This makes tests refuse it.

import { isDeepStrictEqual } from 'node:util';
import { fieldOverrides, indexes } from '../../firestore.indexes.json';

/** `equal` lists fields matched exactly; `sorted` lists `[field, order]` for ranges and ordering. */
export function isServed({ collection, equal, sorted }) {
  const own = ({ collectionGroup }) => collectionGroup === collection;
  const exempt = fieldOverrides.filter(own).map(({ fieldPath }) => fieldPath);
  const fields = [...equal, ...sorted.map(([field]) => field)];
  // Firestore merges its automatic single-field indexes for any number of exact matches.
  if (!sorted.length || fields.length === 1)
    return !fields.some((field) => exempt.includes(field.split('.')[0]));
  return indexes.filter(own).some((index) => {
    const start = index.fields.slice(0, equal.length).map(({ fieldPath }) => fieldPath);
    const end = index.fields.slice(equal.length).map(({ fieldPath, order }) => [fieldPath, order]);
    return isDeepStrictEqual(new Set(start), new Set(equal)) && String(end) === String(sorted);
  });
}

const filtersOf = (where) =>
  where?.compositeFilter?.filters.flatMap(filtersOf) ??
  (where ? [where.fieldFilter ?? where.unaryFilter] : []);

function shapeOf({ from, where, orderBy = [] }) {
  const shape = {
    collection: from[0].collectionId,
    equal: [],
    // Every index ends with the document's name.
    sorted: orderBy
      .map(({ field, direction }) => [field.fieldPath, direction])
      .filter(([name]) => name !== '__name__'),
  };
  for (const { field, op } of filtersOf(where)) {
    if (['EQUAL', 'IN', 'ARRAY_CONTAINS', 'IS_NULL'].includes(op))
      shape.equal.push(field.fieldPath);
    else if (!shape.sorted.some(([name]) => name === field.fieldPath))
      shape.sorted.push([field.fieldPath, 'ASCENDING']);
  }
  return shape;
}

/** Makes the server's client check each query on its way to the emulator. */
export function demandIndexes(db) {
  const send = db.requestStream.bind(db);
  db.requestStream = async (method, bidirectional, request, ...rest) => {
    const query = (request.structuredAggregationQuery ?? request).structuredQuery;
    if (query && !isServed(shapeOf(query)))
      throw new Error(`No index serves ${JSON.stringify(shapeOf(query))}`);
    return send(method, bidirectional, request, ...rest);
  };
}
