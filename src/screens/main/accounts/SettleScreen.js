// Settling up: whom to pay, who keeps their own gifts, and how the rest is shared.

import { describeSum, isNothing } from '../../../../functions/domain/accounts/sums';
import DueRow from '../../../components/accounts/DueRow';
import KeepersCard from '../../../components/accounts/KeepersCard';
import { occasionOf } from '../../../components/accounts/occasionOf';
import SharesCard from '../../../components/accounts/SharesCard';
import Card from '../../../components/common/Card';
import EmptyState from '../../../components/common/EmptyState';
import Screen from '../../../components/common/Screen';
import SomeOf from '../../../components/common/SomeOf';
import Waiting from '../../../components/common/Waiting';
import { useAccounts } from '../../../hooks/useAccounts';
import { t } from '../../../i18n';

/** @param {ScreenProps<Scope>} props */
export default function SettleScreen({ navigation, route }) {
  const scope = route.params;
  const { accounts, whole, problem } = useAccounts(scope);
  const open = (screen, params) => navigation.navigate(screen, { ...scope, ...params });
  const [owed, overpaid] = ['owed', 'overpaid'].map((sum) =>
    accounts.creditors.filter((account) => !isNothing(account[sum])),
  );

  const drawAccount = (account, sum, side, words) => {
    const { key, name, party, [sum]: due } = account;
    const onPress = () => open('PaymentForm', { [side]: party, due, ...occasionOf(account) });
    return (
      <DueRow
        key={key}
        name={name}
        sum={describeSum(due)}
        note={t(`settle.kinds.${party.kind}`)}
        action={{ label: t(words), onPress }}
        testID={sum === 'owed' ? 'debt' : sum}
        onOpen={() => open('Movements', { party })}
      />
    );
  };

  return (
    <Screen title={t('settle.title')} subtitle={accounts.event.name}>
      {whole ? (
        <>
          {owed.length ? (
            <Card dense title={t('accounts.owed')}>
              <SomeOf rows={owed}>{(each) => drawAccount(each, 'owed', 'to', 'settle.pay')}</SomeOf>
            </Card>
          ) : (
            <EmptyState
              icon="handshake-outline"
              title={t('settle.nobodyTitle')}
              text={t('settle.nobody')}
            />
          )}
          {overpaid.length ? (
            <Card dense title={t('settle.overpaid')}>
              {overpaid.map((each) => drawAccount(each, 'overpaid', 'from', 'settle.receive'))}
            </Card>
          ) : null}
          <KeepersCard scope={scope} accounts={accounts} />
          <SharesCard eventId={scope.eventId} accounts={accounts} open={open} />
        </>
      ) : (
        <Waiting problem={problem} />
      )}
    </Screen>
  );
}
