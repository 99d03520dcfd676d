// Everything that the app listens to in Firestore. A book's records come through the server instead.

const INBOX_LENGTH = 200;

const noticesTo = (uid, ...more) => ({
  path: 'notifications',
  where: [['userId', '==', uid], ...more],
});

/** Each takes `{ uid, eventId }`. One with no `where` is a single document. */
export const QUERIES = {
  profile: ({ uid }) => ({ path: `users/${uid}` }),
  events: ({ uid }) => ({ path: 'events', where: [['memberIds', 'array-contains', uid]] }),
  inbox: ({ uid }) => ({ ...noticesTo(uid), orderBy: ['at', 'desc'], limit: INBOX_LENGTH }),
  // These wait for an answer, so no number of newer items may push one out of the inbox.
  invitations: ({ uid }) => noticesTo(uid, ['kind', '==', 'invite']),
  news: ({ eventId }) => ({ path: `events/${eventId}/book/news` }),
};
