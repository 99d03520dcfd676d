// One whole funeral through the screens, from the first gift to the signed statement.

import { CURRENCY_NAMES } from '../../functions/domain/currencies';
import { METHOD_NAMES } from '../../functions/domain/entry';
import { formatFigures, formatMoney } from '../../functions/domain/money';
import day from '../cases/funeral-day.json';
import { expect, test } from './support/fixtures';
import { csvRows, csvTotal } from './support/paper';
import { expectRows, readStatement, saveForm, shareAccounts } from './support/treasurer';

const { atClosing, atTheEnd } = day;
const ROLES = {
  organiser: 'organiser',
  'agent A': 'agent',
  'agent B': 'agent',
  announcer: 'announcer',
};

const isLate = ({ fate = '' }) => fate.startsWith('arrives after closing');
const methodName = (method) => METHOD_NAMES[method.replace(' ', '_')];

const people = {};
let eventId;

async function enter(phone, gift) {
  await phone.tap('Record');
  await phone.fill({ 'Contributor name': gift.name, 'Phone (optional)': gift.phone ?? '' });
  await phone.tap(/^More details/);
  if (gift.recordedBy) await phone.choose(gift.collector, 'Collector');
  await phone.choose(gift.givenTo, 'Given to');
  if (gift.item) {
    await phone.choose('In kind');
    await phone.fill({ 'What was given': gift.item });
  } else if (gift.foreign) {
    const [currency, amount] = gift.foreign.split(' ');
    await phone.choose('Foreign notes');
    await phone.choose(CURRENCY_NAMES[currency]);
    await phone.fill({ Amount: amount });
  } else {
    await phone.choose(methodName(gift.method));
    await phone.fill({ Amount: formatFigures(gift.pesewas) });
  }
  await phone.tap('Save');
  await expect(phone.id('receipt')).toContainText(
    gift.item ?? gift.foreign ?? formatMoney(gift.pesewas),
  );
  await expect(phone.id('receipt')).toContainText(`Given to${gift.givenTo}`);
}

async function pickUp(newPhone, names, status = 'Active') {
  const open = async (name) => {
    const phone = await newPhone(people[name]);
    await phone.choose(status);
    await phone.openEvent();
    return [name, phone];
  };
  return Object.fromEntries(await Promise.all(names.map(open)));
}

async function closeEvent(organiser) {
  await organiser.tap('Settings', /^Close event/);
  await organiser.confirm('Close event');
  await organiser.back();
}

test.describe.configure({ mode: 'serial' });

test('Funeral day: an organiser, two agents and an announcer reach the right books', async ({
  world,
  newPhone,
}) => {
  for (const name of Object.keys(ROLES)) people[name] = await world.person(name);
  const team = Object.entries(ROLES).map(([name, role]) => [people[name], role]);
  eventId = await world.event(people.organiser, { team: team.slice(1) });
  const phones = await pickUp(newPhone, Object.keys(ROLES));
  const { organiser, announcer } = phones;

  await organiser.tap('Settings');
  await organiser.role('switch', /^Send automatically/).click();
  await expect(organiser.role('switch', /^Send automatically/)).not.toBeChecked();
  for (const name of Object.keys(atTheEnd.byGivenTo)) {
    await organiser.tap('Add a recipient');
    await organiser.fill({ Name: name });
    await organiser.confirm('Add');
  }
  await organiser.back();

  for (const gift of day.entries.filter((each) => !isLate(each))) {
    const phone = phones[gift.recordedBy ?? gift.collector];
    await enter(phone, gift);
    await phone.receiptNumber();
    if (gift.fate === 'voided') {
      await phone.tap('A mistake?', /^Ask for a void/);
      await phone.giveReason('wrong amount', 'Send request');
      await organiser.tap(new RegExp(`^${gift.name}`), 'Grant void');
      await organiser.back();
      await phone.sees('VOID');
    }
    await phone.back(2);
  }

  const late = day.entries.filter(isLate);
  const straggler = phones[late[0].collector];
  await straggler.setSignal(false);
  for (const gift of late) {
    await enter(straggler, gift);
    await straggler.back(2);
  }
  await closeEvent(organiser);
  await straggler.setSignal(true);
  await organiser.sees(
    `${atClosing.conflicts} conflicts worth ${formatMoney(atClosing.inConflict)} are outside the total.`,
  );
  await expect(organiser.id('total')).toHaveText(formatMoney(atClosing.total));

  await organiser.tap(/^2 conflicts/, 'Reopen event');
  await organiser.button('Admit', organiser.card('entry', late[0].name)).click();
  await organiser.sees('1 contribution outside the total');
  await organiser.tap('Void');
  await organiser.giveReason('Money returned', 'Void contribution');
  await organiser.back();
  await expect(organiser.id('attention')).toHaveCount(0);
  await closeEvent(organiser);

  for (const phone of Object.values(phones)) {
    await expect(phone.id('total')).toHaveText(formatMoney(atTheEnd.total));
    await phone.sees(
      `${atTheEnd.contributions} contributions`,
      `${atTheEnd.contributors} contributors`,
      'Also: GBP 100.00 · 1 gift in kind',
    );
    await expect(phone.id('entry').first()).toContainText(`-000${atTheEnd.lastReceiptSequence}`);
  }
  await announcer.tap('Announce');
  await announcer.sees(`To read (${atTheEnd.contributions})`);
  await expect(announcer.id('announcement').first()).toContainText('Kofi MensahGHS 50.00to Family');
});

test('Accounts meeting: the dashboard, accounts, CSV and statement agree to the pesewa', async ({
  world,
  newPhone,
  page,
}) => {
  const phones = await pickUp(newPhone, ['organiser', 'agent A', 'agent B'], 'Closed');
  const { organiser } = phones;
  await expect(organiser.id('total')).toHaveText(formatMoney(atTheEnd.total));
  await organiser.tap('Accounts');

  for (const { collector, pesewas } of day.handovers) {
    await organiser.card('pocket', collector).click();
    await organiser.tap('Record a handover');
    if (pesewas === 50050) {
      await organiser.choose('Count the cash');
      await organiser.fill({
        'Number of GHS 200': '2',
        'Number of GHS 50': '2',
        'Number of 50p': '1',
      });
    } else {
      await organiser.fill({ Cash: formatFigures(pesewas) });
    }
    await saveForm(organiser);

    const agent = phones[collector];
    await agent.tap('My collections', 'Dispute');
    await agent.giveReason('Count it again', 'Send dispute');
    const handover = organiser.card('movement', formatMoney(-pesewas));
    await expect(handover).toContainText('Disputed: Count it again');
    await agent.tap('Confirm');
    await expect(handover).toContainText('Confirmed');
    await Promise.all([agent.back(), organiser.back()]);
  }
  for (const [collector, cash] of Object.entries(atTheEnd.cashNotHandedOver)) {
    // Cheques stay with their collector, since only cash was handed over.
    const cheques = day.entries
      .filter((gift) => gift.collector === collector && gift.method === 'cheque' && !gift.fate)
      .reduce((sum, { pesewas }) => sum + pesewas, 0);
    const held = formatMoney(cash + cheques);
    await expectRows(organiser, 'pocket', { [collector]: held });
    await phones[collector].tap('My collections');
    await expect(phones[collector].id('held')).toHaveText(held);
  }

  await organiser.tap('Expenses');
  for (const [at, { what, pesewas, fate }] of day.expenses.entries()) {
    await organiser.tap('Add expense');
    await organiser.fill({ 'What it was for': what, 'Agreed price': formatFigures(pesewas) });
    await organiser.tap('Save expense');
    await expect(organiser.id('expense')).toHaveCount(at + 1);
    if (fate) {
      await organiser.id('expense').first().click();
      await organiser.tap(/^Agreed price/, 'Void');
      await organiser.giveReason('Entered twice', 'Void expense');
      await organiser.back();
    }
  }
  await expect(organiser.id('agreed')).toHaveText(formatMoney(atTheEnd.expenses));
  await organiser.back();
  await expect(organiser.id('surplus')).toHaveText(formatMoney(atTheEnd.balance));

  const subtotals = [
    ...Object.entries(atTheEnd.byGivenTo),
    ...Object.entries(atTheEnd.byMethod).map(([method, pesewas]) => [methodName(method), pesewas]),
  ];
  for (const [name, pesewas] of subtotals) {
    await organiser
      .button(`${name} ${formatMoney(pesewas)}`)
      .last()
      .click();
    await expect(organiser.id('list-sum')).toHaveText(formatMoney(pesewas));
    await organiser.back();
  }

  const statementFor = async (recipient) =>
    readStatement(page, await shareAccounts(organiser, 'Full statement', recipient));
  const statement = await statementFor('Everything');
  const figures = [
    ...subtotals,
    ...Object.entries(atTheEnd.byCollector),
    ['Total raised', atTheEnd.total],
    ['Expenses', -atTheEnd.expenses],
    ['Surplus', atTheEnd.balance],
  ];
  for (const [name, pesewas] of figures) {
    expect(statement).toMatch(
      new RegExp(`${name}\\s+(\\d+\\s+|GHS\\s)?${formatFigures(pesewas)}`, 'i'),
    );
  }
  const widows = await statementFor('Widow');
  expect(widows).toContain(formatFigures(atTheEnd.byGivenTo.Widow));
  expect(widows).not.toContain('Bonsu');

  await organiser.tap('Thank-you SMS');
  await organiser.choose(/^With a blessing/);
  await organiser.tap(`Send to ${atTheEnd.thankYouMessages} contributors`);
  await expect(organiser.id('thanked')).toHaveText('3 of 3');
  expect(await world.list('smsLogs', { eventId, purpose: 'thanks', status: 'sent' })).toHaveLength(
    atTheEnd.thankYouMessages,
  );

  await organiser.back(2);
  await organiser.tap('Contributions', 'Export CSV');
  const rows = csvRows((await organiser.sharedFile()).bytes);
  expect([rows.length, csvTotal(rows)]).toEqual([day.entries.length, atTheEnd.total]);
});
