// Tells the user when their phone's clock is wrong.

import { formatDateTime } from '../../../functions/domain/time';
import { useClock } from '../../hooks/useClock';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import Notice from './Notice';

export default function ClockNotice() {
  const { source } = useClock();
  const { now } = useServices();
  return (
    <Notice
      tone="waiting"
      text={source && t(`clock.${source}`, { shown: formatDateTime(now()) })}
    />
  );
}
