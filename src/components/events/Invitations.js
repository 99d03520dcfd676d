// The events that the user is invited to.

import { noticeText } from '../../../functions/domain/noticeText';
import { useFeed } from '../../hooks/useFeed';
import { t } from '../../i18n';
import AppText from '../common/AppText';
import Card from '../common/Card';
import InvitationAnswers from '../inbox/InvitationAnswers';

export default function Invitations() {
  return useFeed('invitations').rows?.map((item) => (
    <Card key={item.id} title={t('inbox.kinds.invite')} testID="invitation">
      <AppText type="title">{item.eventName}</AppText>
      <AppText>{noticeText(item)}</AppText>
      <InvitationAnswers eventId={item.eventId} />
    </Card>
  ));
}
