// Lets a conflict into the books. A malformed one can only be voided.

import { useAction } from '../../hooks/useAction';
import { t } from '../../i18n';
import { admitContribution } from '../../store/entries/operations';
import Button from '../common/Button';
import Notice from '../common/Notice';
import { useTwin } from './RepeatedGifts';

/**
 * `place` is the entry's place in a list.
 * @param {{ eventId: string, entry: Entry, place?: number }} props
 */
export default function AdmitButton({ eventId, entry, place = 0 }) {
  const { id, conflictReason } = entry;
  const twin = useTwin(eventId, entry);
  const { run, busy, error } = useAction();
  if (conflictReason === 'malformed') return null;
  const admit = () => run(admitContribution({ eventId, contributionId: id, twinId: twin?.id }));
  return (
    <>
      <Notice error={error} />
      <Button
        look={twin || place ? 'outline' : 'solid'}
        label={t(twin ? 'conflicts.admitBoth' : 'conflicts.admit')}
        busy={busy}
        guard={`${place} ${twin?.id}`}
        onPress={admit}
      />
    </>
  );
}
