// Mends one row of a list and has it added, or leaves it out.

import { useState } from 'react';
import { t } from '../../i18n';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Notice from '../common/Notice';
import Sheet from '../common/Sheet';
import FieldFrame from '../forms/FieldFrame';
import Input from '../forms/Input';
import { nameOfRow, remarkOn } from './ListRow';

export default function RowSheet({ row, preview, onClose }) {
  const [typed, setTyped] = useState(row.typed);
  // Each fault that has been met, so that its field stays.
  const [faults, setFaults] = useState([row.fault]);
  const fields = ['contributorName', 'amountPesewas', ...faults.map((fault) => fault?.field)];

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
      action={{ label: t('lists.addRow'), onPress: add }}
      onClose={onClose}
    >
      <AppText type="small" numberOfLines={3}>
        {row.text}
      </AppText>
      <Notice error={faults.at(-1)} text={remarkOn(row)} />
      {[...new Set(fields.filter(Boolean))].map((field) => (
        <FieldFrame key={field} label={t(`lists.fields.${field}`)}>
          <Input
            label={t(`lists.fields.${field}`)}
            value={typed[field]}
            onChangeText={(text) => setTyped({ ...typed, [field]: text })}
          />
        </FieldFrame>
      ))}
      <Button look="outline" label={t('lists.leaveOut')} onPress={leaveOut} />
    </Sheet>
  );
}
