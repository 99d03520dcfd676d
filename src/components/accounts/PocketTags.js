// What is not right or not yet agreed about a pocket. Draws nothing when all is well.

import { unagreedOf } from '../../../functions/domain/accounts';
import { describeSum, isNothing } from '../../../functions/domain/accounts/sums';
import { t } from '../../i18n';
import Tag from '../common/Tag';

const isBelowZero = ({ pesewas, cheques, foreign }) =>
  [pesewas - cheques, cheques, ...Object.values(foreign)].some((amount) => amount < 0);

/** @param {{ pocket: Account }} props */
export default function PocketTags({ pocket }) {
  if (pocket.party.kind === 'unstated')
    return <Tag tone="waiting" label={t('accounts.unstated')} />;
  function unagreed(answer, tone) {
    const sum = unagreedOf(pocket, answer);
    if (isNothing(sum)) return null;
    return <Tag tone={tone} label={t(`accounts.${answer}`, { sum: describeSum(sum) })} />;
  }
  return (
    <>
      {isBelowZero(pocket) ? <Tag tone="bad" label={t('accounts.belowZero')} /> : null}
      {unagreed('waiting', 'plain')}
      {unagreed('disputed', 'bad')}
    </>
  );
}
