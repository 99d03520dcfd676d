// Where the money came from, in four ways. Tapping a bar opens its contributions.

import { METHOD_NAMES } from '../../../functions/domain/entry';
import { memberName } from '../../../functions/domain/event';
import { formatDate } from '../../../functions/domain/time';
import { useReckoning } from '../../hooks/useBook';
import { t } from '../../i18n';
import { selectSubtotals } from '../../store/book/reckonings';
import Bars from './Bars';

/** `onOpen` is given the list's filters. */
export default function Subtotals({ event, onOpen }) {
  const { byCollector, byGivenTo, byMethod, byDay } = useReckoning(selectSubtotals, event.id);
  return (
    <>
      <Bars
        title={t('accounts.byCollector')}
        rows={byCollector}
        nameOf={(id) => memberName(event, id)}
        onOpen={(collector) => onOpen({ collector })}
      />
      <Bars
        title={t('accounts.byGivenTo')}
        rows={byGivenTo}
        nameOf={(name) => name || t('common.notStated')}
        onOpen={(givenTo) => onOpen({ givenTo })}
      />
      <Bars
        title={t('accounts.byMethod')}
        rows={byMethod.filter(({ key }) => key)}
        nameOf={(method) => METHOD_NAMES[method]}
        onOpen={(method) => onOpen({ method })}
      />
      <Bars
        title={t('accounts.byDay')}
        rows={byDay}
        nameOf={formatDate}
        onOpen={(day) => onOpen({ firstDay: day, lastDay: day })}
      />
    </>
  );
}
