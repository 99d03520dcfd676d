// Names the members whose phones may still hold gifts. Draws nothing if there are none.

import { formatDateTime } from '../../../functions/domain/time';
import { useNotHeardFrom } from '../../hooks/useNotHeardFrom';
import { t } from '../../i18n';
import Line from '../common/Line';
import Notice from '../common/Notice';

/** @param {{ event: Event }} props */
export default function UnheardNotice({ event }) {
  const unheard = useNotHeardFrom(event);
  return (
    <Notice tone="waiting" text={unheard.length > 0 && t('team.unheard')}>
      {unheard.map(({ id, name, syncedAt }) => (
        <Line
          key={id}
          prose
          label={name}
          value={syncedAt ? formatDateTime(syncedAt) : t('common.never')}
        />
      ))}
    </Notice>
  );
}
