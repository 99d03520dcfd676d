// The list of mourners that a gift can be given to.

import { useState } from 'react';
import { useSelector } from 'react-redux';
import { useAction } from '../../hooks/useAction';
import { t } from '../../i18n';
import { selectRecipients } from '../../store/book/selectors';
import { addRecipient, removeRecipient } from '../../store/events/operations';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Card from '../common/Card';
import IconButton from '../common/IconButton';
import Notice from '../common/Notice';
import Stack from '../common/Stack';
import AddRecipientSheet from './AddRecipientSheet';

/** @param {{ event: Event }} props */
export default function RecipientsCard({ event: { id: eventId } }) {
  const recipients = useSelector((state) => selectRecipients(state, eventId));
  const [adding, setAdding] = useState(false);
  const { run, busy, error } = useAction();
  return (
    <Card dense title={t('fields.givenTo')}>
      <AppText type="small">{t('settings.recipientsText')}</AppText>
      {recipients.map((name) => (
        <Stack key={name} row spread>
          <AppText type="strong">{name}</AppText>
          <IconButton
            icon="close"
            label={t('settings.removeRecipient', { name })}
            busy={busy === name}
            onPress={() => run(removeRecipient({ eventId, name }), name)}
          />
        </Stack>
      ))}
      <Notice error={error} />
      <Button
        look="outline"
        icon="plus"
        label={t('settings.addRecipient')}
        onPress={() => setAdding(true)}
      />
      {adding ? (
        <AddRecipientSheet
          save={(values) => addRecipient({ eventId, ...values })}
          onClose={() => setAdding(false)}
        />
      ) : null}
    </Card>
  );
}
