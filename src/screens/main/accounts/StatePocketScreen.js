// Says who received a handover, or what paid for an expense, where format 1 did not.

import { useState } from 'react';
import { useStore } from 'react-redux';
import { describeRoute, sentOf } from '../../../../functions/domain/accounts/moves';
import { describeSum } from '../../../../functions/domain/accounts/sums';
import MoneyFormScreen from '../../../components/accounts/MoneyFormScreen';
import PartyField from '../../../components/accounts/PartyField';
import Line from '../../../components/common/Line';
import { useMoneyRecord } from '../../../hooks/useMoneyRecord';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { t } from '../../../i18n';
import { selectDraft } from '../../../store/book/selectors';
import { statePocket } from '../../../store/money/operations';

/** @param {ScreenProps<Scope & { moveId: string }>} props */
export default function StatePocketScreen({ route }) {
  const { eventId, moveId } = route.params;
  const books = useMoneyRecord(route.params, true);
  const [{ get }] = useState(selectDraft(useStore().getState(), eventId));
  const move = get('moves', moveId);
  const expense = get('expenses', move.to.expenseId);
  const form = useSchemaForm(
    'pocket',
    { party: null },
    (values) => statePocket({ eventId, moveId, ...values }),
    books.leave,
  );
  return (
    <MoneyFormScreen title={t('moves.state')} form={form} books={books}>
      <Line label={describeRoute(books.event, move)} value={describeSum(sentOf(move))} />
      {expense ? <Line prose label={t('fields.paidBy')} value={expense.paidBy} /> : null}
      <PartyField
        control={form.control}
        name="party"
        label={t(expense ? 'moves.paidFrom' : 'moves.to')}
        choosing={expense ? 'payer' : 'pocket'}
        {...books}
      />
    </MoneyFormScreen>
  );
}
