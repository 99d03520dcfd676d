// Names the contributors whose slips did not print, with one tap to print them all.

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

export default function UnprintedNotice({ eventId }) {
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
        <Stack grow gap={null} role="status">
          <AppText type="caption" color={PALETTE.bad}>
            {t('unsent.slips', { count })}
          </AppText>
          <AppText type="small" numberOfLines={2}>
            {names}
          </AppText>
        </Stack>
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
