// Asks before closing an event, and names those whose phones may still hold gifts.

import { formatDateTime } from '../../../functions/domain/time';
import { useNotHeardFrom } from '../../hooks/useNotHeardFrom';
import { t } from '../../i18n';
import { closeEvent } from '../../store/events/operations';
import ConfirmSheet from '../common/ConfirmSheet';
import Line from '../common/Line';
import Notice from '../common/Notice';

export default function CloseSheet({ event, onClose }) {
  const unheard = useNotHeardFrom(event);
  return (
    <ConfirmSheet
      words="settings.closeEvent"
      thunk={closeEvent({ eventId: event.id })}
      onClose={onClose}
    >
      <Notice tone="waiting" text={unheard.length > 0 && t('settings.closeEvent.unheard')}>
        {unheard.map(({ id, name, syncedAt }) => (
          <Line
            key={id}
            prose
            label={name}
            value={syncedAt ? formatDateTime(syncedAt) : t('common.never')}
          />
        ))}
      </Notice>
    </ConfirmSheet>
  );
}
