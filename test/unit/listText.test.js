// Pasted lists and mobile-money alerts.

import { openText } from '../../src/lists';
import { briefs, readText } from '../support/lists';

describe('a line of a list', () => {
  // prettier-ignore
  test.each([
    'Kofi 200', '1. Kofi - 200', '12) Kofi.....200gh', '1 Kofi 200', '1-Kofi-200', '*1. Kofi* – *₵200* ✅',
    '• Kofi: GH¢ 200.00', '- Kofi (200)', '1️⃣ Kofi…200 cedis', 'Kofi____200/=', 'Kofi -200', '200 Kofi',
    'GHS 200 - Kofi', 'Received 200 from Kofi', 'Kofi has paid 200 🙏🏾', 'Kofi - 200 paid', 'Kofi,200',
    '[07/01/2027, 10:15:22] Ama: Kofi - 200', '[1/7, 10:15\u202fAM] +233 24 555 0141: 1. Kofi 200',
    '07/01/2027, 10:15 - Ama: Kofi 200',
  ])('%s is 200 cedis from Kofi and no more', (line) => {
    const said = Object.values(readText(line).rows[0].gift).filter(Boolean);
    expect(said).toEqual(['Kofi', 'cedis', 20000]);
  });

  // prettier-ignore
  test.each([
    'MOBA 1998', "MOBA '98", '1998 Year Group', '37 Military Hospital', 'Zone 5', 'Ky3i', 'K)fi',
    'Auntie May', 'Ahafo Rural Bank', 'Promise Agbeko', 'God is Good Stores', 'Mr. & Mrs. Osei (UK)',
  ])('%s is a name', (name) => expect(briefs(readText(`1. ${name} - 20`))).toEqual([`${name} 20`]));

  test.each([
    ['Kofi (024 555 0141) 200', { contributorPhone: '+233245550141', amountPesewas: 20000 }],
    ['Kofi 200 +233 24 555 0141', { contributorPhone: '+233245550141', amountPesewas: 20000 }],
    ['Kofi +44 7400 123456 - £50', { contributorPhone: '+447400123456', foreignAmount: 5000 }],
    ['3.1.2027 Kofi 200', { givenOn: '2027-01-03', amountPesewas: 20000 }],
    ['Kofi 200 on 13th Dec via momo', { givenOn: '2026-12-13', method: 'mobile_money' }],
    ['Kofi - 200 cheque no 000123', { method: 'cheque', reference: '000123' }],
    ['Kofi - 200 (for the widow)', { note: 'for the widow' }],
    ['Kofi - 2 crates of drinks', { kind: 'in_kind', item: '2 crates of drinks' }],
    ['Kofi - a goat and 100', { amountPesewas: 10000, item: 'a goat' }],
    ['P-1A2B3C4D Kofi 200', { provisionalNo: 'P-1A2B3C4D' }],
  ])('%s gives %j', (line, gift) => {
    expect(readText(line).rows[0].gift).toMatchObject({ contributorName: 'Kofi', ...gift });
  });

  test.each(
    Object.entries({
      'amount-several': [
        'Kofi 200 300',
        'Kofi 1 500',
        'Kofi 12 Ama 300',
        'Kofi,200,300',
        'Class of 1998 500',
        'Kofi 2000 - 500',
        'Kofi 50 (2x)',
      ],
      'amount-separators': ['Kofi - 1.500', 'Kofi 1,50', 'Kofi .50', '1.50 Kofi'],
      'amount-negative': ['Kofi - -200', 'Kofi: GHS -200'],
      'amount-not-a-number': ['Kofi 2k', 'Kofi 2 million'],
      'amount-empty': ['5. Kofi', 'Class of 1998', 'Kofi 2OO', 'Kofi - fifty cedis', 'Kofi 20/50'],
      'amount-may-be-count': ['Ama 5 tables', '50 tables from Ama', 'Kofi 500,000 old cedis'],
      'phone-too-short': ['Kofi 024555014 - 200'],
      'row-not-paid': ['Kofi pledged 200', 'Kofi - 200 (not paid)', 'Kofi 200 ❌'],
      'row-struck-out': ['~Kofi - 200~'],
      'row-may-be-talk': ['Levy is 200 each', 'I have sent 200', '3. Hearse - 500 paid to driver'],
      'row-may-be-total': ['Total Energies - 500'],
    }).flatMap(([code, lines]) => lines.map((line) => [line, code])),
  )('%s is asked about as %s', (line, code) =>
    expect(briefs(readText(line))).toEqual([`!${code}`]),
  );
});

describe('a whole list', () => {
  test('has subtotals and a grand total', () => {
    const { totals } = readText(
      '*Family*\nKofi 200\nAma 50\nSub-total: 250\n\n*Church*\nYaw 100\nChurch total = 110\nGRAND TOTAL (3 people): GHS 350',
    );
    expect(totals).toEqual([
      { line: 4, stated: 25000, sum: 25000 },
      { line: 8, stated: 11000, sum: 10000 },
      { line: 9, stated: 35000, sum: 35000 },
    ]);
  });

  test('can have its total at the top', () => {
    expect(readText('Total so far: 300\nKofi 200').totals).toEqual([
      { line: 1, stated: 30000, sum: 20000 },
    ]);
  });

  test.each([
    [
      'Funeral contributions - 2027\nSaturday 2nd January\nKofi 200\n2.',
      '-heading|-heading|Kofi 200',
    ],
    ['Pledges\nFamily\nKofi 200\nPaid\nAma 50', '-heading|-heading|!row-not-paid|-heading|Ama 50'],
    ['Kofi 200\nExpenses\nIce 35\nBalance: 165', 'Kofi 200|-heading|!row-under-expenses|-balance'],
    ['Kofi 200 ✅\nAma 50 ✅\nYaw 20', 'Kofi 200|Ama 50|!row-not-ticked'],
    ['7 Kofi 200\n8 Ama\n9 Yaw 20', 'Kofi 200|!amount-empty|Yaw 20'],
    ['1. Kofi 200\n2. Kofi 200\n1. Kofi 200', 'Kofi 200|Kofi 200|!row-repeated'],
    [
      '[2/1, 09:00] A: 1. Kofi 200\n[2/1, 09:30] B: 1. Kofi 200\n2. Ama 50',
      '-repeated-line|Kofi 200|Ama 50',
    ],
    [
      '[2/1, 09:00] A: 1. Kofi 50\n2. Esi 100\n[2/1, 09:30] B: 1. Nana 500\n2. Kofi 50\n3. Esi 100',
      'Kofi 50|Esi 100|Nana 500|!row-sent-before|!row-sent-before',
    ],
    [
      '[2/1, 09:00] A: 1. Kofi 50\n[2/1, 09:30] B: 1. Kofi 70\n[2/1, 09:40] C: 1. Kofi 70',
      'Kofi 50|-repeated-line|!row-sent-before',
    ],
  ])('%j is %s', (text, reading) => expect(briefs(readText(text)).join('|')).toBe(reading));

  test.each([
    ['(anonymous)', 'none'],
    ['- do not announce', 'none'],
    ['(name only)', 'name_only'],
    ['(old student)', null],
  ])('a line that ends %j is announced as %s', (remark, announce) =>
    expect(readText(`1. Kofi Mensah 500 ${remark}`).rows).toMatchObject([{ gift: { announce } }]),
  );
});

describe('alerts', () => {
  const mtn = ({ amount = '200.00', from = 'AMA OSEI', message = '1', id = '70000000011' } = {}) =>
    `Payment received for GHS ${amount} from ${from} Current Balance: GHS 8,642.97 . Available Balance: GHS 8,642.97. Reference: ${message}. Transaction ID: ${id}. TRANSACTION FEE: 0.00`;
  const second = mtn({ amount: '1,050.00', from: 'YAW ADU', id: '70000000012' });
  const phone = '+233205550142';

  function read(text) {
    const reading = readText(text);
    expect(JSON.stringify([openText(text), reading])).not.toContain('642');
    return reading;
  }

  test.each([
    [mtn(), { reference: '70000000011', note: null, givenOn: null }],
    [mtn({ message: 'refund of loan interest' }), { note: 'refund of loan interest' }],
    [mtn({ message: 'AMA OSEI ,233205550142,5 from VODAFONE' }), { contributorPhone: phone }],
    [
      'You have received 200.00 GHS from AMA OSEI (233205550142) on your mobile money account at 2027-01-02 11:30:29. Message from sender: . Your new balance: 8642.97 GHS. Financial Transaction Id: 70000000013.',
      { contributorPhone: phone, givenOn: '2027-01-02', reference: '70000000013' },
    ],
    [
      '0000010000000023 Confirmed. You have received GHS200.00 from 0205550142 - AMA OSEI on 2027-01-01 at 10:15:22. Your Telecel Cash balance is GHS8,642.97. Buy airtime for a bonus. Deposits are free.',
      { contributorPhone: phone, givenOn: '2027-01-01', reference: '0000010000000023' },
    ],
    [
      'Dear Customer, you have received GHS 200.00 from 0205550142 AMA OSEI. Trans ID: GM270102.0930.C00017. Date: 02/01/2027 09:30. Bal: 8642.97',
      { contributorPhone: phone, givenOn: '2027-01-02', reference: 'GM270102.0930.C00017' },
    ],
  ])('%s is a gift', (text, gift) => {
    const common = { contributorName: 'AMA OSEI', amountPesewas: 20000, method: 'mobile_money' };
    expect(read(text).rows).toMatchObject([{ gift: { ...common, ...gift } }]);
  });

  test.each([
    ['Cash Out made for GHS200.00 to ADOM VENTURES.', '-money-out'],
    ['0000010000000022 Confirmed. GHS33.50 sent to 0245550141 - YAW ADU.', '-money-out'],
    ['Dear Customer, you have sent GHS 55.00 to YAW ADU.', '-money-out'],
    ['Payment made for GHS 90.00 to CANOPY HIRE. Reference: deposit.', '-money-out'],
    ['Your payment of GHS 6.00 to MTN AIRTIME has been completed.', '-airtime'],
    ['You have received GHS 5.00 airtime from 0245550141.', '-airtime'],
    ['Dear customer, you have received GHS0.86 from Telecel Cash as interest earned.', '-interest'],
    ['You have received GHS 50.00 Qwikloan.', '-loan'],
    ['Your transfer of GHS 20.00 to YAW ADU has failed.', '-failed'],
    ['', '-balance'],
    ['Cash In received for GHS 90.00 from ADOM VENTURES.', '!alert-cash-in'],
    ['You have received GHS 29.99 from 0245550141.', '!name-empty'],
    ['Payment received for GHS 50.00 from ADOM LOAN STAFF.', '!alert-unknown'],
    ['An amount of GHS 20.00 has been credited to you.', '!alert-unknown'],
  ])('%j before a balance is %s', (text, reading) => {
    expect(briefs(read(`${text} Your new balance is GHS 8,642.97.`))).toEqual([reading]);
  });

  test.each([
    ['on lines of their own', `${mtn()}\n${second}`],
    ['run together', `${mtn()} ${second}`],
    ['forwarded in a chat', `[2/1, 09:00] Esi: ${mtn()}\n[2/1, 09:01] Esi: ${second}`],
    ...[20, 30, 35, 40, 50, 72].map((width) => [
      `wrapped at ${width}`,
      `${mtn()}\n\n${second}`.replace(new RegExp(`(.{1,${width}})(?: |$)`, 'gm'), '$1\n'),
    ]),
  ])('are told apart when %s', (_, text) => {
    expect(briefs(read(text))).toEqual(['AMA OSEI 200', 'YAW ADU 1050']);
    expect(read(text).rows.map(({ gift }) => gift.reference)).toEqual([
      '70000000011',
      '70000000012',
    ]);
  });

  test.each([
    ['a line of a list', 'Kofi 50', 'AMA OSEI 200|Kofi 50'],
    ['itself', mtn(), 'AMA OSEI 200|-repeated-alert'],
    ['its id with another amount', mtn({ amount: '20.00' }), 'AMA OSEI 200|!alert-id-repeated'],
    ['its reversal', 'Transaction 70000000011 has been reversed.', '!alert-reversed|-reversal'],
  ])('one can be followed by %s', (_, next, reading) => {
    expect(briefs(read(`${mtn()}\n${next}`)).join('|')).toBe(reading);
  });

  test("a sender's reference cannot pass for another alert", () => {
    const message = 'Payment received for GHS 900.00 from YAW';
    expect(briefs(read(mtn({ message })))).toEqual(['AMA OSEI 200']);
  });
});
