// Lets a conflict into the books. A malformed one can only be voided.

import { useAction } from '../../hooks/useAction';
import { t } from '../../i18n';
import { callServer } from '../../store/server';
import Button from '../common/Button';
import Notice from '../common/Notice';

export default function AdmitButton({ entry: { id, eventId, conflictReason } }) {
  const { run, busy, error } = useAction();
  if (conflictReason === 'malformed') return null;
  const admit = callServer('admitContribution', { eventId, contributionId: id });
  return (
    <>
      <Notice error={error} />
      <Button label={t('conflicts.admit')} busy={busy} onPress={() => run(admit)} />
    </>
  );
}
