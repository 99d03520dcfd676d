// A list inside a card. A long one is drawn a part at a time, on request.

import { useState } from 'react';
import { t } from '../../i18n';
import Button from './Button';

/**
 * `children` draws one row.
 * @template T
 * @param {{ rows: T[], atOnce?: number, children: (row: T) => ReactNode }} props
 */
export default function SomeOf({ rows, atOnce = 30, children }) {
  const [shown, setShown] = useState(atOnce);
  return (
    <>
      {rows.slice(0, shown).map(children)}
      {rows.length > shown ? (
        <Button
          look="quiet"
          label={t('common.showMore', { count: rows.length - shown })}
          onPress={() => setShown(shown * 3)}
        />
      ) : null}
    </>
  );
}
