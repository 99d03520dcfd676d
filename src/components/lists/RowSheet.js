// Mends one row of a list and has it added, or leaves it out.

import { useState } from 'react';
import { useAmountTyping } from '../../hooks/useAmountTyping';
import { t } from '../../i18n';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Notice from '../common/Notice';
import Sheet from '../common/Sheet';
import FieldFrame from '../forms/FieldFrame';
import Input from '../forms/Input';
import { nameOfRow, remarkOn } from './ListRow';

const KEYPADS = { amountPesewas: 'decimal', foreignAmount: 'decimal', contributorPhone: 'tel' };
const ACTIONS = { toAdd: 'common.save', repeats: 'lists.addAgain' };

/**
 * @param {{ row: PreviewRow, preview: ReturnType<typeof usePreview>, onClose: () => void }} props
 */
export default function RowSheet({ row, preview, onClose }) {
  const [typed, setTyped] = useState(row.typed);
  // Past faults are kept, so that a mended field stays in sight.
  const [faults, setFaults] = useState([row.fault]);
  const fields = ['contributorName', 'amountPesewas', ...faults.map((fault) => fault?.field)];
  const asAmount = useAmountTyping();
  const latest = faults.at(-1);

  function add() {
    const fault = preview.mend(row, typed);
    if (fault) setFaults([...faults, fault]);
    else onClose();
  }
  function leaveOut() {
    preview.leaveOut([row]);
    onClose();
  }

  return (
    <Sheet
      typing
      title={nameOfRow(row)}
      action={{ label: t(ACTIONS[row.state] ?? 'lists.addRow'), onPress: add }}
      onClose={onClose}
    >
      <AppText type="small" numberOfLines={3}>
        {row.text}
      </AppText>
      {latest?.field ? null : <Notice error={latest} text={remarkOn(row)} />}
      {[...new Set(fields.filter(Boolean))].map((field) => (
        <FieldFrame
          key={field}
          label={t(`lists.fields.${field}`)}
          error={latest?.field === field && { message: latest }}
        >
          <Input
            label={t(`lists.fields.${field}`)}
            value={typed[field]}
            inputMode={KEYPADS[field]}
            invalid={latest?.field === field}
            onChangeText={(text) =>
              setTyped({ ...typed, [field]: KEYPADS[field] === 'decimal' ? asAmount(text) : text })
            }
          />
        </FieldFrame>
      ))}
      {['toMend', 'toAdd'].includes(row.state) ? (
        <Button look="outline" label={t('lists.leaveOut')} onPress={leaveOut} />
      ) : null}
    </Sheet>
  );
}
