// Deletes the account, after shared events are handed over and the user has typed the word.

import { useSelector } from 'react-redux';
import { deletionPlan } from '../../../../functions/domain/event';
import { DELETE_WORD } from '../../../../functions/domain/schemas';
import AppText from '../../../components/common/AppText';
import Card from '../../../components/common/Card';
import MenuRow from '../../../components/common/MenuRow';
import Notice from '../../../components/common/Notice';
import Screen from '../../../components/common/Screen';
import Waiting from '../../../components/common/Waiting';
import Submit from '../../../components/forms/Submit';
import TextField from '../../../components/forms/TextField';
import { useAction } from '../../../hooks/useAction';
import { useFeed } from '../../../hooks/useFeed';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { t } from '../../../i18n';
import { exportLedger } from '../../../store/sharing/operations';
import { selectUid } from '../../../store/session/slice';
import { deleteAccount } from '../../../store/session/operations';

export default function DeleteAccountScreen({ navigation }) {
  const uid = useSelector(selectUid);
  const { rows, problem } = useFeed('events');
  const form = useSchemaForm('deletion', { confirmation: '' }, deleteAccount);
  const csv = useAction();
  const { toHandOver, toDelete } = deletionPlan(rows ?? [], uid);

  return (
    <Screen title={t('deletion.title')}>
      <Card>
        <AppText>{t('deletion.text')}</AppText>
      </Card>
      {rows ? null : <Waiting problem={problem} />}
      {toHandOver.length ? (
        <Card title={t('deletion.handOverTitle')}>
          <Notice tone="waiting" text={t('deletion.handOver')} />
          {toHandOver.map(({ id, name }) => (
            <MenuRow
              key={id}
              icon="key-outline"
              title={name}
              detail={t('deletion.openTeam')}
              onPress={() => navigation.navigate('Team', { eventId: id })}
            />
          ))}
        </Card>
      ) : null}
      {toDelete.length ? (
        <Card title={t('deletion.lostTitle')}>
          <Notice tone="bad" text={t('deletion.lost')} />
          {toDelete.map(({ id, name }) => (
            <MenuRow
              key={id}
              icon="tray-arrow-up"
              title={name}
              detail={t(csv.busy === id ? 'contributions.fetching' : 'contributions.export')}
              onPress={() => csv.run(exportLedger(id), id)}
            />
          ))}
          <Notice error={csv.error} />
        </Card>
      ) : null}
      {rows && !toHandOver.length ? (
        <Card>
          <TextField
            control={form.control}
            name="confirmation"
            label={t('deletion.type', { word: DELETE_WORD })}
            autoCapitalize="characters"
          />
          <Submit form={form} icon="delete-outline" label={t('deletion.confirm')} />
        </Card>
      ) : null}
    </Screen>
  );
}
