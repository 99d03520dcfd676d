// Pasted text, cut into the lines of a list and the mobile-money alerts among them.

const { LIMITS } = require('../../functions/domain/limits');
const { cleanText } = require('../../functions/domain/text');
const { alertDrafts } = require('./alerts');
const { carriesOn, cutAtAlerts, isAlert } = require('./alertText');
const { ensureRows } = require('./bounds');
const { lineDrafts } = require('./lines');
const { saysSomething } = require('./words');

/**
 * @typedef {{ line: number, text: string, message: number, alert: boolean }} Passage `message`
 *   counts the copied chat messages up to it
 */

const DAY = '\\d{1,4}[/.-]\\d\\d?(?:[/.-]\\d{1,4})?';
const CLOCK = '\\d\\d?[:.]\\d\\d(?:[:.]\\d\\d)?(?: ?[ap]\\.? ?m\\.?)?';
const WHEN = `(?:${DAY},? ${CLOCK}|${CLOCK}(?:,? ${DAY})?)`;
// When a message was sent and by whom, which is neither when a gift was given nor by whom.
const STAMP = new RegExp(`^(?:\\[${WHEN}\\]|${DAY}, ${CLOCK} -) ?(?:[^:]{1,60}:(?: |$))?`, 'i');

/** @returns {Passage[]} */
function passagesOf(pasted) {
  const passages = [];
  let message = 0;
  let open = null;
  pasted.split('\n').forEach((written, at) => {
    const stamped = written && cleanText(written);
    const line = stamped.replace(STAMP, '');
    if (line !== stamped) message += 1;
    if (line !== stamped || !line) open = null;
    if (!saysSomething(line)) return;
    for (const text of cutAtAlerts(line)) {
      if (open && open.text.length <= LIMITS.alert && carriesOn(open.text, text)) {
        open.text += ` ${text}`;
      } else {
        const passage = { line: at + 1, text, message, alert: isAlert(text) };
        ensureRows(passages.push(passage));
        open = passage.alert ? passage : null;
      }
    }
  });
  return passages;
}

/**
 * @param {string} pasted with `\n` at its lines' ends
 * @returns {RowDraft[]} which hold no wallet's balance
 */
function pastedDrafts(pasted) {
  const passages = passagesOf(pasted);
  return [
    ...alertDrafts(passages.filter(({ alert }) => alert)),
    ...lineDrafts(passages.filter(({ alert }) => !alert)),
  ].sort((a, b) => a.line - b.line);
}

module.exports = { pastedDrafts };
