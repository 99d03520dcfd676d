// What was saved on a phone, and has been overtaken by the time that it is sent.

import { randomUUID } from 'node:crypto';
import { voidContribution } from '../../src/store/entries/operations';
import { closeEvent } from '../../src/store/events/operations';
import { recordExpense } from '../../src/store/money/operations';
import { readClosingSlip } from '../../src/store/printing/operations';
import { dismiss } from '../../src/store/queue/operations';
import { phoneTest, reason, spoilMethod } from './scene';

const EXPENSE = { what: 'Chairs', amountPesewas: 900, date: '2027-01-07' };

/** The agent is a second organiser, and has a phone. */
const organiserTest = (title, body) =>
  phoneTest(title, async (scene) => {
    const { eventId, organiser, agent, as, phone } = scene;
    await as(organiser, 'changeRole', { userId: agent.uid, role: 'organiser' });
    await phone.open(eventId);
    const spend = () =>
      phone.run(recordExpense({ id: randomUUID(), eventId, ...EXPENSE, paid: 'none' }));
    await body({ ...scene, spend });
  });

organiserTest(
  'an expense whose reply was lost does not seem refused after a demotion',
  async (scene) => {
    const { world, organiser, agent, as, phone, spend } = scene;
    await spend();
    await phone.sync({ kind: 'lost', after: 0 });
    await as(organiser, 'changeRole', { userId: agent.uid, role: 'agent' });
    await phone.syncFully();
    expect([phone.queue(), await world.list('expenses')]).toMatchObject([[], [EXPENSE]]);
  },
);

organiserTest(
  'an action that hangs the server is sent alone, after the rest',
  async ({ eventId, phone, spend }) => {
    await spend();
    await phone.record(eventId);
    phone.carry = (send, { options }) => {
      if (!options.body.includes('recordExpense')) return send();
      phone.clockError += 20_000;
      throw new TypeError('Aborted');
    };
    await phone.sync();
    await phone.sync();
    expect(phone.queue()).toMatchObject([{ type: 'recordExpense' }]);
  },
);

organiserTest(
  'an entry that the rules refuse can be dropped once it is void',
  async ({ eventId, phone }) => {
    const { id } = await phone.record(eventId);
    spoilMethod(phone, id);
    await phone.restart();
    await phone.syncFully();
    await phone.run(voidContribution({ eventId, contributionId: id, reason }));
    await phone.run(dismiss(phone.queue()));
    expect(phone.queue()).toEqual([]);
  },
);

organiserTest(
  'closing sends the phone’s own gifts first, and its slip lists those for others',
  async (scene) => {
    const { eventId, announcer, phone } = scene;
    const { id } = await phone.record(eventId, { collectorId: announcer.uid });
    expect(phone.dispatch(readClosingSlip(eventId, phone.person.uid)).unsynced).toMatchObject([
      { details: ['Kofi Mensah', 'collected by Okyeame Sarpong'] },
    ]);
    expect(await phone.run(closeEvent({ eventId }))).toBe('ok');
    expect((await scene.entry(id)).status).toBe('recorded');
  },
);

organiserTest(
  'a correction made offline keeps a wish for privacy made meanwhile',
  async (scene) => {
    const { eventId, announcer, phone, record } = scene;
    const [replacesId] = await record([{}], announcer);
    await phone.open(eventId);
    const { id } = await phone.record(eventId, { replacesId, correctionReason: reason });
    await record([{ replacesId, correctionReason: reason, announce: 'none' }], announcer);
    await phone.syncFully();
    expect(await scene.entry(id)).toMatchObject({ status: 'recorded', announce: 'none' });
  },
);

organiserTest(
  'a void made offline is not texted to a number since reported as wrong',
  async (scene) => {
    const { world, eventId, announcer, phone, record } = scene;
    const [replacesId] = await record([{ contributorPhone: '0551234567' }], announcer);
    await world.sendSms();
    await phone.open(eventId);
    await phone.run(voidContribution({ eventId, contributionId: replacesId, reason }));
    await record(
      [{ replacesId, correctionReason: reason, contributorPhone: '0551234568' }],
      announcer,
    );
    await phone.syncFully();
    await world.sendSms();
    expect(world.sent).toHaveLength(1);
  },
);
