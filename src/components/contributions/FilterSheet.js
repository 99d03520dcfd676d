// The contributions list's order and filters. Each takes effect as it is chosen.

import { t } from '../../i18n';
import { ORDERS } from '../../utils/filters';
import Button from '../common/Button';
import Chips from '../common/Chips';
import Sheet from '../common/Sheet';
import DayPicker from '../forms/DayPicker';
import FieldFrame from '../forms/FieldFrame';
import { worded } from '../forms/options';
import { choicesFor } from './filterChoices';

/**
 * `readsAll` says that the user sees every collector's entries. `shown` counts those that match.
 * @param {{ event: Event, readsAll: boolean, filters: Filters, order: 'time' | 'name' | 'amount',
 *   shown: number, onChange: (filters: Filters) => void, onOrder: (order: string) => void,
 *   onClose: () => void }} props
 */
export default function FilterSheet(props) {
  const { event, readsAll, filters, order, shown, onChange, onOrder, onClose } = props;
  const choices = choicesFor(event);
  const chips = (name) => (
    <FieldFrame label={t(`fields.${name}`)}>
      <Chips
        label={t(`fields.${name}`)}
        options={[{ value: null, label: t('filters.all') }, ...choices[name]]}
        value={filters[name] ?? null}
        onChange={(value) => onChange({ ...filters, [name]: value })}
      />
    </FieldFrame>
  );

  // A range cannot end before it starts: the other end follows.
  function setDay(name, day) {
    const range = { ...filters, [name]: day };
    onChange(range.firstDay > range.lastDay ? { ...range, firstDay: day, lastDay: day } : range);
  }
  const day = (name) => (
    <FieldFrame label={t(`filters.${name}`)}>
      <DayPicker
        label={t(`filters.${name}`)}
        placeholder={t('filters.anyDay')}
        value={filters[name]}
        onChange={(value) => setDay(name, value)}
      />
    </FieldFrame>
  );

  return (
    <Sheet
      title={t('filters.title')}
      closeLabel={t('filters.show', { count: shown })}
      onClose={onClose}
    >
      <FieldFrame label={t('filters.order')}>
        <Chips
          fill
          label={t('filters.order')}
          options={worded('filters.orders', Object.keys(ORDERS))}
          value={order}
          onChange={onOrder}
        />
      </FieldFrame>
      {chips('status')}
      {readsAll ? chips('collector') : null}
      {day('firstDay')}
      {day('lastDay')}
      {chips('method')}
      {chips('kind')}
      {event.recipientsEver.length ? chips('givenTo') : null}
      <Button look="outline" label={t('filters.clear')} onPress={() => onChange({})} />
    </Sheet>
  );
}
