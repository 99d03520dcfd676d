// Putting a wrong entry right: an organiser voids or corrects it, anyone else asks. All work
// offline.

import { useNavigation, useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { hasOpenRequest } from '../../../functions/domain/entry';
import { useEvent } from '../../hooks/useEvent';
import { t } from '../../i18n';
import { requestVoid, voidContribution } from '../../store/entries/operations';
import Button from '../common/Button';
import MenuSheet from '../common/MenuSheet';
import ReasonSheet from '../forms/ReasonSheet';

/** @param {{ eventId: string, entry: Entry, guard?: * }} props `guard` is as for a Button */
export default function Corrections({ eventId, entry, guard }) {
  const navigation = useNavigation();
  const route = useRoute();
  const { may, takesEntries } = useEvent(eventId);
  const [sheet, setSheet] = useState(null);
  const [way, operation] = may('void') ? ['void', voidContribution] : ['ask', requestVoid];
  const words = `corrections.${way}`;
  const { status, receiptNo, conflictReason, replacedById } = entry;
  const stands = !['void', 'proposed'].includes(status) && !hasOpenRequest(entry);
  // A declined correction is void too, but its gift still counts under the old number.
  const wasInBooks = receiptNo || conflictReason || !entry.replacesId;
  const canReenter =
    status === 'void' ? wasInBooks && !replacedById : status === 'proposed' && !may('void');

  const close = () => setSheet(null);
  // A Record form further down the stack may hold a half-typed contribution, so it is not reused.
  const goTo = route.name === 'Record' ? navigation.popTo : navigation.replace;
  const reenter = () => goTo('Record', { eventId, replacing: entry });
  const button = (label, onPress) => (
    <Button grow look="quiet" label={t(label)} guard={guard} onPress={onPress} />
  );
  const choice = (name, icon, onPress) => ({
    icon,
    title: t(`${words}.${name}`),
    detail: t(`corrections.details.${name}`),
    onPress,
  });

  return (
    <>
      {stands ? button(`${words}.open`, () => setSheet('choice')) : null}
      {canReenter && takesEntries ? button('corrections.reenter', reenter) : null}
      {sheet === 'choice' && stands ? (
        <MenuSheet
          title={t('corrections.title')}
          choices={[
            takesEntries && choice('reenter', 'pencil-outline', reenter),
            choice('only', 'cancel', () => setSheet('reason')),
          ]}
          onClose={close}
        />
      ) : null}
      {sheet === 'reason' ? (
        <ReasonSheet
          words={words}
          save={({ reason }) => operation({ eventId, contributionId: entry.id, reason })}
          onClose={close}
        />
      ) : null}
    </>
  );
}
