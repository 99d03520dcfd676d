// A change of password or a deletion that gets no reply may have happened, and the app says so.

import { randomUUID } from 'node:crypto';
import { t } from '../../src/i18n';
import { linkChanged } from '../../src/store/phone/slice';
import { checkSession } from '../../src/store/server';
import * as session from '../../src/store/session/operations';
import { signOut } from '../../src/store/session/signOut';
import { errorResponse } from '../support/link';
import { LOST_REPLY, NO_SIGNAL, phoneTest } from './scene';

const password = randomUUID();

describe.each([
  ['password-unsure', session.setPassword({ password }), /Sign in with the new one/],
  ['deletion-unsure', session.deleteAccount({ confirmation: 'DELETE' }), /probably deleted/],
])('%s', (unsure, step, words) => {
  async function expectToldAtSignOut(phone) {
    await phone.run(checkSession());
    expect(t(`welcome.${phone.state().session.ended.cause}`)).toMatch(words);
  }

  phoneTest('is said at once, and again when the sign-in ends', async ({ phone }) => {
    expect(await phone.run(step, LOST_REPLY)).toBe(unsure);
    await expectToldAtSignOut(phone);
  });

  phoneTest('is still said after a second try', async ({ phone }) => {
    await phone.run(step, LOST_REPLY);
    await phone.run(step);
    await expectToldAtSignOut(phone);
  });

  phoneTest('is said if the signal goes while it waits', async ({ phone }) => {
    const outcome = phone.run(step, LOST_REPLY);
    phone.dispatch(linkChanged(false));
    expect(await outcome).toBe(unsure);
    await expectToldAtSignOut(phone);
  });

  phoneTest('is not said if there was no signal to begin with', async ({ phone }) => {
    phone.dispatch(linkChanged(false));
    expect(await phone.run(step, NO_SIGNAL)).toBe('offline');
  });

  phoneTest('keeps a crash as its cause, for the report', async ({ phone }) => {
    phone.carry = async () => errorResponse();
    const { code, cause } = await phone.dispatch(step).catch((error) => error);
    expect([code, cause?.code]).toEqual([unsure, 'functions/http-500']);
  });
});

phoneTest('a reset whose reply is lost says to try the new password', async ({ agent, phone }) => {
  await phone.run(signOut());
  const reset = session.resetPassword({ ...(await phone.codeFor()), password });
  expect(await phone.run(reset, LOST_REPLY)).toBe('password-unsure');
  expect(await phone.run(session.signInWithPassword({ phone: agent.phone, password }))).toBe('ok');
  expect(phone.state().session).toMatchObject({ profile: { id: agent.uid }, unsure: null });
});
