// Putting a wrong entry right: an organiser voids it, anyone else asks. Both work offline.

import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useEvent } from '../../hooks/useEvent';
import { t } from '../../i18n';
import { queueAction } from '../../store/outbox/queue';
import Button from '../common/Button';
import Stack from '../common/Stack';
import ReasonSheet from '../forms/ReasonSheet';

export default function Corrections({ entry }) {
  const navigation = useNavigation();
  const { id: contributionId, eventId } = entry;
  const { may, takesEntries } = useEvent(eventId);
  const [asking, setAsking] = useState(null);
  const [words, type] = may('void') ? ['void', 'voidContribution'] : ['ask', 'requestVoid'];
  const stands = entry.status !== 'void' && entry.voidRequest?.status !== 'open';

  const reenter = () => navigation.popTo('Record', { eventId, replacing: entry });
  const save =
    ({ reason }) =>
    async (dispatch) => {
      await dispatch(queueAction(type, { eventId, contributionId, reason }));
      if (asking === 'reenter') reenter();
    };

  const button = (label, onPress) => (
    <Button grow look="outline" label={t(`corrections.${label}`)} onPress={onPress} />
  );
  const link = (label, id) =>
    id ? button(label, () => navigation.push('Receipt', { eventId, id })) : null;

  return (
    <Stack row wrap>
      {stands ? button(`${words}.only`, () => setAsking('only')) : null}
      {stands && takesEntries ? button(`${words}.reenter`, () => setAsking('reenter')) : null}
      {!stands && takesEntries && !entry.replacedById ? button('reenter', reenter) : null}
      {link('openOld', entry.replacesId)}
      {link('openNew', entry.replacedById)}
      {asking ? (
        <ReasonSheet words={`corrections.${words}`} save={save} onClose={() => setAsking(null)} />
      ) : null}
    </Stack>
  );
}
