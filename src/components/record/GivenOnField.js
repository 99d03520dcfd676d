// The day of a gift: today, or an earlier one.

import { toDay } from '../../../functions/domain/time';
import { useClock } from '../../hooks/useClock';
import { t } from '../../i18n';
import DayField from '../forms/DayField';

/** @param {{ control: Control }} field */
export default function GivenOnField(field) {
  return (
    <DayField
      name="givenOn"
      label={t('fields.givenOn')}
      placeholder={t('common.today')}
      lastDay={toDay(useClock().time)}
      {...field}
    />
  );
}
