// Every stated limit. firestore.rules repeats those that bound what a phone writes.

const LIMITS = {
  name: 120,
  eventNameMin: 3,
  eventName: 80,
  note: 140,
  reference: 40,
  recipient: 60,
  recipients: 20,
  recipientsEver: 100,
  reasonMin: 5,
  reason: 140,
  passwordMin: 8,
  password: 128,
  codeDigits: 6,
  resendSeconds: 60,
  pesewas: 100_000_000,
  // A move or an expense can be the sum of many gifts.
  bulkPesewas: 10_000_000_000,
  // From here up an amount is confirmed in words, because many people still speak in old cedis.
  confirmPesewas: 1_000_000,
  confirmForeign: 100_000,
  duplicateMs: 2 * 60 * 1000,
  paymentsOfExpense: 100,
  shares: 50,
  members: 100,
  membersEver: 500,
  events: 200,
  // One request to the server: its actions, the ids in a list, the records that one action adds or
  // voids, and the records in a page of a book.
  actionsAtOnce: 50,
  idsAtOnce: 500,
  recordsAtOnce: 100,
  pageRecords: 10_000,
  // Matches that the server gives for one search.
  matches: 2000,
  // A list that is brought in: its rows below the headings, and its size as saved and unpacked.
  listRows: 10_000,
  listColumns: 200,
  listMegabytes: 5,
  unpackedMegabytes: 50,
  // The characters in one line of a pasted list, and in one mobile-money alert.
  listLine: 400,
  alert: 1000,
};

module.exports = { LIMITS };
