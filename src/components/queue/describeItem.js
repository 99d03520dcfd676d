// A queued item in words.

import { describeGift, provisionalNumber } from '../../../functions/domain/entry';
import { t } from '../../i18n';
import { isEntry } from '../../store/queue/slice';
import { dotted } from '../../utils/dotted';

/** @returns {{ title: string, detail: string }} what kind of thing it is, and which one */
export function describeItem(item) {
  const { id, type, data } = item;
  const parts = isEntry(item)
    ? [data.contributorName, describeGift(data), provisionalNumber(id)]
    : [item.about?.name, item.about?.sum];
  return {
    title: t(`queue.types.${data.replacesId ? 'correction' : type}`),
    detail: dotted(...parts),
  };
}
