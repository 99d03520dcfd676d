// Deletes an account. A `deletions` document stands until the work is done, so it can be resumed.

const { randomUUID } = require('node:crypto');
const { setTimeout: sleep } = require('node:timers/promises');
const { ensure } = require('../../domain/refusal');
const { TIMEOUT_SECONDS } = require('../common/context');
const { deleteAll, eventsOf, matching, read, readAll, ref, transact } = require('../common/store');
const { forgetInInboxes } = require('../inbox/post');
const { forgetMember, hasOthersRecords } = require('./forget');

const isShared = (event) => event.memberIds.length > 1;
const mustHandOver = (event, uid) => isShared(event) && event.ownerId === uid;

/**
 * Lists the events that must be handed over first, those that would be deleted, and those that
 * would stay, with no member, because others have records there.
 * @type {Handler} resolves to `{ toHandOver, toDelete, toKeep }`, each a list of `{ id, name }`
 */
async function planDeletion(ctx, { uid }) {
  const plan = { toHandOver: [], toDelete: [], toKeep: [] };
  for (const event of await readAll(eventsOf(ctx, uid))) {
    const listed = { id: event.id, name: event.name };
    if (mustHandOver(event, uid)) plan.toHandOver.push(listed);
    if (!isShared(event))
      plan[(await hasOthersRecords(ctx, event, uid)) ? 'toKeep' : 'toDelete'].push(listed);
  }
  return plan;
}

/**
 * Ends every sign-in at once, then removes the rest. Refuses with `hand-over-first` while the user
 * owns a shared event.
 * @param {Context} ctx
 * @param {string} uid
 */
async function removeAccount(ctx, uid) {
  await transact(ctx, async (tx) => {
    if (!(await read(ref(ctx, 'accounts', uid), tx))) return;
    const toHandOver = (await readAll(eventsOf(ctx, uid))).filter((event) =>
      mustHandOver(event, uid),
    );
    const events = toHandOver.map(({ name }) => name).join(', ');
    ensure(!toHandOver.length, 'hand-over-first', { events });
    tx.delete(ref(ctx, 'accounts', uid));
    tx.delete(ref(ctx, 'users', uid));
    tx.delete(ref(ctx, 'signInCodes', uid));
    tx.create(ref(ctx, 'deletions', uid), { formerId: randomUUID(), busyUntil: 0 });
  });
  await finishDeletion(ctx, uid);
}

async function erase(ctx, uid, formerId) {
  for (const membership of await readAll(matching(ctx, 'memberships', { userId: uid }))) {
    if (membership.wasActive) await forgetMember(ctx, membership.eventId, uid, formerId);
    await ref(ctx, 'memberships', membership.id).delete();
  }
  await deleteAll(ctx, matching(ctx, 'notifications', { userId: uid }));
  await forgetInInboxes(ctx, uid);
  await ctx.auth.deleteUser(uid).catch((error) => {
    if (error.code !== 'auth/user-not-found') throw error;
  });
}

/**
 * Returns once no deletion of this uid is under way. One worker holds it at a time: a second one
 * that ran late would erase the account of the number's next holder.
 * @param {Context} ctx
 * @param {string} uid
 */
async function finishDeletion(ctx, uid) {
  const target = ref(ctx, 'deletions', uid);
  while (await read(target)) {
    const job = await transact(ctx, async (tx) => {
      const found = await read(target, tx);
      if (!found || found.busyUntil > ctx.now()) return null;
      tx.update(target, { busyUntil: ctx.now() + 2 * TIMEOUT_SECONDS * 1000 });
      return found;
    });
    if (!job) {
      await sleep(250);
      continue;
    }
    try {
      await erase(ctx, uid, job.formerId);
    } catch (error) {
      await target.update({ busyUntil: 0 });
      throw error;
    }
    await target.delete();
  }
}

/** @type {Handler} */
const deleteAccount = (ctx, { uid }) => removeAccount(ctx, uid);

module.exports = { deleteAccount, finishDeletion, planDeletion, removeAccount };
