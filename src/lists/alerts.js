// MTN MoMo, Telecel Cash and AT Money alerts: which are money received, and what those say.

const { LIMITS } = require('../../functions/domain/limits');
const { MONEY, withoutBalance } = require('./alertText');
const { DATE } = require('./days');
const { PHONE, trimmed } = require('./lineParts');

const pattern = (source, flags = 'i') => new RegExp(source, flags);

const ID_LABEL = '(?:financial )?(?:transaction|trans|txn)\\.? ?id';
const NEXT_PART = `(?:(?:current|available|new) )?bal(?:ance)?\\b|your\\b|${ID_LABEL}|(?:transaction )?fee\\b|date:`;
const RECEIVED = pattern(
  `received(?: for| of|:| an amount of| payment of)? (${MONEY})|(${MONEY}) (?:has been |was )?received`,
);
const AMOUNT = pattern(MONEY);
const SENDER = pattern(
  `\\bfrom:? (.*?)(?=\\b(?:${NEXT_PART}|(?:on|at) (?:\\d|your)|on (?:mtn|telecel|vodafone|at)\\b|with transaction|as (?:an? )?(?:interest|loan|bonus|refund)|ref(?:erence)?\\b|message\\b)|$)`,
);
const MESSAGE = pattern(
  `(?<!transaction )\\b(?:ref(?:erence)?|message(?: from sender)?): ?(.*?)(?=[.,] ?(?:${NEXT_PART})|${ID_LABEL}|(?:current|available) bal|\\. sendi|$)`,
);
const ID = pattern(
  `\\b${ID_LABEL}(?: is)?[:. ]*([a-z]*-?\\d(?:[\\w.-]*\\d)?[a-z]*)|(\\d{10,20}) confirmed`,
);
const DAY = pattern(`(?<![\\w.,/-])${DATE}(?![\\w/])`);
// Between networks the sender is the network, and the person is in the reference.
const NETWORK =
  /^(?:mtn|telecel|vodafone|airtel ?tigo|at)(?: (?:mobile ?money|momo|cash|money|push|pull))*$|interop|\bova$/i;
const BETWEEN_NETWORKS = /^([^,]+),\s?(233\d{9}),(.*?)(?: from \w+)?$/i;

const NO_GIFTS = [
  ['reversal', /\brevers(?:al|ed)\b|\brefund/i],
  ['failed', /\bfailed\b|unsuccessful|insufficient|not successful/i],
  ['interest', /\binterest\b/i],
  ['airtime', /\b(?:airtime|bundle|bonus)\b/i],
  ['loan', /loan\b/i],
];
const MONEY_OUT =
  /\b(?:made|sent|paid|transferred|withdrawn|withdrawal|bought|purchased?|debited|cash[ -]?out)\b|\b(?:payment|transfer) (?:of|for) \S+ ?\S* to\b/i;

const noGiftIn = (text) => NO_GIFTS.find(([, words]) => words.test(text))?.[0];

function senderOf(text, message) {
  const afterNetwork = text.slice(Math.max(0, text.search(/\btransfer from:/i)));
  const sender = SENDER.exec(afterNetwork)?.[1] ?? '';
  const [, person = '', number = '', words = message] = BETWEEN_NETWORKS.exec(message) ?? [];
  const name = trimmed(sender.replace(PHONE, ' ').replace(/mobile money wallet/i, ' '));
  return {
    contributorName: NETWORK.test(name) ? trimmed(person) : name,
    contributorPhone: PHONE.exec(sender)?.[0] ?? number,
    note: /\p{L}{2}/u.test(words) ? trimmed(words).slice(0, LIMITS.note) : '',
  };
}

/** What one alert says. The sender's own message has no say in what kind it is. */
function readAlert(whole) {
  const message = MESSAGE.exec(whole)?.[1] ?? '';
  const text = whole.replace(MESSAGE, 'Ref');
  const received = RECEIVED.exec(text);
  // Advertisements follow the balance.
  const head = received ? text.split(/\bbal(?:ance)?\b/i)[0] : whole;
  const skipped = noGiftIn(received ? head.replace(SENDER, '') : head);
  if (skipped) return { skipped };
  const isDeposit = /\bcash[ -]?in\b|\bdeposit/i.test(text.split(/\b(?:from|to|balance)\b/i)[0]);
  if (!received && !isDeposit && MONEY_OUT.test(text) && !/sent you/i.test(text)) {
    return { skipped: 'money-out' };
  }
  if (!AMOUNT.test(text) && /\bbal/i.test(text) && !/received/i.test(text)) {
    return { skipped: 'balance' };
  }
  const [, labelled, leading] = ID.exec(text) ?? [];
  const typed = {
    ...senderOf(text, message),
    amountPesewas: received?.[1] ?? received?.[2] ?? '',
    givenOn: DAY.exec(text)?.[0] ?? '',
    method: 'mobile_money',
    reference: leading ?? labelled ?? '',
  };
  if (isDeposit) {
    // It names the agent, who may have been handed a gift or the wallet's owner's own cash.
    return {
      typed: {
        ...typed,
        contributorName: '',
        contributorPhone: '',
        amountPesewas: AMOUNT.exec(text)?.[0] ?? '',
      },
      fault: { code: 'alert-cash-in', field: 'contributorName' },
    };
  }
  // A sender with "Loan" in its name may be lending, or giving.
  return received && !noGiftIn(head) ? { typed } : { typed, fault: { code: 'alert-unknown' } };
}

/**
 * @param {Passage[]} passages
 * @returns {RowDraft[]}
 */
function alertDrafts(passages) {
  const seen = new Map();
  const drafts = passages.map(({ line, text: whole }) => {
    const text = withoutBalance(whole.slice(0, LIMITS.alert));
    if (whole.length > LIMITS.alert) return { line, text, fault: { code: 'row-too-long' } };
    const draft = { line, text, ...readAlert(text) };
    if (draft.skipped) return draft;
    // With no id, the balance tells two equal gifts from one alert pasted twice.
    const key = draft.typed.reference || whole;
    const earlier = seen.get(key);
    if (!earlier) {
      seen.set(key, draft);
      return draft;
    }
    if (earlier.typed.amountPesewas === draft.typed.amountPesewas) {
      return { ...draft, skipped: 'repeated-alert' };
    }
    const params = { line: earlier.line };
    return { ...draft, fault: { code: 'alert-id-repeated', params, field: 'reference' } };
  });
  const reversals = drafts.filter(({ skipped }) => skipped === 'reversal');
  const reversed = new Set(reversals.flatMap(({ text }) => text.match(/\w[\w.-]{5,}\w/g) ?? []));
  return drafts.map((draft) =>
    reversed.has(draft.typed?.reference) ? { ...draft, fault: { code: 'alert-reversed' } } : draft,
  );
}

module.exports = { alertDrafts };
