// Names the contributors whose slips did not print, with one tap to print them all.

import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { shallowEqual, useSelector } from 'react-redux';
import { PALETTE } from '../../constants/theme';
import { useAction } from '../../hooks/useAction';
import { t } from '../../i18n';
import { printUnprinted } from '../../store/printing/operations';
import { selectUnprinted } from '../../store/printing/slice';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Icon from '../common/Icon';
import Notice from '../common/Notice';
import Stack from '../common/Stack';
import Tap from '../common/Tap';

/** @param {{ eventId: string }} props */
export default function UnprintedNotice({ eventId }) {
  const navigation = useNavigation();
  const entries = useSelector((state) => selectUnprinted(state, eventId), shallowEqual);
  const { run, busy, error } = useAction();
  if (!entries.length) return null;
  const count = entries.length;
  const names = entries.map(({ contributorName }) => contributorName).join(', ');
  return (
    <>
      <Notice error={error} />
      <Stack row testID="unprinted">
        <Icon name="printer-alert" color={PALETTE.bad} />
        <Tap style={styles.names} onPress={() => navigation.navigate('Unsent', { eventId })}>
          <AppText type="caption" color={PALETTE.bad} aria-live="polite">
            {t('unsent.slips', { count })}
          </AppText>
          <AppText type="small" numberOfLines={2}>
            {names}
          </AppText>
        </Tap>
        <Button
          look="outline"
          label={t('unsent.print', { count })}
          busy={busy}
          onPress={() => run(printUnprinted(eventId))}
        />
      </Stack>
    </>
  );
}

const styles = StyleSheet.create({
  names: { flex: 1, justifyContent: 'center' },
});
