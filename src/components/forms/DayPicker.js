// Picks a day from a calendar. The value is a day such as `2027-01-07`, or null.

import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { formatDate } from '../../../functions/domain/time';
import { FIELD_BOX, GAP, PALETTE } from '../../constants/theme';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import Tap from '../common/Tap';
import CalendarSheet from './CalendarSheet';

export default function DayPicker({ label, value, placeholder, onChange }) {
  const [open, setOpen] = useState(false);
  const text = value ? formatDate(value) : placeholder;
  const pick = (day) => {
    setOpen(false);
    onChange(day);
  };
  return (
    <>
      <Tap style={styles.box} aria-label={`${label}: ${text}`} onPress={() => setOpen(true)}>
        <Icon name="calendar-outline" size={20} />
        <AppText color={value ? undefined : PALETTE.hint}>{text}</AppText>
      </Tap>
      {open ? (
        <CalendarSheet title={label} day={value} onPick={pick} onClose={() => setOpen(false)} />
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  box: { ...FIELD_BOX, flexDirection: 'row', alignItems: 'center', gap: GAP.sm },
});
