// Adds gifts, levies or pledges from a list: a file, or text that was copied or typed.

import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import AppText from '../../../components/common/AppText';
import Button from '../../../components/common/Button';
import Card from '../../../components/common/Card';
import Notice from '../../../components/common/Notice';
import Screen from '../../../components/common/Screen';
import Stack from '../../../components/common/Stack';
import LeaveGuard from '../../../components/forms/LeaveGuard';
import TextField from '../../../components/forms/TextField';
import ImportsCard from '../../../components/lists/ImportsCard';
import Preview from '../../../components/lists/Preview';
import { useAction } from '../../../hooks/useAction';
import { useEvent } from '../../../hooks/useEvent';
import { t } from '../../../i18n';
import { openText } from '../../../lists';
import { pickList, readCopiedList } from '../../../store/lists/operations';

/** @param {ScreenProps<{ eventId: string }>} props */
export default function ListScreen({ route }) {
  const { eventId } = route.params;
  const { event } = useEvent(eventId);
  const { run, busy, done, error } = useAction();
  const { control, reset } = useForm({ defaultValues: { text: '' } });
  const text = useWatch({ control, name: 'text' });
  const [source, setSource] = useState(null);
  const [added, setAdded] = useState(null);

  function close(saved) {
    setSource(null);
    setAdded(saved);
    if (saved && done === 'preview') reset();
  }
  function open(name, thunk) {
    setAdded(null);
    run(thunk, name, setSource);
  }
  if (source) return <Preview eventId={eventId} source={source} onClose={close} />;

  const button = (name, thunk, look) => (
    <Button
      grow
      label={t(`lists.${name}`)}
      busy={busy === name}
      onPress={() => open(name, thunk)}
      {...look}
    />
  );
  return (
    <Screen
      title={t('lists.title')}
      subtitle={event.name}
      footer={text.trim() ? button('preview', async () => openText(text)) : null}
    >
      <Card>
        {added ? (
          <Notice tone="good" text={t(`lists.added.${added.as}`, added)} />
        ) : (
          <AppText type="small">{t('lists.text')}</AppText>
        )}
        <Stack row wrap>
          {button('paste', readCopiedList(), { look: 'outline', icon: 'content-paste' })}
          {button('file', pickList(), { look: 'outline', icon: 'file-outline' })}
        </Stack>
        <Notice error={error} />
        <TextField
          control={control}
          name="text"
          kind="lines"
          label={t('lists.box')}
          placeholder={t('lists.example')}
          onChange={() => setAdded(null)}
        />
      </Card>
      <ImportsCard eventId={eventId} />
      <LeaveGuard control={control} />
    </Screen>
  );
}
