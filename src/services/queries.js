// Everything that the app reads from Firestore. Rules refuse a query that could return more than
// its user may see, so those who do not read the whole event (`readsAll`) ask only for their own.

const INBOX_LENGTH = 200;
export const UNREAD_LENGTH = 200;
export const CHANGES_PAGE = 500;

const ofEvent = ({ eventId, uid, readsAll }, ownField = 'collectorId') => [
  ['eventId', '==', eventId],
  ...(readsAll ? [] : [[ownField, '==', uid]]),
];

const announcements = (eventId, announced) => ({
  path: `events/${eventId}/announcements`,
  where: [['announced', '==', announced]],
});

/** One with no `where` is a single document. One marked `passing` is not kept on the phone. */
export const QUERIES = {
  profile: ({ uid }) => ({ path: `users/${uid}`, passing: true }),
  events: ({ uid }) => ({ path: 'events', where: [['memberIds', 'array-contains', uid]] }),
  event: ({ eventId }) => ({ path: `events/${eventId}` }),
  inbox: ({ uid }) => ({
    path: 'notifications',
    where: [['userId', '==', uid]],
    orderBy: ['at', 'desc'],
    limit: INBOX_LENGTH,
  }),
  memberships: (scope) => ({ path: 'memberships', where: ofEvent(scope, 'userId') }),
  entry: ({ id }) => ({ path: `contributions/${id}`, passing: true }),
  entryByNumber: (scope) => ({
    path: 'contributions',
    where: [...ofEvent(scope), ['receiptNo', '==', scope.id]],
    passing: true,
  }),
  changes: (scope) => ({
    path: 'contributions',
    where: [...ofEvent(scope), ['revision', '>', scope.after]],
    orderBy: ['revision', 'asc'],
    limit: CHANGES_PAGE,
  }),
  conflicts: (scope) => ({
    path: 'contributions',
    where: [...ofEvent(scope, 'recordedById'), ['status', '==', 'conflict']],
  }),
  smsLogs: (scope) => ({
    path: 'smsLogs',
    where: [...ofEvent(scope), ['contributionId', '==', scope.id]],
    passing: true,
  }),
  unread: ({ eventId }) => ({
    ...announcements(eventId, false),
    orderBy: ['receiptSeq', 'asc'],
    limit: UNREAD_LENGTH,
  }),
  announced: ({ eventId }) => ({
    ...announcements(eventId, true),
    orderBy: ['markedAt', 'desc'],
    limit: 20,
  }),
  handovers: (scope) => ({ path: 'handovers', where: ofEvent(scope) }),
  expenses: ({ eventId }) => ({ path: 'expenses', where: [['eventId', '==', eventId]] }),
};
