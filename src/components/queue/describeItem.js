// A queued item in words.

import { describeGift, provisionalNumber } from '../../../functions/domain/entry';
import { t } from '../../i18n';
import { isEntry, sizeOf } from '../../store/queue/slice';
import { dotted } from '../../utils/dotted';

/**
 * @param {QueueItem} item
 * @returns {{ title: string, detail: string }} what kind of thing it is, and which one
 */
export function describeItem(item) {
  const { id, type, data } = item;
  const count = sizeOf(item);
  const parts = isEntry(item)
    ? [data.contributorName, describeGift(data), provisionalNumber(id)]
    : [item.about?.name, item.about?.sum, count > 1 && t('queue.records', { count })];
  return {
    title: t(`queue.types.${data.replacesId ? 'correction' : type}`),
    detail: dotted(...parts),
  };
}
