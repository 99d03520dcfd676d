// Asks whether an account that has lain unused belongs to whoever has its number now.

import { useState } from 'react';
import { formatPhone } from '../../../functions/domain/phone';
import AppText from '../../components/common/AppText';
import Button from '../../components/common/Button';
import Card from '../../components/common/Card';
import Chips from '../../components/common/Chips';
import ConfirmSheet from '../../components/common/ConfirmSheet';
import Screen from '../../components/common/Screen';
import { worded } from '../../components/forms/options';
import Submit from '../../components/forms/Submit';
import TextField from '../../components/forms/TextField';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { t } from '../../i18n';
import { proveAccount, startAfresh } from '../../store/session/operations';

/**
 * `ticket` is the server's. There is a `password` if one is being reset.
 * @param {ScreenProps<{ phone: string, ticket: string, password?: string }>} props
 */
export default function DormantScreen({ route: { params } }) {
  const [way, setWay] = useState('name');
  const [starting, setStarting] = useState(false);
  const form = useSchemaForm('proof', { phone: params.phone, answer: '' }, (values, isPresent) =>
    proveAccount({ ...params, ...values, isPassword: way === 'password' }, isPresent),
  );

  // A name shows as it is typed, so a password must not stay in the field.
  function chooseWay(chosen) {
    if (chosen === way) return;
    form.reset();
    form.clear();
    setWay(chosen);
  }

  return (
    <Screen title={t('dormant.title')} subtitle={formatPhone(params.phone)}>
      <Card>
        <AppText>{t('dormant.text')}</AppText>
        <Chips
          fill
          label={t('dormant.way')}
          options={worded('dormant.ways', ['name', 'password'])}
          value={way}
          onChange={chooseWay}
        />
        <TextField
          key={way}
          control={form.control}
          name="answer"
          kind={way}
          label={t(`dormant.answers.${way}`)}
          hint={t(`dormant.hints.${way}`)}
          onSubmit={form.submit}
        />
        <Submit form={form} label={t('dormant.open')} />
      </Card>
      <Button look="outline" label={t('dormant.notMine')} onPress={() => setStarting(true)} />
      {starting ? (
        <ConfirmSheet
          words="dormant.afresh"
          thunk={startAfresh(params, form.isPresent)}
          onClose={() => setStarting(false)}
        />
      ) : null}
    </Screen>
  );
}
