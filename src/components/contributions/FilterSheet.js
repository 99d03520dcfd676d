// The contributions list's filters. Each takes effect as it is chosen.

import { KIND_NAMES, METHOD_NAMES, STATUS_NAMES } from '../../../functions/domain/entry';
import { membersOf } from '../../../functions/domain/event';
import { t } from '../../i18n';
import Button from '../common/Button';
import Chips from '../common/Chips';
import Sheet from '../common/Sheet';
import DayPicker from '../forms/DayPicker';
import FieldFrame from '../forms/FieldFrame';
import { named, people, plain } from '../forms/options';

export default function FilterSheet({ event, readsAll, filters, shown, onChange, onClose }) {
  const chips = (name, options) => (
    <FieldFrame label={t(`fields.${name}`)}>
      <Chips
        label={t(`fields.${name}`)}
        options={[{ value: null, label: t('filters.all') }, ...options]}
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
      {chips('status', named(STATUS_NAMES))}
      {readsAll ? chips('collector', people(membersOf(event))) : null}
      {day('firstDay')}
      {day('lastDay')}
      {chips('method', named(METHOD_NAMES))}
      {chips('kind', named(KIND_NAMES))}
      {event.recipientsEver.length
        ? chips('givenTo', [
            ...plain(event.recipientsEver),
            { value: '', label: t('common.notStated') },
          ])
        : null}
      <Button look="outline" label={t('filters.clear')} onPress={() => onChange({})} />
    </Sheet>
  );
}
