// Reads and writes Firestore. Only the server's word counts: offline, the SDK's own cache answers
// with part of a list, and its plain writes wait in memory until the app is closed.

import {
  collection,
  disableNetwork,
  doc,
  enableNetwork,
  getDocFromServer,
  getDocsFromServer,
  limit,
  onSnapshot,
  orderBy,
  query,
  runTransaction,
  serverTimestamp,
  where,
} from 'firebase/firestore';
import { fromSnapshot } from '../../functions/domain/documents';
import { reach, toRefusal } from './reach';

const LIST_TIMEOUT_MS = 90_000;
const NOTHING_TO_WRITE = new Error('nothing to write');

function toRow(snapshot) {
  const { searchTerms, ...row } = fromSnapshot(snapshot);
  return row;
}

const rowsOf = (snapshot) => (snapshot.docs ?? (snapshot.exists() ? [snapshot] : [])).map(toRow);

export function createDatabaseService(firebase) {
  function targetOf(spec) {
    const { db } = firebase();
    if (!spec.where) return doc(db, spec.path);
    return query(
      collection(db, spec.path),
      ...spec.where.map((clause) => where(...clause)),
      ...(spec.orderBy ? [orderBy(...spec.orderBy), limit(spec.limit)] : []),
    );
  }

  const transact = (work) => reach(runTransaction(firebase().db, work, { maxAttempts: 1 }));

  return {
    /** The rows of one of ./queries, once. */
    async fetch(spec) {
      const target = targetOf(spec);
      if (!spec.where) return rowsOf(await reach(getDocFromServer(target)));
      return rowsOf(await reach(getDocsFromServer(target), LIST_TIMEOUT_MS));
    },

    /** Calls `onRows` with each answer of the server, or with null while it is out of reach. */
    watch(spec, onRows, onError) {
      // An unchanged row stays the same object, so that it is neither drawn nor stored again.
      const known = new Map();
      const onNext = (snapshot) => {
        for (const change of snapshot.docChanges?.() ?? []) {
          if (change.type === 'removed') known.delete(change.doc.id);
          else known.set(change.doc.id, toRow(change.doc));
        }
        if (snapshot.metadata.fromCache) onRows(null);
        else onRows(snapshot.docs?.map(({ id }) => known.get(id)) ?? rowsOf(snapshot));
      };
      const options = { includeMetadataChanges: true };
      return onSnapshot(targetOf(spec), options, onNext, (error) => onError(toRefusal(error)));
    },

    update: (path, fields) =>
      transact(async (tx) => {
        tx.update(doc(firebase().db, path), fields);
      }),

    /**
     * Creates those of these contributions that the server lacks, and returns those that it had.
     * `fieldsOf(id)` is asked at the last moment before a write.
     */
    async createMissing(ids, fieldsOf) {
      const refs = ids.map((id) => doc(firebase().db, 'contributions', id));
      let found;
      await transact(async (tx) => {
        const snapshots = await Promise.all(refs.map((ref) => tx.get(ref)));
        found = snapshots.flatMap(rowsOf);
        // Committing reads alone would fail whenever the server numbered one in between.
        if (found.length === ids.length) throw NOTHING_TO_WRITE;
        for (const { ref } of snapshots.filter((snapshot) => !snapshot.exists())) {
          const { createdAt, ...fields } = fieldsOf(ref.id);
          tx.set(ref, { ...fields, createdAt: new Date(createdAt), receivedAt: serverTimestamp() });
        }
      }).catch((error) => {
        if (error !== NOTHING_TO_WRITE) throw error;
      });
      return found;
    },

    /** Cuts short the SDK's wait, of up to a minute, before it tries a lost link again. */
    async reconnect() {
      await disableNetwork(firebase().db);
      await enableNetwork(firebase().db);
    },
  };
}
