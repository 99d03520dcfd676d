// Makes the server's transactions fail on chosen writes, as an unforeseen fault would.

/**
 * @param {(id: string, fields: object) => boolean} breaks asked of each write to a record
 * @returns {() => void} ends the fault
 */
export function breakWrites({ ctx: { db } }, breaks) {
  const { runTransaction } = db;
  const guarded = (work) => (tx) => {
    for (const method of ['create', 'update']) {
      tx[method] = (target, fields) => {
        if (breaks(target.id, fields)) throw new Error('A write broke');
        return Object.getPrototypeOf(tx)[method].call(tx, target, fields);
      };
    }
    return work(tx);
  };
  db.runTransaction = (work, options) => runTransaction.call(db, guarded(work), options);
  return () => {
    db.runTransaction = runTransaction;
  };
}

/** Runs `meanwhile` to its end just before the server's `nth` transaction from now. */
export function beforeTransaction({ ctx: { db } }, nth, meanwhile) {
  const { runTransaction } = db;
  let left = nth;
  db.runTransaction = async (...call) => {
    left -= 1;
    if (!left) {
      db.runTransaction = runTransaction;
      await meanwhile();
    }
    return runTransaction.apply(db, call);
  };
}
