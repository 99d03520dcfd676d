// The name that an event's text messages come from.

const { ensure } = require('./refusal');
const { cleanText } = require('./text');

// Networks, mobile money, banks and government bodies: a message from one of these could defraud.
// Long names are refused wherever they stand in the sender name.
const RESERVED_PARTS =
  /mtn|telecel|vodafone|vodacash|airtel|tigocash|mobilemoney|mobmoney|zeepay|hubtel|expresspay|paystack|stanbic|stanchart|fidelity|zenith|socgen|omnibsic|ghipss|ssnit|police|govt|govgh|ghgov|ghanagov|government|ministry|parliament|ghanapost|ghanacard|ghanapay|bank(?!ole|as)/;
// Short ones occur inside real names (Grace, Antigo, Momodu), so they must stand alone or with a
// tag.
const RESERVED_WORDS =
  /^(?:my|the|gh)?(?:momo|tigo|voda|glo|at|atmoney|gmoney|gcb|adb|nib|cbg|uba|umb|fnb|fbn|gtb|bog|boa|cal|absa|access|republic|gra|nia|nca|ec|ecg|gwcl?|nhi[sa]|dvla|ges|ghs|gov|eoco)(?:gh|ghana|pay|cash|money|alerts?|info|sms|app|promo|online|mobile|ltd|plc)?\d*$/;

/**
 * 3 to 11 letters and digits, starting with a letter, and no institution's name.
 * @type {ValueReader<string>}
 */
function readSenderName(value) {
  const name = cleanText(value);
  ensure(/^[A-Za-z0-9]*$/.test(name), 'sender-characters');
  ensure(name.length >= 3 && name.length <= 11, 'sender-length');
  ensure(/^[A-Za-z]/.test(name), 'sender-start');
  const lower = name.toLowerCase();
  const undisguised = lower.replace(/[01345]/g, (digit) => 'oi-eas'[digit]);
  const reserved = (text) => RESERVED_PARTS.test(text) || RESERVED_WORDS.test(text);
  ensure(!reserved(lower) && !reserved(undisguised), 'sender-reserved');
  return name;
}

module.exports = { readSenderName };
