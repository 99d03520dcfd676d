// Where a collector stands: square, still holding cash or over, and what is not yet agreed.

import { formatMoney } from '../../../functions/domain/money';
import { t } from '../../i18n';
import Stack from '../common/Stack';
import Tag from '../common/Tag';

/** Someone who is `unheard` may hold gifts that are still on their own phone. */
export default function HeldTags({ position: { inHand, waiting, disputed }, unheard }) {
  const [squareTone, square] = unheard ? ['plain', 'nothingKnown'] : ['good', 'square'];
  const tag = (words, tone, pesewas) =>
    pesewas > 0 ? (
      <Tag tone={tone} label={t(`collector.tags.${words}`, { amount: formatMoney(pesewas) })} />
    ) : null;
  return (
    <Stack row wrap gap="xs">
      {inHand === 0 ? <Tag tone={squareTone} label={t(`collector.tags.${square}`)} /> : null}
      {tag('inHand', 'waiting', inHand)}
      {tag('surplus', 'bad', -inHand)}
      {tag('waiting', 'plain', waiting)}
      {tag('disputed', 'bad', disputed)}
    </Stack>
  );
}
