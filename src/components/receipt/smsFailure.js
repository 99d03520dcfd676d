// What to say of a failed message: why it failed, and whether it will go by itself.

import { isStillWanted, isWaiting } from '../../../functions/domain/messageState';
import { smsFault } from '../../../functions/domain/smsFaults';
import { formatTime } from '../../../functions/domain/time';
import { t } from '../../i18n';

/**
 * @param {Message} message one with an `error`
 * @param {Entry} entry the entry that it is about
 * @returns {{ status: 'waiting' | 'failed', text: string }}
 */
export function describeFailure(message, entry) {
  const cause = smsFault(message.error).text;
  if (!isWaiting(message)) return { status: 'failed', text: cause };
  // The server marks it as stopped only when it next comes due.
  if (!isStillWanted(message, entry)) return { status: 'failed', text: smsFault('voided').text };
  return { status: 'waiting', text: t('sms.nextTry', { cause, time: formatTime(message.dueAt) }) };
}
