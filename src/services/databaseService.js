// Reads and writes Firestore. Only listeners use the full SDK: offline, it answers with part of a
// list and holds writes in memory until the app is closed. The rest goes through its Lite client,
// where a request gets the server's answer or fails, and a long list takes less work.

import * as live from 'firebase/firestore';
import * as lite from 'firebase/firestore/lite';
import { fromSnapshot } from '../../functions/domain/documents';
import { Refusal } from '../../functions/domain/refusal';
import { reach, toRefusal } from './reach';

const LIST_TIMEOUT_MS = 90_000;
// A transaction met a document that changed under it.
const RACED = ['failed-precondition', 'already-exists', 'aborted', 'not-found'];
const NOTHING_TO_WRITE = new Error('nothing to write');

function toRow(snapshot) {
  const { searchTerms, smsIds, ...row } = fromSnapshot(snapshot);
  return row;
}

const rowsOf = (snapshot) => (snapshot.docs ?? (snapshot.exists() ? [snapshot] : [])).map(toRow);

function targetOf(sdk, db, { path, where, orderBy, limit }) {
  if (!where) return sdk.doc(db, path);
  return sdk.query(
    sdk.collection(db, path),
    ...where.map((clause) => sdk.where(...clause)),
    ...(orderBy ? [sdk.orderBy(...orderBy), sdk.limit(limit)] : []),
  );
}

export function createDatabaseService(firebase) {
  const transact = (work) =>
    reach(
      lite.runTransaction(firebase().liteDb, work, { maxAttempts: 1 }).catch((error) => {
        throw RACED.includes(error.code) ? new Refusal('busy') : error;
      }),
    );

  return {
    /** The rows of one of ./queries, once. */
    async fetch(spec) {
      const target = targetOf(lite, firebase().liteDb, spec);
      if (!spec.where) return rowsOf(await reach(lite.getDoc(target)));
      return rowsOf(await reach(lite.getDocs(target), LIST_TIMEOUT_MS));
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
      return live.onSnapshot(targetOf(live, firebase().db, spec), options, onNext, (error) =>
        onError(toRefusal(error)),
      );
    },

    update: (path, fields) =>
      transact(async (tx) => {
        tx.update(lite.doc(firebase().liteDb, path), fields);
      }),

    /**
     * Creates those of these contributions that the server lacks, and returns those that it had.
     * `fieldsOf(id)` is asked at the last moment before a write.
     */
    async createMissing(ids, fieldsOf) {
      const refs = ids.map((id) => lite.doc(firebase().liteDb, 'contributions', id));
      let found;
      await transact(async (tx) => {
        const snapshots = await Promise.all(refs.map((ref) => tx.get(ref)));
        found = snapshots.flatMap(rowsOf);
        // Committing reads alone would fail whenever the server numbered one in between.
        if (found.length === ids.length) throw NOTHING_TO_WRITE;
        for (const { ref } of snapshots.filter((snapshot) => !snapshot.exists())) {
          const { createdAt, ...fields } = fieldsOf(ref.id);
          tx.set(ref, {
            ...fields,
            createdAt: new Date(createdAt),
            receivedAt: lite.serverTimestamp(),
          });
        }
      }).catch((error) => {
        if (error !== NOTHING_TO_WRITE) throw error;
      });
      return found;
    },

    /** Cuts short the SDK's wait, of up to a minute, before it tries a lost link again. */
    async reconnect() {
      await live.disableNetwork(firebase().db);
      await live.enableNetwork(firebase().db);
    },
  };
}
