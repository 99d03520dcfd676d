// Records cash handed over by a collector, typed as a sum or counted by notes and coins.

import { useState } from 'react';
import { schemas } from '../../../../functions/domain/schemas';
import { sumCounted } from '../../../../functions/domain/cash';
import { memberName } from '../../../../functions/domain/event';
import { parse } from '../../../../functions/domain/fields';
import { formatMoney } from '../../../../functions/domain/money';
import CashCount from '../../../components/accounts/CashCount';
import Card from '../../../components/common/Card';
import Chips from '../../../components/common/Chips';
import Line from '../../../components/common/Line';
import Screen from '../../../components/common/Screen';
import AmountField from '../../../components/forms/AmountField';
import LargeAmountSheet from '../../../components/forms/LargeAmountSheet';
import LeaveGuard from '../../../components/forms/LeaveGuard';
import { worded } from '../../../components/forms/options';
import Submit from '../../../components/forms/Submit';
import { useEvent } from '../../../hooks/useEvent';
import { useFormId } from '../../../hooks/useFormId';
import { useMoneyForm } from '../../../hooks/useMoneyForm';
import { t } from '../../../i18n';
import { recordHandover } from '../../../store/money/operations';
import { countedOf } from '../../../utils/denominations';

export default function HandoverFormScreen({ navigation, route }) {
  const { eventId, collectorId } = route.params;
  const { event } = useEvent(eventId);
  const id = useFormId();
  const [way, setWay] = useState('sum');
  const [counts, setCounts] = useState({});
  const counted = countedOf(counts);

  const save = (values) => async (dispatch) =>
    dispatch(recordHandover({ id, eventId, ...parse(schemas.handover, values) }));
  const leave = () => navigation.popTo('Collector', route.params);
  const form = useMoneyForm('handover', { collectorId, amountPesewas: '' }, save, leave);
  const submitCount = () =>
    form.run(save({ collectorId, counted, amountPesewas: sumCounted(counted) }), true, leave);

  return (
    <Screen
      title={t('handover.record')}
      subtitle={t('handover.from', { name: memberName(event, collectorId) })}
      footer={
        <>
          {way === 'count' ? (
            <Line label={t('handover.counted')} value={formatMoney(sumCounted(counted))} />
          ) : null}
          <Submit
            form={form}
            label={t('handover.save')}
            onPress={way === 'count' ? submitCount : form.submit}
          />
        </>
      }
    >
      <Card>
        <Chips
          fill
          label={t('handover.record')}
          options={worded('handover.ways', ['sum', 'count'])}
          value={way}
          onChange={setWay}
        />
        {way === 'count' ? (
          <CashCount counts={counts} onChange={setCounts} />
        ) : (
          <AmountField control={form.control} autoFocus onSubmit={form.submit} />
        )}
      </Card>
      {form.question ? <LargeAmountSheet {...form.question} /> : null}
      <LeaveGuard control={form.control} alsoTyped={counted.length > 0} />
    </Screen>
  );
}
