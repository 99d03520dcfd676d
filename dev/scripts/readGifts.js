// Prints the app's own reading of a list as JSON: npm run -s read-gifts -- FILE

const { readFile } = require('node:fs/promises');
const { resolve } = require('node:path');
const { createInstance } = require('i18next');
const { describeGift } = require('../../functions/domain/entry');
const { formatMoney } = require('../../functions/domain/money');
const { Refusal } = require('../../functions/domain/refusal');
const { toDay } = require('../../functions/domain/time');
const translation = require('../../src/i18n/locales/en.json');
const { openFile, readRows } = require('../../src/lists');

const i18n = createInstance();
i18n.init({
  lng: 'en',
  resources: { en: { translation } },
  initAsync: false,
  interpolation: { escapeValue: false },
});

const errorText = ({ code, params }) => i18n.t(`errors.${code}`, params);
const placeOf = ({ sheet, line }) => (sheet ? `Sheet “${sheet}”, row ${line}` : `Row ${line}`);

const printedGift = ({ gift }) => ({
  name: gift.contributorName,
  pesewas: gift.amountPesewas,
  phone: gift.contributorPhone,
  reference: gift.reference,
  day: gift.givenOn,
  ...(gift.kind !== 'cedis' && { notCedis: describeGift(gift) }),
});

const faultText = (row) => `${placeOf(row)} (${row.text}): ${errorText(row.fault)}`;

const totalText = (total) =>
  `${placeOf(total)}: The list's total is ${formatMoney(total.stated)}, but its gifts add up to ${formatMoney(total.sum)}.`;

async function main([file]) {
  if (!file) throw new Error('Usage: npm run -s read-gifts -- FILE');
  // npm runs a script in the project's root, and says where it was called from.
  const bytes = await readFile(resolve(process.env.INIT_CWD ?? '', file));
  const { rows, totals } = readRows(await openFile(bytes, file), { today: toDay(Date.now()) });
  const gifts = rows.filter(({ gift }) => gift).map(printedGift);
  const problems = [
    ...rows.filter(({ fault }) => fault).map(faultText),
    ...totals.filter(({ stated, sum }) => stated !== sum).map(totalText),
  ];
  console.log(JSON.stringify({ gifts, problems }, null, 2));
  const notCedis = gifts.filter((gift) => gift.notCedis).length;
  if (notCedis) console.warn(`Warning: gifts that are foreign notes or in kind: ${notCedis}.`);
  if (problems.length)
    console.warn(`Warning: rows to check, under "problems": ${problems.length}.`);
}

main(process.argv.slice(2)).catch((error) => {
  console.error(error instanceof Refusal ? errorText(error) : error.message);
  process.exitCode = 1;
});
