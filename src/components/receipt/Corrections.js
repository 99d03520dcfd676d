// Putting a wrong entry right: an organiser voids or corrects it, anyone else asks. All work offline.

import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { hasOpenRequest } from '../../../functions/domain/entry';
import { useEvent } from '../../hooks/useEvent';
import { t } from '../../i18n';
import { requestVoid, voidContribution } from '../../store/entries/operations';
import Button from '../common/Button';
import Stack from '../common/Stack';
import ReasonSheet from '../forms/ReasonSheet';

export default function Corrections({ eventId, entry }) {
  const navigation = useNavigation();
  const { may, takesEntries } = useEvent(eventId);
  const [asking, setAsking] = useState(false);
  const [words, operation] = may('void') ? ['void', voidContribution] : ['ask', requestVoid];
  const { status, receiptNo, conflictReason, replacedById, voidRequest } = entry;
  const stands = !['void', 'proposed'].includes(status) && !hasOpenRequest(entry);
  // A declined correction is void too, but its gift still counts under the old number.
  const wasInBooks = receiptNo || conflictReason || !entry.replacesId;
  const canReenter =
    status === 'void' ? wasInBooks && !replacedById : status === 'proposed' && !may('void');

  const reenter = () => navigation.popTo('Record', { eventId, replacing: entry });
  const button = (label, onPress) => (
    <Button grow look="outline" label={t(`corrections.${label}`)} onPress={onPress} />
  );
  const link = (label, id) =>
    id ? button(label, () => navigation.push('Receipt', { eventId, id })) : null;

  return (
    <Stack row wrap>
      {stands ? button(`${words}.only`, () => setAsking(true)) : null}
      {stands && takesEntries ? button(`${words}.reenter`, reenter) : null}
      {canReenter && takesEntries ? button('reenter', reenter) : null}
      {link('openOld', entry.replacesId)}
      {link('openNew', replacedById ?? (hasOpenRequest(entry) && voidRequest.replacementId))}
      {asking ? (
        <ReasonSheet
          words={`corrections.${words}`}
          save={({ reason }) => operation({ eventId, contributionId: entry.id, reason })}
          onClose={() => setAsking(false)}
        />
      ) : null}
    </Stack>
  );
}
