// Where the money came from. Tapping a bar opens its contributions.

import { useSelector } from 'react-redux';
import { METHOD_NAMES } from '../../../functions/domain/entry';
import { formatDate } from '../../../functions/domain/time';
import { useReckoning } from '../../hooks/useBook';
import { t } from '../../i18n';
import { selectOccasions, selectSubtotals } from '../../store/money/selectors';
import Bars from './Bars';

/** @param {{ scope: Scope, open: Open }} props */
export default function Subtotals({ scope: { eventId, all }, open }) {
  const { byOccasion, byGivenTo, byMethod, byDay } = useReckoning(selectSubtotals, eventId, all);
  const occasions = useSelector((state) => selectOccasions(state, eventId, all));
  const list = (filters) => open('Contributions', { filters });
  if (all) {
    return (
      <Bars
        title={t('accounts.byOccasion')}
        rows={byOccasion}
        nameOf={(key) => occasions.find(({ id }) => id === key)?.name}
        onOpen={(id) => open('Contributions', { eventId: id })}
      />
    );
  }
  return (
    <>
      <Bars
        title={t('accounts.byGivenTo')}
        rows={byGivenTo.some(({ key }) => key) ? byGivenTo : []}
        nameOf={(name) => name || t('common.notStated')}
        onOpen={(givenTo) => list({ givenTo })}
      />
      <Bars
        title={t('accounts.byMethod')}
        rows={byMethod.filter(({ key }) => key)}
        nameOf={(method) => METHOD_NAMES[method]}
        onOpen={(method) => list({ method })}
      />
      <Bars
        title={t('accounts.byDay')}
        rows={byDay}
        nameOf={formatDate}
        onOpen={(day) => list({ firstDay: day, lastDay: day })}
      />
    </>
  );
}
