// Receipts that failed in one way, with one tap to try them all again. Draws nothing with no rows.

import { useState } from 'react';
import { useAction } from '../../hooks/useAction';
import { t } from '../../i18n';
import Button from '../common/Button';
import Card from '../common/Card';
import ConfirmSheet from '../common/ConfirmSheet';
import Heading from '../common/Heading';
import MenuRow from '../common/MenuRow';
import Notice from '../common/Notice';
import SomeOf from '../common/SomeOf';
import Stack from '../common/Stack';

/**
 * `place` is 0 for the top card, and changes when the card moves on the screen.
 * @param {{ title: string, icon: string, rows: { entry: Entry, detail: string }[],
 *   send: { label: string, thunk: Thunk } | false, dismiss: Thunk, place?: number,
 *   onOpen: (entry: Entry) => void }} props
 */
export default function UnsentCard({ title, icon, rows, send, dismiss, place = 0, onOpen }) {
  const { run, busy, error } = useAction();
  // What was listed when the question was asked, so that a later failure is not dismissed unseen.
  const [asked, setAsked] = useState(null);
  if (!rows.length && !asked) return null;
  return (
    <Card dense>
      <Stack row spread>
        <Heading>{title}</Heading>
        <Button
          look="quiet"
          label={t('refusals.dismiss')}
          guard={place}
          onPress={() => setAsked({ thunk: dismiss, params: { count: rows.length } })}
        />
      </Stack>
      <Notice error={error} />
      {send ? (
        <Button
          look={place ? 'outline' : 'solid'}
          label={send.label}
          busy={busy}
          guard={place}
          onPress={() => run(send.thunk)}
        />
      ) : null}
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
      {asked ? (
        <ConfirmSheet words="unsent.dismiss" {...asked} onClose={() => setAsked(null)} />
      ) : null}
    </Card>
  );
}
