// The phones that are signed in to this account, and a way to sign out one that is lost.

import { useState } from 'react';
import { formatDate, formatDateTime } from '../../../../functions/domain/time';
import Button from '../../../components/common/Button';
import Card from '../../../components/common/Card';
import ConfirmSheet from '../../../components/common/ConfirmSheet';
import Screen from '../../../components/common/Screen';
import Stack from '../../../components/common/Stack';
import Tag from '../../../components/common/Tag';
import TitleAndDetail from '../../../components/common/TitleAndDetail';
import Waiting from '../../../components/common/Waiting';
import { useAnswer } from '../../../hooks/useAnswer';
import { t } from '../../../i18n';
import { listPhones, signOutPhone } from '../../../store/session/operations';

export default function PhonesScreen() {
  const { answer, problem, askAgain } = useAnswer(listPhones);
  const [chosen, setChosen] = useState(null);
  const nameOf = ({ phoneName }) => phoneName ?? t('phones.unnamed');

  return (
    <Screen title={t('phones.title')}>
      {answer ? null : <Waiting problem={problem} />}
      {answer?.phones.map((phone) => (
        <Card key={phone.sessionId} testID="phone">
          <Stack row>
            <TitleAndDetail
              title={nameOf(phone)}
              detail={t('phones.detail', {
                since: formatDateTime(phone.signedInAt),
                used: formatDate(phone.usedAt),
              })}
            />
          </Stack>
          {phone.isThis ? (
            <Tag tone="good" label={t('phones.this')} />
          ) : (
            <Button
              look="outline"
              label={t('phones.signOut.confirm')}
              onPress={() => setChosen(phone)}
            />
          )}
        </Card>
      ))}
      {chosen ? (
        <ConfirmSheet
          words="phones.signOut"
          params={{ name: nameOf(chosen) }}
          thunk={signOutPhone(chosen.sessionId)}
          onClose={() => {
            setChosen(null);
            askAgain();
          }}
        />
      ) : null}
    </Screen>
  );
}
