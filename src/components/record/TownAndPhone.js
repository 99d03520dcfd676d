// Where the contributor is from, with the event's towns one tap away, and their phone.

import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSelector, useStore } from 'react-redux';
import { t } from '../../i18n';
import { selectKnownGifts } from '../../store/book/reckonings';
import { selectIsWhole } from '../../store/book/selectors';
import { suggestTowns } from '../../utils/suggestions';
import Chips from '../common/Chips';
import Stack from '../common/Stack';
import { fillIn } from '../forms/fillIn';
import { plain } from '../forms/options';
import TextField from '../forms/TextField';

// Room for a whole phone number. With large text the two fields go one under the other.
const FIELD_WIDTH = 120;

function Towns({ form, eventId }) {
  const store = useStore();
  const typed = useWatch({ control: form.control, name: 'from' });
  // Other phones' gifts do not reorder them, so that they never move under a thumb.
  const gifts = useMemo(() => selectKnownGifts(store.getState(), eventId), [store, eventId]);
  const usual = useMemo(() => suggestTowns(gifts, ''), [gifts]);
  const matches = typed && !usual.includes(typed) ? suggestTowns(gifts, typed) : [];
  const towns = matches.length ? matches : usual;
  return towns.length ? (
    <Chips
      oneLine
      label={t('record.earlierTowns')}
      options={plain(towns)}
      value={typed}
      onChange={(from) => fillIn(form, { from })}
    />
  ) : null;
}

/** @param {{ form: UseFormReturn, eventId: string, onSubmit: () => void }} props */
export default function TownAndPhone({ form, eventId, onSubmit }) {
  const { control, setFocus } = form;
  const hasBook = useSelector((state) => selectIsWhole(state, eventId, ['entries']));
  const half = { flexGrow: 1, flexBasis: FIELD_WIDTH * useWindowDimensions().fontScale };
  return (
    <Stack gap="xs">
      <Stack row wrap style={styles.row}>
        <Stack style={half}>
          <TextField
            control={control}
            name="from"
            kind="name"
            label={t('fields.from')}
            placeholder={t('record.fromExample')}
            onNext={() => setFocus('contributorPhone')}
          />
        </Stack>
        <Stack style={half}>
          <TextField
            control={control}
            name="contributorPhone"
            kind="phone"
            icon={null}
            label={t('fields.contributorPhone')}
            onSubmit={onSubmit}
          />
        </Stack>
      </Stack>
      <Towns key={hasBook} form={form} eventId={eventId} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
});
