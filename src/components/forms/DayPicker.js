// Picks a day from a calendar. The value is a day such as `2027-01-07`, or null.

import { useState } from 'react';
import { formatDate } from '../../../functions/domain/time';
import CalendarSheet from './CalendarSheet';
import PickerBox from './PickerBox';

/**
 * @param {{ label: string, value: ?string, placeholder?: string, lastDay?: string,
 *   onChange: (day: string) => void }} props `lastDay` is the latest that can be picked
 */
export default function DayPicker({ label, value, placeholder, lastDay, onChange }) {
  const [open, setOpen] = useState(false);
  const pick = (day) => {
    setOpen(false);
    onChange(day);
  };
  return (
    <>
      <PickerBox
        icon="calendar-outline"
        label={label}
        text={value && formatDate(value)}
        placeholder={placeholder}
        onPress={() => setOpen(true)}
      />
      {open ? (
        <CalendarSheet
          title={label}
          day={value}
          lastDay={lastDay}
          onPick={pick}
          onClose={() => setOpen(false)}
        />
      ) : null}
    </>
  );
}
