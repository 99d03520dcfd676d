// Accepts or declines an invitation.

import { useNavigation } from '@react-navigation/native';
import { t } from '../../i18n';
import { answerInvitation } from '../../store/team/operations';
import Answers from '../common/Answers';

/** @param {{ eventId: string }} props */
export default function InvitationAnswers({ eventId }) {
  const navigation = useNavigation();
  // The invitation, and these buttons with it, may be gone before the answer comes.
  const answer = (accept) => async (dispatch) => {
    await dispatch(answerInvitation({ eventId, accept }));
    if (accept && navigation.isFocused()) navigation.navigate('Events');
  };
  return <Answers no={t('inbox.decline')} yes={t('inbox.accept')} answer={answer} />;
}
