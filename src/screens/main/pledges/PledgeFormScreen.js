// Notes a promise made at the table. It is announced as a pledge, and gets no receipt.

import { ANNOUNCE_CHOICES } from '../../../../functions/domain/entry';
import MoneyFormScreen from '../../../components/accounts/MoneyFormScreen';
import AppText from '../../../components/common/AppText';
import AmountField from '../../../components/forms/AmountField';
import ChoiceField from '../../../components/forms/ChoiceField';
import { worded } from '../../../components/forms/options';
import TextField from '../../../components/forms/TextField';
import TownAndPhone from '../../../components/record/TownAndPhone';
import { useEvent } from '../../../hooks/useEvent';
import { useFormId } from '../../../hooks/useFormId';
import { useMoneyForm } from '../../../hooks/useMoneyForm';
import { t } from '../../../i18n';
import { notePledge } from '../../../store/pledges/operations';

/**
 * `typed` are the Record form's values, as they were typed.
 * @param {ScreenProps<{ eventId: string, typed: object }>} props
 */
export default function PledgeFormScreen({ navigation, route }) {
  const { eventId, typed } = route.params;
  const { event } = useEvent(eventId);
  const id = useFormId();
  const form = useMoneyForm(
    'pledge',
    typed,
    (values) => (dispatch) =>
      dispatch(notePledge({ id, eventId, ...values })).then(() => values.contributorName),
    (name) => navigation.popTo('Record', { eventId, pledged: { id, name } }),
    { allTyped: true },
  );
  const { control, setFocus } = form;

  return (
    <MoneyFormScreen
      title={t('pledges.note')}
      label={t('pledges.saveOne')}
      form={form}
      books={{ event, occasions: [event] }}
    >
      <AppText type="small">{t('pledges.insteadDetail')}</AppText>
      <TextField
        control={control}
        name="contributorName"
        kind="name"
        label={t('fields.contributorName')}
        onNext={() => setFocus('amountPesewas')}
      />
      <AmountField control={control} onNext={() => setFocus('from')} />
      <TownAndPhone form={form} eventId={eventId} onSubmit={form.submit} />
      <ChoiceField
        control={control}
        name="announce"
        label={t('fields.announce')}
        options={worded('announceChoices', ANNOUNCE_CHOICES)}
      />
    </MoneyFormScreen>
  );
}
