// What each column of a table is taken for, and the way to say otherwise.

import { useState } from 'react';
import { t } from '../../i18n';
import { COLUMN_FIELDS } from '../../lists';
import { dotted } from '../../utils/dotted';
import MenuRow from '../common/MenuRow';
import RadioRow from '../common/RadioRow';
import Sheet from '../common/Sheet';

const nameOf = (field) => t(field ? `lists.fields.${field}` : 'lists.unused');

/**
 * `fields` has what each column is read as, or null for one that is not used.
 * @param {{ columns: { heading: string, sample: string }[], fields: (?string)[],
 *   onAssign: (column: number, field: ?string) => void, onClose: () => void }} props
 */
export default function ColumnsSheet({ columns, fields, onAssign, onClose }) {
  const [place, setPlace] = useState(null);
  const headingOf = (at) => columns[at].heading || t('lists.column', { place: at + 1 });

  function assign(field) {
    onAssign(place, field);
    setPlace(null);
  }

  return place === null ? (
    <Sheet title={t('lists.columns')} closeLabel={t('common.done')} onClose={onClose}>
      {columns.map(({ sample }, at) => (
        <MenuRow
          key={at}
          icon={fields[at] ? 'table-column' : 'table-column-remove'}
          title={headingOf(at)}
          detail={dotted(
            fields[at] ? t('lists.readAs', { field: nameOf(fields[at]) }) : nameOf(null),
            sample,
          )}
          onPress={() => setPlace(at)}
        />
      ))}
    </Sheet>
  ) : (
    <Sheet key={place} title={headingOf(place)} onClose={() => setPlace(null)}>
      {[null, ...COLUMN_FIELDS].map((field) => (
        <RadioRow
          key={field}
          title={nameOf(field)}
          chosen={field === fields[place]}
          onPress={() => assign(field)}
        />
      ))}
    </Sheet>
  );
}
