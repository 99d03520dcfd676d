// What hangs over an entry: a conflict, a request, a change that is not yet sent, or another
// version.

import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { CONFLICT_REASONS, hasOpenRequest } from '../../../functions/domain/entry';
import { useEvent } from '../../hooks/useEvent';
import { t } from '../../i18n';
import { selectEntry, selectHasUnsyncedChange } from '../../store/book/selectors';
import { selectEventOrTrace } from '../../store/events/selectors';
import RequestDetails from '../attention/RequestDetails';
import Card from '../common/Card';
import MenuRow from '../common/MenuRow';
import Notice from '../common/Notice';
import AdmitButton from '../contributions/AdmitButton';

/** @param {{ eventId: string, entry: Entry }} props */
export default function EntryNotices({ eventId, entry }) {
  const { may } = useEvent(eventId);
  const { id, status, voidRequest } = entry;
  const event = useSelector((state) => selectEventOrTrace(state, eventId));
  const isUnsynced = useSelector((state) => selectHasUnsyncedChange(state, eventId, id));
  const proposal = useSelector((state) => selectEntry(state, eventId, voidRequest?.replacementId));
  const isDeclined = voidRequest?.status === 'declined' && status !== 'void';
  const navigation = useNavigation();
  const versions = [
    ['openOld', entry.replacesId],
    ['openNew', entry.replacedById ?? (hasOpenRequest(entry) && voidRequest.replacementId)],
  ].filter(([, other]) => other);
  return (
    <>
      <Notice tone="waiting" text={isUnsynced && t('corrections.unsynced')} />
      <Notice tone="waiting" text={status === 'conflict' && CONFLICT_REASONS[entry.conflictReason]}>
        {may('admit') ? <AdmitButton eventId={eventId} entry={entry} /> : null}
      </Notice>
      <Notice tone="waiting" text={status === 'proposed' && t('corrections.proposed')} />
      <Notice tone="waiting" text={hasOpenRequest(entry) && t('requests.open')}>
        {voidRequest ? <RequestDetails event={event} entry={entry} proposal={proposal} /> : null}
      </Notice>
      <Notice text={isDeclined && t('requests.declined', { reason: voidRequest.reason })} />
      {versions.map(([words, other]) => (
        <Card key={words} flush>
          <MenuRow
            icon="swap-horizontal"
            title={t(`corrections.${words}`)}
            onPress={() => navigation.push('Receipt', { eventId, id: other })}
          />
        </Card>
      ))}
    </>
  );
}
