// Everything that the app listens to in Firestore. A book's records come through the server.

/**
 * @typedef {object} LiveQuery
 * @property {string} path a collection's, or with no `where` a single document's
 * @property {[field: string, operator: string, value: any][]} [where]
 * @property {[field: string, direction: 'asc' | 'desc']} [orderBy]
 * @property {number} [limit] needed with `orderBy`, and ignored without it
 */

const INBOX_LENGTH = 200;

const noticesTo = (uid, ...more) => ({
  path: 'notifications',
  where: [['userId', '==', uid], ...more],
});

/**
 * `news` takes the `eventId`, and the others the `uid`.
 * @type {Object<string, (ids: { uid?: string, eventId?: string }) => LiveQuery>}
 */
export const QUERIES = {
  profile: ({ uid }) => ({ path: `users/${uid}` }),
  events: ({ uid }) => ({ path: 'events', where: [['memberIds', 'array-contains', uid]] }),
  inbox: ({ uid }) => ({ ...noticesTo(uid), orderBy: ['at', 'desc'], limit: INBOX_LENGTH }),
  // These wait for an answer, so no number of newer items may push one out of the inbox.
  invitations: ({ uid }) => noticesTo(uid, ['kind', '==', 'invite']),
  news: ({ eventId }) => ({ path: `events/${eventId}/book/news` }),
};
