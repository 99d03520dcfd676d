// Where a collector stands: square, still holding cash or over, and what is not yet agreed.

import { formatMoney } from '../../../functions/domain/money';
import { t } from '../../i18n';
import Stack from '../common/Stack';
import Tag from '../common/Tag';

export default function HeldTags({ position: { held, waiting, disputed } }) {
  const tag = (words, tone, pesewas) =>
    pesewas > 0 ? (
      <Tag tone={tone} label={t(`collector.tags.${words}`, { amount: formatMoney(pesewas) })} />
    ) : null;
  return (
    <Stack row wrap gap="xs">
      {held === 0 ? <Tag tone="good" label={t('collector.tags.square')} /> : null}
      {tag('held', 'waiting', held)}
      {tag('surplus', 'bad', -held)}
      {tag('waiting', 'plain', waiting)}
      {tag('disputed', 'bad', disputed)}
    </Stack>
  );
}
