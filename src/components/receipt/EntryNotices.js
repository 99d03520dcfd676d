// What hangs over an entry: a conflict, a request for a void, or a void that is not yet sent.

import { useEvent } from '../../hooks/useEvent';
import { t } from '../../i18n';
import Notice from '../common/Notice';
import AdmitButton from '../contributions/AdmitButton';
import VoidAnswer from './VoidAnswer';

export default function EntryNotices({ entry }) {
  const { may } = useEvent(entry.eventId);
  const request = entry.status !== 'void' && entry.voidRequest;
  return (
    <>
      <Notice tone="waiting" text={entry.voidUnsynced && t('corrections.voidUnsynced')} />
      <Notice
        tone="waiting"
        text={entry.status === 'conflict' && t(`conflicts.reasons.${entry.conflictReason}`)}
      >
        {may('admit') ? <AdmitButton entry={entry} /> : null}
      </Notice>
      <Notice
        tone="waiting"
        text={request && t(`corrections.request.${request.status}`, { reason: request.reason })}
      >
        {request?.status === 'open' && may('void') ? (
          <VoidAnswer eventId={entry.eventId} contributionId={entry.id} />
        ) : null}
      </Notice>
    </>
  );
}
