// Voids, in one step, the conflicts that repeat a gift which is already in the books.

import { useState } from 'react';
import { twinOfConflict } from '../../../functions/domain/effects/corrections';
import { counts, describeGift, numberOf } from '../../../functions/domain/entry';
import { useReckoning } from '../../hooks/useBook';
import { t } from '../../i18n';
import { selectDraft } from '../../store/book/selectors';
import { voidContributions } from '../../store/entries/operations';
import AppText from '../common/AppText';
import Button from '../common/Button';
import ReasonSheet from '../forms/ReasonSheet';

/**
 * The entry that a conflict repeats, if that one still counts and the user may read it.
 * @param {string} eventId
 * @param {Entry} entry
 * @returns {?Entry}
 */
export function useTwin(eventId, entry) {
  const twin = twinOfConflict(useReckoning(selectDraft, eventId), entry);
  return counts(twin) ? twin : null;
}

/**
 * Names the entry that a conflict repeats, where the user may read it.
 * @param {{ eventId: string, entry: Entry }} props
 */
export function Twin({ eventId, entry }) {
  const twin = twinOfConflict(useReckoning(selectDraft, eventId), entry);
  const words = twin && {
    number: numberOf(twin),
    name: twin.contributorName,
    gift: describeGift(twin),
  };
  return twin ? <AppText type="caption">{t('conflicts.twin', words)}</AppText> : null;
}

/** @param {{ eventId: string, conflicts: Entry[] }} props */
export default function RepeatedGifts({ eventId, conflicts }) {
  const draft = useReckoning(selectDraft, eventId);
  const [ids, setIds] = useState(null);
  // One whose amount differs needs an organiser's eye.
  const repeats = conflicts.filter((entry) => {
    const twin = twinOfConflict(draft, entry);
    return counts(twin) && describeGift(twin) === describeGift(entry);
  });
  return (
    <>
      {repeats.length ? (
        <Button
          label={t('conflicts.repeats.menu', { count: repeats.length })}
          onPress={() => setIds(repeats.map(({ id }) => id))}
        />
      ) : null}
      {ids ? (
        <ReasonSheet
          words="conflicts.repeats"
          value={t('conflicts.repeats.reason')}
          save={({ reason }) => voidContributions({ eventId, ids, reason })}
          onClose={() => setIds(null)}
        />
      ) : null}
    </>
  );
}
