// The family types who shares the surplus or the deficit, and in what proportion.

import { useFieldArray } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { readShares } from '../../../../functions/domain/accounts/shares';
import MoneyFormScreen from '../../../components/accounts/MoneyFormScreen';
import AppText from '../../../components/common/AppText';
import Button from '../../../components/common/Button';
import IconButton from '../../../components/common/IconButton';
import Stack from '../../../components/common/Stack';
import TextField from '../../../components/forms/TextField';
import { GAP, TYPE } from '../../../constants/theme';
import { useMoneyRecord } from '../../../hooks/useMoneyRecord';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { t } from '../../../i18n';
import { setShares } from '../../../store/money/operations';

const BLANK = { name: '', share: '1' };

/** @param {ScreenProps<Scope>} props */
export default function SharesFormScreen({ route }) {
  const { eventId } = route.params;
  const books = useMoneyRecord(route.params, true);
  const saved = books.accounts.shares.map(({ name, share }) => ({ name, share }));
  const form = useSchemaForm(
    'shares',
    { shares: saved.length ? saved : [BLANK, BLANK] },
    (values) => (dispatch) => dispatch(setShares({ eventId, shares: readShares(values.shares) })),
    books.leave,
  );
  const { control } = form;
  const { fields, append, remove } = useFieldArray({ control, name: 'shares' });

  return (
    <MoneyFormScreen title={t('settle.shares')} form={form} books={books}>
      <AppText type="small">{t('settle.sharesHint')}</AppText>
      {fields.map(({ id }, at) => (
        <Stack key={id} row style={styles.row}>
          <Stack style={styles.name}>
            <TextField
              control={control}
              name={`shares.${at}.name`}
              kind="name"
              label={t('settle.nameOf', { place: at + 1 })}
            />
          </Stack>
          <Stack grow>
            <TextField
              control={control}
              name={`shares.${at}.share`}
              label={t('settle.shareOf', { place: at + 1 })}
            />
          </Stack>
          <Stack style={styles.remove}>
            <IconButton
              icon="close"
              label={t('settle.remove', { place: at + 1 })}
              onPress={() => remove(at)}
            />
          </Stack>
        </Stack>
      ))}
      <Button look="quiet" icon="plus" label={t('settle.add')} onPress={() => append(BLANK)} />
    </MoneyFormScreen>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  name: { flex: 2 },
  remove: { marginTop: TYPE.label.lineHeight + GAP.xs, marginHorizontal: -GAP.sm },
});
