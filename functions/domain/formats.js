// The versions of what is stored. Each has its own ordered list of migrations, and all other code
// knows only the newest.

const FORMATS = {
  // Firestore, and what the app and the server send each other.
  database: 2,
  // What a phone has saved and not yet sent.
  queue: 2,
  // A phone's copies of the server's data.
  copies: 2,
};

/** An app that speaks an older format than this is told to update. */
const OLDEST_APP_FORMAT = 2;

module.exports = { FORMATS, OLDEST_APP_FORMAT };
