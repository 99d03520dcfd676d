// Listens to Firestore, and writes new entries to it. Writes use the SDK's Lite client, where a
// request gets the server's answer or fails. The full one would hold them in memory while offline.

import * as live from 'firebase/firestore';
import * as lite from 'firebase/firestore/lite';
import { fromSnapshot, withTimestamps } from '../../functions/domain/documents';
import { reach, toRefusal } from './requests';

function targetOf(db, { path, where, orderBy, limit }) {
  if (!where) return live.doc(db, path);
  return live.query(
    live.collection(db, path),
    ...where.map((clause) => live.where(...clause)),
    ...(orderBy ? [live.orderBy(...orderBy), live.limit(limit)] : []),
  );
}

/** @param {() => FirebaseClients} firebase @returns {{ watch, createEntries, reconnect }} */
export function createDatabaseService(firebase) {
  return {
    /**
     * Follows one of ./queries, and returns the function that stops.
     * @param {LiveQuery} query
     * @param {(rows: ?object[]) => void} onRows is given null while the server is out of reach
     * @param {(error: Error) => void} onError is given what `toRefusal` makes of the error
     * @returns {() => void}
     */
    watch(query, onRows, onError) {
      // An unchanged row stays the same object, so that it is neither drawn nor stored again.
      const known = new Map();
      const onNext = (snapshot) => {
        for (const change of snapshot.docChanges?.() ?? []) {
          if (change.type === 'removed') known.delete(change.doc.id);
          else known.set(change.doc.id, fromSnapshot(change.doc));
        }
        // The SDK's own cache can be part of a list.
        if (snapshot.metadata.fromCache) onRows(null);
        else if (snapshot.docs) onRows(snapshot.docs.map(({ id }) => known.get(id)));
        else onRows(snapshot.exists() ? [fromSnapshot(snapshot)] : []);
      };
      const options = { includeMetadataChanges: true };
      return live.onSnapshot(targetOf(firebase().db, query), options, onNext, (error) =>
        onError(toRefusal(error)),
      );
    },

    /**
     * Creates all of these contributions or none. `not-allowed` can mean that one of them is there
     * already, from a request whose reply was lost.
     * @param {object[]} entries each with its `id` and the keys that a phone writes (docs/data.md)
     * @returns {Promise<void>}
     */
    createEntries(entries) {
      const { liteDb } = firebase();
      async function commit() {
        const batch = lite.writeBatch(liteDb);
        for (const { id, ...fields } of entries) {
          const document = { ...withTimestamps(fields), receivedAt: lite.serverTimestamp() };
          batch.set(lite.doc(liteDb, 'contributions', id), document);
        }
        await batch.commit();
      }
      return reach(commit());
    },

    /** Cuts short the SDK's wait, of up to a minute, before it tries a lost link again. */
    async reconnect() {
      await live.disableNetwork(firebase().db);
      await live.enableNetwork(firebase().db);
    },
  };
}
