// Receipts that failed in one way, with one tap to try them all again. Draws nothing with no rows.

import { useAction } from '../../hooks/useAction';
import { useSteady } from '../../hooks/useSteady';
import { t } from '../../i18n';
import Button from '../common/Button';
import Card from '../common/Card';
import MenuRow from '../common/MenuRow';
import Notice from '../common/Notice';
import SomeOf from '../common/SomeOf';
import Stack from '../common/Stack';

/**
 * `rows` are `{ entry, detail }`, `send` is `{ label, thunk }` and `dismiss` a thunk. `place` changes
 * when the card moves on the screen.
 */
export default function UnsentCard({ title, icon, rows, send, dismiss, place = 0, onOpen }) {
  const { run, busy, error } = useAction();
  const resting = !useSteady(place);
  if (!rows.length) return null;
  return (
    <Card title={title}>
      <Notice error={error} />
      <Stack row wrap>
        <Button
          look="quiet"
          label={t('refusals.dismiss')}
          busy={busy === 'dismiss'}
          resting={resting}
          onPress={() => run(dismiss, 'dismiss')}
        />
        {send ? (
          <Button
            grow
            label={send.label}
            busy={busy === 'send'}
            resting={resting}
            onPress={() => run(send.thunk, 'send')}
          />
        ) : null}
      </Stack>
      <SomeOf rows={rows}>
        {({ entry, detail }) => (
          <MenuRow
            key={entry.id}
            icon={icon}
            title={entry.contributorName}
            detail={detail}
            onPress={() => onOpen(entry)}
          />
        )}
      </SomeOf>
    </Card>
  );
}
