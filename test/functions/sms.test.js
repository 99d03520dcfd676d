// Receipts, void notices and thanks by SMS.

import { DAY_MS } from '../../functions/domain/time';
import { createGateway } from '../../functions/src/sms/gateways';
import { outcomeOf, sceneTest, twice } from '../support/server';

const reason = 'wrong amount';
const withPhone = (contributorPhone = '0551234567') => ({ contributorPhone });
const UNKNOWN_NUMBER = '0551234000';

sceneTest(
  'a repeated trigger sends one SMS, and only to a Ghanaian mobile',
  async ({ world, organiser, as, record }) => {
    await record([
      { ...withPhone(), note: 'Not for texting' },
      withPhone('+447400123456'),
      withPhone('0302123456'),
      {},
    ]);
    await as(organiser, 'setAutoSms', { autoSms: false });
    await record([withPhone('0201234567')]);
    await world.sendSms();
    const [log, ...others] = await world.list('smsLogs');
    await world.trigger('sendReceiptSms', log.id, world.instance());
    expect([log.status, others]).toEqual(['sent', []]);
    expect(world.sent).toMatchObject([
      { to: '+233551234567', text: expect.not.stringContaining('Not for') },
    ]);
  },
);

sceneTest(
  'a failing gateway leaves the receipt valid, and an unknown outcome is not resent',
  async ({ world, agent, record, entry, inbox }) => {
    const send = jest.fn(async ({ to }) => ({ error: to.endsWith('1') ? 'unknown' : 'no-funds' }));
    world.ctx.gateway = { send };
    const [id] = await record(['0551234561', '0551234562', '0551234563'].map(withPhone));
    await world.sendSms();
    for (const log of await world.list('smsLogs')) await world.trigger('sendReceiptSms', log.id);

    expect(send).toHaveBeenCalledTimes(3);
    expect(await world.list('smsLogs', { status: 'failed' })).toHaveLength(3);
    expect(await inbox(agent, 'sms_failed')).toHaveLength(2);
    const { receiptNo: no, verifyCode: code } = await entry(id);
    expect((await world.page('verify', { query: { no, code } })).html).toContain('Valid');
  },
);

sceneTest(
  'a message whose sender died is marked unknown, not sent again',
  async ({ world, agent, as, record }) => {
    const [contributionId] = await record([withPhone()]);
    const [{ id }] = await world.list('smsLogs');
    const dying = {
      ...world.ctx,
      gateway: { send: () => Promise.reject(new Error('Out of memory')) },
    };
    await expect(world.trigger('sendReceiptSms', id, dying)).rejects.toThrow();
    await world.sendSms();
    world.skip(DAY_MS);
    await as(agent, 'checkDelivery', { contributionId });
    expect([world.sent, await world.list('smsLogs')]).toMatchObject([
      [],
      [{ status: 'failed', error: 'unknown' }],
    ]);
  },
);

sceneTest(
  'a refused sender name falls back, and the organiser is told once',
  async ({ world, organiser, as, record, inbox }) => {
    expect(await outcomeOf(as(organiser, 'setSenderName', { smsSenderName: 'MTNMoMo' }))).toBe(
      'sender-reserved',
    );
    await as(organiser, 'setSenderName', { smsSenderName: 'NotListed' });
    await record([withPhone()]);
    await world.sendSms();
    const told = await inbox(organiser, 'sms_failed');
    await record([withPhone()]);
    await world.sendSms();
    expect(told).toMatchObject([{ text: expect.stringContaining('NotListed') }]);
    expect(await inbox(organiser, 'sms_failed')).toEqual(told);
    expect(await world.list('smsLogs', { sender: 'Nkae', status: 'sent' })).toHaveLength(2);
  },
);

sceneTest(
  'only a giver who was sent the receipt is told of its void',
  async ({ world, organiser, as, record }) => {
    const [texted] = await record([withPhone()]);
    await world.sendSms();
    const [stopped] = await record([withPhone('0201234567')]);
    for (const contributionId of [texted, texted, stopped])
      await as(organiser, 'voidContribution', { contributionId, reason });
    await world.sendSms();
    expect(world.sent.map(({ to, text }) => [to, text.split(' ')[0]])).toEqual([
      ['+233551234567', 'Receipt'],
      ['+233551234567', 'VOID:'],
    ]);
  },
);

sceneTest(
  'a request sent twice texts once, and a receipt is texted three times at most',
  async ({ world, agent, as, record }) => {
    const [contributionId] = await record([withPhone()]);
    const outcomes = [];
    for (const requestId of ['a', 'a', 'b', 'c'])
      outcomes.push(await outcomeOf(as(agent, 'textReceipt', { contributionId, requestId })));
    await world.sendSms();
    expect(outcomes).toEqual(['ok', 'ok', 'ok', 'sms-receipt-cap']);
    expect(world.sent.map(({ text }) => text.split(' ')[0]).sort()).toEqual([
      'REPRINT.',
      'REPRINT.',
      'Receipt',
    ]);
  },
);

for (const cap of ['smsPerOwner', 'smsOverall']) {
  sceneTest(
    `the cap on ${cap} holds under a burst, and leaves sign-in codes alone`,
    async ({ world, agent, record }) => {
      world.setCaps({ [cap]: 3 });
      await record(Array(6).fill(withPhone()));
      await world.sendSms();
      expect(world.sent).toHaveLength(3);
      expect(await world.list('smsLogs', { error: 'daily-cap' })).toHaveLength(3);
      expect(await outcomeOf(world.call('requestCode', { phone: agent.phone }))).toBe('ok');
    },
  );
}

sceneTest(
  'a delivery report counts only with the secret, and only once',
  async ({ world, record }) => {
    await record([withPhone()]);
    await world.sendSms();
    world.ctx.gateway = { readReport: createGateway({ name: 'africastalking' }).readReport };
    const [{ providerId: id }] = await world.list('smsLogs');
    const report = async (secret, status) => {
      const answer = await world.page('smsDelivery', {
        method: 'POST',
        query: { secret },
        body: { id, status },
      });
      return [answer.status, (await world.list('smsLogs'))[0].status];
    };
    const { callbackSecret } = world.ctx.settings;
    expect(await report(undefined, 'Success')).toEqual([403, 'sent']);
    expect(await report('a guess', 'Success')).toEqual([403, 'sent']);
    expect(await report(callbackSecret, 'Success')).toEqual([200, 'delivered']);
    expect(await report(callbackSecret, 'Failed')).toEqual([200, 'delivered']);
  },
);

sceneTest(
  'thanks reach each mobile once, go on after a cap, and list the failures',
  async ({ world, organiser, as, record }) => {
    await as(organiser, 'setAutoSms', { autoSms: false });
    await as(organiser, 'setSenderName', { smsSenderName: 'NotListed' });
    const phones = [
      '0209999999',
      '0551234561',
      '055 123 4561',
      '0551234562',
      '0551234563',
      '+447400123456',
      UNKNOWN_NUMBER,
    ];
    const [contributionId] = await record(phones.map(withPhone));
    await as(organiser, 'voidContribution', { contributionId, reason });
    await as(organiser, 'closeEvent');
    const thank = async () => {
      await twice(() => as(organiser, 'sendThanks', { wording: 'family' }));
      await world.sendSms();
      return as(organiser, 'thanksProgress');
    };
    expect(await as(organiser, 'thanksProgress')).toMatchObject({ reach: 4, unsent: 4, sent: 0 });

    world.setCaps({ smsPerOwner: 0 });
    expect(await thank()).toMatchObject({ waiting: 4, waitingFor: 'daily-cap', queued: 0 });
    world.setCaps({});
    const failures = [{ to: '+233551234000', contributorName: 'Kofi Mensah', error: 'bad-number' }];
    expect(await thank()).toMatchObject({ sent: 3, waiting: 0, failed: 1, failures });
    expect(world.sent.map(({ to, sender }) => `${sender} ${to}`).sort()).toEqual([
      'Nkae +233551234561',
      'Nkae +233551234562',
      'Nkae +233551234563',
    ]);
  },
);
