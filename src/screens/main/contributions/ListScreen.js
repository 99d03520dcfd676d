// Adds gifts, levies or pledges from a list: a file, or text that was copied or typed.

import { useState } from 'react';
import AppText from '../../../components/common/AppText';
import Button from '../../../components/common/Button';
import Card from '../../../components/common/Card';
import Notice from '../../../components/common/Notice';
import Screen from '../../../components/common/Screen';
import Stack from '../../../components/common/Stack';
import Input from '../../../components/forms/Input';
import ImportsCard from '../../../components/lists/ImportsCard';
import Preview from '../../../components/lists/Preview';
import { useAction } from '../../../hooks/useAction';
import { useEvent } from '../../../hooks/useEvent';
import { t } from '../../../i18n';
import { openText } from '../../../lists';
import { pickList, readCopiedList } from '../../../store/lists/operations';

export default function ListScreen({ route }) {
  const { eventId } = route.params;
  const { event } = useEvent(eventId);
  const { run, busy, error, clear } = useAction();
  const [text, setText] = useState('');
  const [source, setSource] = useState(null);

  function close(isSaved) {
    setSource(null);
    if (isSaved) setText('');
  }
  if (source) return <Preview eventId={eventId} source={source} onClose={close} />;

  const button = (name, thunk, look) => (
    <Button
      grow
      label={t(`lists.${name}`)}
      busy={busy === name}
      onPress={() => run(thunk, name, setSource)}
      {...look}
    />
  );
  return (
    <Screen title={t('lists.title')} subtitle={event.name}>
      <Card>
        <AppText type="small">{t('lists.text')}</AppText>
        <Stack row wrap>
          {button('paste', readCopiedList(), { look: 'outline', icon: 'content-paste' })}
          {button('file', pickList(), { look: 'outline', icon: 'file-outline' })}
        </Stack>
        <Notice error={error} />
        <Input
          multiline
          label={t('lists.box')}
          placeholder={t('lists.example')}
          value={text}
          onChangeText={(typed) => {
            setText(typed);
            clear();
          }}
        />
        {text.trim() ? button('preview', async () => openText(text)) : null}
      </Card>
      <ImportsCard eventId={eventId} />
    </Screen>
  );
}
