// Production refuses a query that has no index; the emulator does not. This makes tests refuse it.

import { isDeepStrictEqual } from 'node:util';
import { fieldOverrides, indexes } from '../../firestore.indexes.json';

/**
 * `equal` lists fields matched exactly, and `contains` those matched by an item of their list.
 * `sorted` lists `[field, order]` for ranges and ordering.
 */
export function isServed({ collection, equal, contains = [], sorted }) {
  const own = ({ collectionGroup }) => collectionGroup === collection;
  const exempt = fieldOverrides.filter(own).map(({ fieldPath }) => fieldPath);
  const fields = [...equal, ...contains, ...sorted.map(([field]) => field)];
  // Firestore merges its automatic single-field indexes for any number of exact matches.
  if (fields.length === equal.length || fields.length === 1)
    return !fields.some((field) => exempt.includes(field.split('.')[0]));
  const matched = new Set([...equal, ...contains.map((field) => `${field}[]`)]);
  return indexes.filter(own).some((index) => {
    const start = index.fields
      .slice(0, matched.size)
      .map(({ fieldPath, arrayConfig }) => (arrayConfig ? `${fieldPath}[]` : fieldPath));
    const end = index.fields.slice(matched.size).map(({ fieldPath, order }) => [fieldPath, order]);
    return isDeepStrictEqual(new Set(start), matched) && String(end) === String(sorted);
  });
}

const filtersOf = (where) =>
  where?.compositeFilter?.filters.flatMap(filtersOf) ??
  (where ? [where.fieldFilter ?? where.unaryFilter] : []);

function shapeOf({ from, where, orderBy = [] }) {
  const shape = {
    collection: from[0].collectionId,
    equal: [],
    contains: [],
    // Every index ends with the document's name.
    sorted: orderBy
      .map(({ field, direction }) => [field.fieldPath, direction])
      .filter(([name]) => name !== '__name__'),
  };
  for (const { field, op } of filtersOf(where)) {
    if (['EQUAL', 'IN', 'IS_NULL'].includes(op)) shape.equal.push(field.fieldPath);
    else if (op.startsWith('ARRAY_CONTAINS')) shape.contains.push(field.fieldPath);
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
