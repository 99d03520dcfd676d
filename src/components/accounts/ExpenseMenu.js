// Changes an expense's agreed price, or voids it with its payments.

import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { t } from '../../i18n';
import { voidExpense } from '../../store/money/operations';
import MenuRow from '../common/MenuRow';
import Sheet from '../common/Sheet';
import ReasonSheet from '../forms/ReasonSheet';

/** @param {{ line: Line, onClose: () => void }} props the line must have an `expense` */
export default function ExpenseMenu({ line: { eventId, expense, isVoid }, onClose }) {
  const navigation = useNavigation();
  const [voiding, setVoiding] = useState(false);
  if (voiding) {
    const save = (values) => voidExpense({ eventId, expenseId: expense.id, ...values });
    return <ReasonSheet words="expenses.void" save={save} onClose={onClose} />;
  }
  function reprice() {
    onClose();
    navigation.navigate('PriceForm', { eventId, expense });
  }
  return isVoid ? null : (
    <Sheet title={expense.what} onClose={onClose}>
      <MenuRow icon="pencil-outline" title={t('expenses.reprice')} onPress={reprice} />
      <MenuRow icon="cancel" title={t('corrections.void.only')} onPress={() => setVoiding(true)} />
    </Sheet>
  );
}
