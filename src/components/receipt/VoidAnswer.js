// An organiser's two answers to a request for a void.

import { t } from '../../i18n';
import { callServer } from '../../store/server';
import Answers from '../common/Answers';

export default function VoidAnswer({ eventId, contributionId }) {
  return (
    <Answers
      no={t('corrections.decline')}
      yes={t('corrections.grant')}
      answer={(grant) => callServer('answerVoidRequest', { eventId, contributionId, grant })}
    />
  );
}
