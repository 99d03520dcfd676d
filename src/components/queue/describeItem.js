// A queued item in words.

import { describeGift, provisionalNumber } from '../../../functions/domain/entry';
import { t } from '../../i18n';
import { isEntry } from '../../store/queue/slice';

/** @returns {{ title: string, detail: string }} what kind of thing it is, and which one */
export function describeItem(item) {
  const { id, type, data } = item;
  const { name, gift } = isEntry(item)
    ? { name: data.contributorName, gift: data }
    : (item.about ?? {});
  const parts = [name, gift && describeGift(gift), isEntry(item) && provisionalNumber(id)];
  return {
    title: t(`queue.types.${data.replacesId ? 'correction' : type}`),
    detail: parts.filter(Boolean).join(' · '),
  };
}
