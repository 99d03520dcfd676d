// Adding from a list: files, pasted text and mobile-money alerts.

import { anyPhone } from '../../dev/backend/world';
import { messagesTo } from '../../dev/browser/Phone';
import { dateCell, workbookOf } from '../support/lists';
import { expect, test } from './support/fixtures';
import { LONG_NAME, bringIn, caseFile, chooseFile, paste, totalBecomes } from './support/intake';
import { look, scrollTo } from './support/look';

const csv = (...lines) => ({ name: 'list.csv', bytes: lines.join('\n') });
const previews = (phone, sum) => phone.seesFigures({ 'list-sum': `GHS ${sum}` });

async function openLists(funeral) {
  const phone = await funeral.open();
  await bringIn(phone, 'Add from a list');
  return phone;
}

test('Lists: a file comes in with no signal, adds nothing twice, and is voided whole', async ({
  funeral,
  world,
}) => {
  const phone = await openLists(funeral);
  await look(phone, 'list-empty', 'Choose a file');
  await chooseFile(phone, caseFile('committee.csv'));
  await previews(phone, '1,250.00');
  await expect(phone.button('Add 3 contributions')).toBeEnabled();
  await look(phone, 'list-preview', /total agrees/);
  await phone.choose(/^Left out/);
  await expect(phone.card('list-row', '1,250.00')).toContainText('A total');
  await phone.setSignal(false);
  await phone.button('Add 3 contributions').dblclick();
  await expect(phone.id('import')).toContainText('0 of 3 synced');
  await look(phone, 'list-added-offline');
  await chooseFile(phone, caseFile('committee.csv'));
  await expect(phone.button('Nothing new to add')).toBeDisabled();
  await phone.setSignal(true);
  await totalBecomes(funeral, 1250);
  await look(phone, 'list-repeats', 'Repeats (3)', /^Already in the books as AMA/);
  await phone.back();

  await paste(phone, caseFile('chat.txt').bytes);
  await previews(phone, '1,500.00');
  await phone.choose('Repeats (2)');
  await phone.card('list-row', 'Ben Amoako').click();
  await look(phone, 'list-repeat-row');
  await phone.confirm('Add it again');
  await phone.tap('Add 2 contributions');
  await totalBecomes(funeral, 2800);
  await look(phone, 'list-added');

  await phone.card('import', '3 contributions').click();
  await look(phone, 'list-void', /3 contributions, worth GHS\s1,250.00/);
  await phone.giveReason('Another funeral', 'Void the list');
  await expect(phone.id('import')).toHaveCount(1);
  await totalBecomes(funeral, 1550);
  await phone.tap('Back', 'Announce');
  await phone.sees('All read out');
  expect(await world.list('smsLogs', { eventId: funeral.eventId })).toEqual([]);
});

test('Lists: bad files are refused, and rows are mended, left out and reassigned', async ({
  funeral,
}) => {
  const phone = await openLists(funeral);
  await paste(phone, ' ');
  await phone.sees(/^Nothing has been copied/);
  for (const [name, bytes, words] of [
    ['photo.pdf', '%PDF-1.7', /^Nkae reads .xlsx/],
    ['large.csv', Buffer.alloc(5 * 2 ** 20 + 1, 'a'), /larger than 5 MB/],
    ['old.csv', Buffer.from('Name,Amount\nRené,20', 'latin1'), /^Row 2 has text that is not UTF-8/],
  ]) {
    await chooseFile(phone, { name, bytes });
    await phone.sees(words);
  }
  await look(phone, 'list-failing');

  const giver = anyPhone();
  await chooseFile(
    phone,
    csv(
      'Name,Amount,Phone,Date,Kurom',
      `Grace Ofori,200,${giver.slice(1)},,Ejisu`,
      'Ben Amoako,5o,,,Ho',
      'Dora Nyarko,30,,01/01/2099,Tema',
      ',40,,,',
      `${LONG_NAME},"999,999.99",,,`,
      'TOTAL,280,,,',
    ),
  );
  await look(phone, 'list-to-mend', 'To mend (3)', /^Row 6 is GHS\s999,999.99/);
  await expect(phone.button(/^Add \d/)).toHaveCount(0);
  await phone.tap('Mend 3 rows');
  await look(phone, 'list-mend', 'Row 3');
  // As little room as a keyboard leaves.
  await phone.page.setViewportSize({ width: 360, height: 340 });
  await phone.fill({ Amount: '50' });
  await expect(phone.button('Add this row')).toBeInViewport({ ratio: 1 });
  await look(phone, 'list-mend-keyboard');
  await phone.page.setViewportSize({ width: 360, height: 640 });
  await phone.confirm('Add this row');
  await phone.card('list-row', 'is in the future').click();
  await phone.confirm('Add this row');
  await look(phone, 'list-mend-date');
  await phone.fill({ Date: '2 Jan 2027' });
  await phone.confirm('Add this row');
  await phone.tap('Leave it out');
  await scrollTo(phone.card('list-row', 'Nana'));
  await look(phone, 'list-long');
  await phone.card('list-row', 'Nana').click();
  await phone.confirm('Leave it out');

  await phone.tap(/^Columns/);
  await look(phone, 'list-columns');
  await phone.tap(/^Kurom/);
  await look(phone, 'list-column');
  await phone.choose('From');
  await phone.confirm('Done');
  await previews(phone, '280.00');
  await phone.sees(/total agrees/);
  await phone.back();
  await phone.confirm('Keep editing');
  await phone.tap(/^Add as contributions/);
  await phone.choose('Akua Frimpong');
  await phone.role('switch', /^Announce these/).click();
  await phone.role('switch', /^Send SMS/).click();
  await look(phone, 'list-choices');
  await phone.confirm('Done');
  await phone.tap('Add 3 contributions');
  await totalBecomes(funeral, 280);
  const entries = (await funeral.entries()).sort((a, b) => a.receiptSeq - b.receiptSeq);
  expect(entries).toMatchObject([
    { from: 'Ejisu', collectorId: funeral.agent.uid },
    { from: 'Ho', amountPesewas: 5000 },
    { from: 'Tema', givenOn: '2027-01-02' },
  ]);
  await expect.poll(() => messagesTo(giver)).toHaveLength(1);
  await phone.tap('Back', 'Announce');
  await phone.sees('To read (3)');
});

test('Lists: a workbook, alerts and typed levies each come in', async ({ funeral }) => {
  const phone = await openLists(funeral);
  await chooseFile(phone, caseFile('secretary.csv'));
  await previews(phone, '4,500.50');
  await expect(phone.card('list-row', 'Kɔfi Ɛdem')).toContainText('3 Jan 2027');
  await phone.back();
  const bytes = await workbookOf({
    Gifts: [
      ['Name', 'Amount', 'Date'],
      ['Bantama Traders', 3000, dateCell('2026-12-13')],
    ],
  });
  await chooseFile(phone, { name: 'gifts.xlsx', bytes });
  await expect(phone.id('list-row')).toContainText('13 Dec 2026');
  await phone.tap('Add 1 contribution');
  await expect(phone.id('import')).toHaveCount(1);

  await paste(phone, caseFile('alerts.txt').bytes);
  await previews(phone, '1,200.50');
  await expect(phone.button(/^Add as contributions/)).not.toContainText('Cash');
  await phone.choose('Left out (2)');
  await look(phone, 'list-left-out', 'Money sent out or spent', 'The same alert again');
  await phone.tap('Add 2 contributions');
  await totalBecomes(funeral, 4200.5);
  const transfers = (await funeral.entries()).filter(({ method }) => method === 'mobile_money');
  expect(transfers).toHaveLength(2);
  expect(JSON.stringify(transfers)).not.toMatch(/balance|1,?450\.00|293\.68/i);

  await phone
    .role('textbox', 'Or type it here')
    .fill('Abena Boateng 500\nKojo Boateng 300 not paid');
  await phone.back();
  await phone.confirm('Keep editing');
  await look(phone, 'list-typed');
  await phone.tap('Preview', /^Add as contributions/);
  await phone.choose('Levies');
  await phone.confirm('Done');
  await look(phone, 'list-levies');
  await phone.tap('Add 2 levies');
  await expect(phone.card('import', '2 levies')).toContainText('GHS 800.00');
  await phone.back();
  await phone.seesFigures({ total: 'GHS 4,200.50' });
  await bringIn(phone, 'Levies and pledges');
  await phone.seesFigures({ owing: 'GHS 800.00' });
});

test('Lists: a collector pastes an alert, and a repeated transaction id is asked about', async ({
  funeral,
}) => {
  const alerts = String(caseFile('alerts.txt').bytes);
  const [grace, sentOut, ben] = alerts.split('\n\n');
  const phone = await funeral.open(funeral.agent);
  const pasteAlert = (text) => paste(phone, text, 'Paste a MoMo alert');
  await phone.setSignal(false);
  await phone.tap('Record', /^More details/);
  await pasteAlert(alerts);
  await phone.sees(/^More than one contribution was copied/);
  await pasteAlert(sentOut);
  await look(phone, 'alert-failing', /alert of money received/);
  await pasteAlert(ben);
  await expect(phone.field('Amount')).toHaveValue('1,000.50');
  await expect(phone.field('Phone (optional)')).toHaveValue('024 555 0144');
  await look(phone, 'alert-pasted', '2 Jan 2027');
  await phone.tap(/^More details/, /^More details/);
  await pasteAlert(grace);
  await expect(phone.field('Phone (optional)')).toHaveValue('');
  await expect(phone.button('Given on: Today')).toBeVisible();
  await phone.tap('Save');
  await phone.sees('Mobile money', '70000000011');

  await phone.tap('Next contribution', /^More details/);
  await phone.choose('Mobile money');
  await phone.save('Auntie Grace', '200', { Reference: 'id 7000 0000 011' });
  await look(phone, 'alert-repeat', 'Already recorded?');
  await phone.confirm('Save anyway');
  await phone.setSignal(true);
  await expect
    .poll(async () => (await funeral.entries()).map(({ status }) => status).sort())
    .toEqual(['conflict', 'recorded']);
  await totalBecomes(funeral, 200);
  await look(phone, 'alert-conflict');
});
