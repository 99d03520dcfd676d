// Under the announcer's list: the last mark with its Undo, and word of what others have changed.

import { t } from '../../i18n';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Notice from '../common/Notice';
import Stack from '../common/Stack';

/**
 * `note` says what the list lacks. It is here, since above the list it would move the rows.
 * @param {{ announcements: ReturnType<typeof useAnnouncements>, note: string }} props
 */
export default function AnnounceFooter({ announcements, note }) {
  const { last, isBehind, error, catchUp, undo } = announcements;
  return (
    <>
      <Notice error={error} />
      {note ? <AppText type="small">{note}</AppText> : null}
      {isBehind ? (
        <Button look="outline" icon="refresh" label={t('announce.catchUp')} onPress={catchUp} />
      ) : null}
      {last ? (
        <Stack row spread>
          <AppText numberOfLines={2}>
            {t('announce.last', { count: last.rows.length, name: last.rows[0].contributorName })}
          </AppText>
          <Button look="quiet" icon="undo" label={t('announce.undo')} guard={last} onPress={undo} />
        </Stack>
      ) : null}
    </>
  );
}
