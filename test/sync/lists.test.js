// Lists that are brought in, a lost phone's file, and gifts that share a source.

import { randomUUID } from 'node:crypto';
import { LIMITS } from '../../functions/domain/limits';
import { toDay } from '../../functions/domain/time';
import { openFile, readRows } from '../../src/lists';
import { findRepeats } from '../../src/lists/repeats';
import { selectAttention } from '../../src/store/book/reckonings';
import { voidContribution } from '../../src/store/entries/operations';
import { importList, voidImport } from '../../src/store/lists/operations';
import { selectImports } from '../../src/store/lists/selectors';
import { exportUnsynced } from '../../src/store/sharing/operations';
import { syncPass } from '../../src/store/sync/operations';
import { expectSoundBooks } from '../support/server';
import {
  LOST_REPLY,
  crashingOn,
  phoneTest,
  reason,
  stall,
  totalAndUnsynced,
  verdictOf,
  watchSum,
} from './scene';

// A short list then goes in several parts.
beforeEach(() => jest.replaceProperty(LIMITS, 'recordsAtOnce', 4));
afterEach(() => jest.restoreAllMocks());

/** Gifts of GHS 10.00, of which every other has a transaction id. */
const listOf = (length) =>
  ['Name,Amount,Reference']
    .concat(Array.from({ length }, (_, at) => `Kofi Mensah,10,${at % 2 ? 70000000000 + at : ''}`))
    .join('\n');

/** Adds the rows that the preview would offer. */
async function bringIn(phone, eventId, text, { fault, ...choices } = {}) {
  const source = await openFile(new TextEncoder().encode(text), 'list.csv');
  const { rows } = readRows(source, { today: toDay(Date.now()) });
  const repeats = findRepeats(rows, phone.book(eventId)[choices.as ? 'pledges' : 'entries']);
  const gifts = rows.filter((row, at) => row.gift && !repeats[at]).map(({ gift }) => gift);
  const usual = {
    as: 'gifts',
    importId: randomUUID(),
    collectorId: phone.person.uid,
    method: 'cash',
  };
  return phone.run(importList(eventId, gifts, { ...usual, ...choices }, rows), fault);
}

/** With the organiser's phone as `desk`. `expectTotal` first lets these phones send everything. */
const deskTest = (title, body) =>
  phoneTest(title, async (scene) => {
    const { world, eventId, organiser, phoneOf } = scene;
    const desk = await phoneOf(organiser);
    async function expectTotal(pesewas, others = []) {
      for (const phone of [...others, desk]) {
        await phone.syncFully();
        expect(phone.queue()).toEqual([]);
      }
      await desk.open(eventId);
      expect(desk.select(totalAndUnsynced, eventId)).toEqual([pesewas, 0]);
      return (await expectSoundBooks(world, eventId)).entries;
    }
    await body({ ...scene, desk, expectTotal });
  });

deskTest(
  'an import that is killed or has no room while it is saved is all there or not at all',
  async (scene) => {
    const { eventId, desk, expectTotal } = scene;
    const countAfter = async (fault) => [
      await bringIn(desk, eventId, listOf(10), { fault }),
      await desk.restart().then(() => desk.book(eventId).entries.length),
    ];
    desk.disk.room = 4000;
    expect(await countAfter()).toEqual(['storage-full', 0]);
    desk.disk.room = Infinity;
    await desk.open(eventId);
    expect(await countAfter({ kind: 'kill', after: 0 })).toEqual(['killed', 0]);
    expect(await countAfter({ kind: 'kill', after: 1 })).toEqual(['killed', 10]);
    expect(await countAfter()).toEqual(['ok', 10]);
    expect(await expectTotal(10000)).toHaveLength(10);
  },
);

deskTest('an import that is killed at each step of its sending ends whole', async (scene) => {
  const { eventId, desk, expectTotal } = scene;
  await bringIn(desk, eventId, listOf(14));
  let after = 0;
  for (; desk.queue().length; after += 1) {
    await desk.sync({ kind: 'kill', after });
    const [total, unsynced] = desk.select(totalAndUnsynced, eventId);
    expect([total + unsynced, desk.book(eventId).entries.length]).toEqual([14000, 14]);
  }
  expect(after).toBeGreaterThan(8);
  expect(await expectTotal(14000)).toHaveLength(14);
});

deskTest('the same list twice, or from two phones at once, adds nothing', async (scene) => {
  const { world, eventId, organiser, agent, as, desk, phone, expectTotal } = scene;
  await as(organiser, 'changeRole', { userId: agent.uid, role: 'organiser' });
  await phone.open(eventId);
  const bringBoth = (each) =>
    bringIn(each, eventId, listOf(6)).then(() => bringIn(each, eventId, listOf(5), { as: 'levy' }));
  for (const each of [desk, desk, phone]) await bringBoth(each);
  await Promise.all([desk.sync(), phone.sync()]);
  await bringBoth(phone);
  expect(await expectTotal(6000, [phone])).toHaveLength(6);
  expect([(await world.list('pledges')).length, await world.list('smsLogs')]).toEqual([5, []]);
});

deskTest(
  'an import that is voided comes in again, even if the void is slow to go',
  async (scene) => {
    const { eventId, desk, expectTotal } = scene;
    await bringIn(desk, eventId, listOf(6));
    await desk.sync();
    await desk.run(voidImport(eventId, desk.select(selectImports, eventId)[0], reason));
    expect(desk.select(totalAndUnsynced, eventId)).toEqual([6000, -6000]);
    await bringIn(desk, eventId, listOf(6));
    desk.carry = crashingOn('voidContributions');
    await desk.syncFully();
    desk.carry = null;
    expect(await expectTotal(6000)).toHaveLength(12);
    expect(desk.select(selectImports, eventId)).toMatchObject([{ pesewas: 6000, synced: 6 }]);
  },
);

deskTest('a gift does not overtake the void that frees its transaction id', async (scene) => {
  const { eventId, record, desk, expectTotal } = scene;
  const transfer = { method: 'mobile_money', reference: '70000000001' };
  const [contributionId] = await record([transfer]);
  await desk.open(eventId);
  await desk.run(voidContribution({ eventId, contributionId, reason }));
  await desk.record(eventId, { ...transfer, amountPesewas: 700 });
  await desk.restart();
  await expectTotal(700);
});

deskTest('a gift waits for only the part of an import that is under way', async (scene) => {
  const { eventId, entry, desk, expectTotal } = scene;
  await bringIn(desk, eventId, listOf(14));
  const release = await stall(desk, syncPass());
  const { id } = await desk.record(eventId);
  await release();
  expect((await entry(id)).receiptSeq).toBe(LIMITS.recordsAtOnce + 1);
  await expectTotal(19000);
});

deskTest('a part whose reply was lost counts once while a gift overtakes it', async (scene) => {
  const { eventId, desk, expectTotal } = scene;
  jest.restoreAllMocks();
  await bringIn(desk, eventId, listOf(LIMITS.recordsAtOnce + 1));
  await desk.sync(LOST_REPLY);
  await desk.record(eventId);
  const sums = watchSum(desk, eventId);
  await expectTotal(106000);
  expect(sums).toEqual([106000]);
});

describe('a lost phone’s file', () => {
  async function rescue({ eventId, agent, phone, desk }) {
    await phone.run(exportUnsynced(eventId, agent.uid));
    await desk.open(eventId);
    await bringIn(desk, eventId, phone.shared.at(-1).text);
  }

  /** Corrects GHS 900.00, which has synced, to 9.00, and 700.00, which has not, to 7.00. */
  async function correctTwo({ eventId, phone, save }) {
    const synced = await save({ amountPesewas: 90000 });
    await phone.open(eventId);
    const unsynced = await save({ amountPesewas: 70000 });
    await save({ amountPesewas: 900, replacesId: synced, correctionReason: reason });
    await save({ amountPesewas: 700, replacesId: unsynced, correctionReason: reason });
  }

  deskTest(
    'makes its slips verify, and each gift counts once if the phone turns up',
    async (scene) => {
      const { world, agent, phone, save, expectTotal } = scene;
      const ids = [await save()];
      await phone.sync({ ...LOST_REPLY, after: 1 });
      ids.push(await save(), await save({ amountPesewas: 700, announce: 'none' }));
      const verdicts = () => Promise.all(ids.map((id) => verdictOf(world, `/verify?id=${id}`)));
      await rescue(scene);
      await rescue(scene);
      const entries = await expectTotal(10700);
      expect(entries.map(({ collectorId }) => collectorId)).toEqual(ids.map(() => agent.uid));
      expect(entries.find(({ amountPesewas }) => amountPesewas === 700).announce).toBe('none');
      expect(await verdicts()).toEqual(['Valid', 'Valid', 'Valid']);

      await expectTotal(10700, [phone]);
      expect(await verdicts()).toEqual(['Valid', 'Valid', 'Valid']);
    },
  );

  deskTest('brings an organiser’s corrections', async (scene) => {
    const { organiser, agent, as, phone, expectTotal } = scene;
    await as(organiser, 'changeRole', { userId: agent.uid, role: 'organiser' });
    await correctTwo(scene);
    await rescue(scene);
    await expectTotal(1600);
    await expectTotal(1600, [phone]);
  });

  deskTest('leaves out an agent’s corrections, which wait for an organiser', async (scene) => {
    const { eventId, phone, desk, expectTotal } = scene;
    await correctTwo(scene);
    await rescue(scene);
    await expectTotal(160000);
    await expectTotal(160000, [phone]);
    expect(desk.select(selectAttention, eventId).requests).toHaveLength(2);
  });
});

deskTest(
  'like rows of two lists count each, and a list with lines added counts once',
  async (scene) => {
    const { eventId, organiser, agent, as, desk, phone, expectTotal } = scene;
    await as(organiser, 'changeRole', { userId: agent.uid, role: 'organiser' });
    await phone.open(eventId);
    const bringEach = async (...lists) => {
      for (const [at, each] of [desk, phone].entries())
        await bringIn(each, eventId, ['Name,Amount,Town,Announce', ...lists[at]].join('\n'));
    };
    await bringEach(['Kofi Mensah,50,Accra', 'Anonymous,20'], ['Kofi Mensah,50,Kumasi']);
    await bringEach(['Esi Badu,7', 'A friend,30'], ['Yaw Owusu,9', 'A friend,30']);
    const shared = ['Ama Darko,100', 'Nana Boateng,1000,,private'];
    await bringEach(shared, [...shared, 'Kojo Antwi,3']);
    expect(await expectTotal(129_900, [phone])).toHaveLength(10);
  },
);

deskTest(
  'a list keeps its privacy as pledges, and one spelling for a new recipient',
  async (scene) => {
    const { world, eventId, desk, expectTotal } = scene;
    await bringIn(desk, eventId, 'Name,Amount,Announce\nNana Boateng,5000,private', {
      as: 'pledge',
    });
    await bringIn(desk, eventId, 'Name,Amount,Given to\nKofi,5,The Widow\nEsi,6,The widow');
    expect((await expectTotal(1100)).map(({ givenTo }) => givenTo)).toEqual([
      'The Widow',
      'The Widow',
    ]);
    expect(await world.list('pledges')).toMatchObject([{ announce: 'none' }]);
  },
);

deskTest('a leaf in a lost phone’s file is not counted again when it is retyped', async (scene) => {
  const { eventId, agent, desk, phone, expectTotal } = scene;
  await phone.record(eventId, { paperNo: '12' });
  await phone.run(exportUnsynced(eventId, agent.uid));
  await bringIn(desk, eventId, phone.shared.pop().text);
  await desk.record(eventId, { paperNo: '12' });
  expect(await expectTotal(5000)).toHaveLength(2);
  expect(await expectTotal(5000, [phone])).toHaveLength(3);
});
