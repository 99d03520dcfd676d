// A month's calendar in a dialog. One tap picks a day.

import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { StyleSheet, View } from 'react-native';
import { Calendar, enGB, registerTranslation } from 'react-native-paper-dates';
import Sheet from '../common/Sheet';

const LOCALE = 'en-GB';

registerTranslation(LOCALE, enGB);

/**
 * Days are written as `2027-01-07`. The calendar works in the phone's own zone, so they go in and
 * come out by that zone too.
 * @param {{ title: string, day: ?string, lastDay?: string, onPick: (day: string) => void,
 *   onClose: () => void }} props
 */
export default function CalendarSheet({ title, day, lastDay, onPick, onClose }) {
  return (
    <Sheet title={title} onClose={onClose}>
      <View style={styles.calendar}>
        <Calendar
          locale={LOCALE}
          mode="single"
          startYear={2000}
          endYear={2099}
          date={day ? parseISO(day) : undefined}
          validRange={lastDay && { endDate: parseISO(lastDay) }}
          onChange={({ date }) => onPick(lightFormat(date, 'yyyy-MM-dd'))}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  calendar: { height: 420 },
});
