// Deletes the account, after shared events are handed over and the user has typed the word.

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
import { useAnswer } from '../../../hooks/useAnswer';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { t } from '../../../i18n';
import { exportEntries } from '../../../store/sharing/operations';
import { deleteAccount, planDeletion } from '../../../store/session/operations';

/** @param {ScreenProps<undefined>} props */
export default function DeleteAccountScreen({ navigation }) {
  const { answer: plan, problem } = useAnswer(planDeletion);
  const form = useSchemaForm('deletion', { confirmation: '' }, deleteAccount);
  const csv = useAction();
  const { toHandOver = [], toDelete = [], toKeep = [] } = plan ?? {};

  const toExport = (words, events) =>
    events.length > 0 && (
      <Card title={t(`deletion.${words}Title`)}>
        <Notice tone="bad" text={t(`deletion.${words}`)} />
        {events.map(({ id, name }) => (
          <MenuRow
            key={id}
            icon="tray-arrow-up"
            title={name}
            detail={t(csv.busy === id ? 'contributions.fetching' : 'contributions.export')}
            onPress={() => csv.run(exportEntries(id), id)}
          />
        ))}
      </Card>
    );

  return (
    <Screen title={t('deletion.title')}>
      <Card>
        <AppText>{t('deletion.text')}</AppText>
      </Card>
      {plan ? null : <Waiting problem={problem} />}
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
      {toExport('lost', toDelete)}
      {toExport('kept', toKeep)}
      <Notice error={csv.error} />
      {plan && !toHandOver.length ? (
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
