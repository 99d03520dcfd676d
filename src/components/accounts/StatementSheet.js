// Shares the accounts: as a statement, its first page, a short text or a workbook.

import { useState } from 'react';
import { eachRecipient } from '../../../functions/domain/recipients';
import { useAction } from '../../hooks/useAction';
import { t } from '../../i18n';
import { exportStatement, exportSummary, exportWorkbook } from '../../store/sharing/accounts';
import Chips from '../common/Chips';
import MenuRow from '../common/MenuRow';
import Notice from '../common/Notice';
import Sheet from '../common/Sheet';
import { plain } from '../forms/options';

/** @param {{ scope: Scope, accounts: Accounts, onClose: () => void }} props */
export default function StatementSheet({ scope, accounts, onClose }) {
  const { run, busy, error } = useAction();
  const [recipient, setRecipient] = useState(null);
  const names = eachRecipient(accounts.gifts.map(({ givenTo }) => givenTo));
  const choice = (name, icon, thunk) => (
    <MenuRow
      icon={icon}
      title={t(`statement.forms.${name}.title`)}
      detail={t(busy === name ? 'statement.making' : `statement.forms.${name}.detail`)}
      onPress={() => run(thunk, name, onClose)}
    />
  );
  return (
    <Sheet title={t('statement.title')} onClose={onClose}>
      <Notice error={error} />
      {names.length ? (
        <Chips
          oneLine
          label={t('statement.for')}
          options={[{ value: null, label: t('statement.whole') }, ...plain(names)]}
          value={recipient}
          onChange={setRecipient}
        />
      ) : null}
      {choice('full', 'file-sign', exportStatement(scope, { recipient }))}
      {choice('page', 'file-outline', exportStatement(scope, { recipient, firstPageOnly: true }))}
      {recipient ? null : choice('text', 'message-text-outline', exportSummary(scope))}
      {recipient ? null : choice('workbook', 'table-large', exportWorkbook(scope))}
    </Sheet>
  );
}
