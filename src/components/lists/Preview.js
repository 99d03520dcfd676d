// Shows what a list would add to the books, before anything is saved.

import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { METHOD_NAMES } from '../../../functions/domain/entry';
import { memberName, memberNamed } from '../../../functions/domain/event';
import { LIMITS } from '../../../functions/domain/limits';
import { formatMoney } from '../../../functions/domain/money';
import { asRecorded } from '../../../functions/domain/reckoning';
import { transactionIdOf } from '../../../functions/domain/sources';
import { formatDate } from '../../../functions/domain/time';
import { totalsOf } from '../../../functions/domain/totals';
import { GAP } from '../../constants/theme';
import { useAction } from '../../hooks/useAction';
import { useBeforeLeaving } from '../../hooks/useBeforeLeaving';
import { useBookStatus } from '../../hooks/useBook';
import { useEvent } from '../../hooks/useEvent';
import { useFormId } from '../../hooks/useFormId';
import { ROW_STATES, usePreview } from '../../hooks/usePreview';
import { t } from '../../i18n';
import { importList } from '../../store/lists/operations';
import { dotted } from '../../utils/dotted';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Card from '../common/Card';
import CardList from '../common/CardList';
import Chips from '../common/Chips';
import Figure from '../common/Figure';
import MenuRow from '../common/MenuRow';
import Notice from '../common/Notice';
import PartialTag from '../common/PartialTag';
import Screen from '../common/Screen';
import Sheet from '../common/Sheet';
import Stack from '../common/Stack';
import OtherGifts from '../events/OtherGifts';
import ChoicesSheet from './ChoicesSheet';
import ColumnsSheet from './ColumnsSheet';
import ListRow, { nameOfRow } from './ListRow';
import RowSheet from './RowSheet';

const TOTALS_NAMED = 3;

function TotalsCheck({ totals }) {
  const wrong = totals.filter(({ stated, sum }) => stated !== sum);
  if (!wrong.length) return <Notice tone="good" text={totals.length > 0 && t('lists.agrees')} />;
  const describe = (total) =>
    t('lists.differs', {
      row: nameOfRow(total),
      stated: formatMoney(total.stated),
      sum: formatMoney(total.sum),
    });
  return <Notice tone="waiting" text={wrong.slice(0, TOTALS_NAMED).map(describe).join('\n')} />;
}

function LargeRows({ rows }) {
  if (!rows.length) return null;
  const row = rows.reduce((most, each) =>
    each.gift.amountPesewas > most.gift.amountPesewas ? each : most,
  );
  const words = {
    count: rows.length,
    row: nameOfRow(row),
    amount: formatMoney(row.gift.amountPesewas),
  };
  return <Notice tone="waiting" text={t('lists.large', words)} />;
}

/** Names only the choices that some row will take, for lack of its own. */
function describeChoices(event, gifts, { collectorId, givenOn, method }) {
  const collectors = [...new Set(gifts.map(({ collectorName }) => collectorName))];
  const lacksMethod = (gift) =>
    gift.kind === 'cedis' && !gift.method && !transactionIdOf(gift.reference);
  return dotted(
    collectors.some((name) => !name || !memberNamed(event, name)) && memberName(event, collectorId),
    gifts.some((gift) => !gift.givenOn) && (givenOn ? formatDate(givenOn) : t('common.today')),
    gifts.some(lacksMethod) && METHOD_NAMES[method],
  );
}

/**
 * `onClose` returns to choosing a list. It is told what was added, if this one was saved.
 * @param {{ eventId: string, source: Source,
 *   onClose: (added?: { as: 'gifts' | 'levy' | 'pledge', count: number }) => void }} props
 */
export default function Preview({ eventId, source, onClose }) {
  const { event, uid, takesEntries } = useEvent(eventId);
  const status = useBookStatus(eventId, ['entries', 'pledges']);
  const usual = { collectorId: uid, givenOn: '', method: 'cash', announces: false, texts: false };
  const { control } = useForm({ defaultValues: { as: 'gifts', importId: useFormId(), ...usual } });
  const choices = useWatch({ control });
  const preview = usePreview(eventId, source, choices.as);
  const { lists, totals, fields } = preview;
  const { run, busy, error } = useAction();
  const [wanted, setWanted] = useState(null);
  // The name of a dialog, or a row.
  const [sheet, setSheet] = useState(null);
  const closeSheet = () => setSheet(null);

  useBeforeLeaving(({ type }) => {
    // On an iPhone, swiping back is a POP.
    if (type !== 'GO_BACK' && type !== 'POP') return false;
    if (preview.isEdited) setSheet('leave');
    else onClose();
    return true;
  });

  const states = ROW_STATES.filter((state) => lists[state].length);
  const shown = states.includes(wanted) ? wanted : states[0];
  const gifts = lists.toAdd.map(({ gift }) => gift);
  const sums = totalsOf(gifts.map((gift) => asRecorded({ ...gift, collectorId: uid })));
  const count = gifts.length;
  const isShut = choices.as === 'gifts' && !takesEntries;
  const large = lists.toAdd.filter(({ gift }) => gift.amountPesewas >= LIMITS.confirmPesewas);
  const { toMend } = lists;

  const top = (
    <Stack style={styles.top}>
      <Card dense>
        <Figure
          label={t('lists.sum', { count })}
          value={formatMoney(sums.totalPesewas)}
          testID="list-sum"
        />
        <OtherGifts totals={sums} />
        {toMend.length ? null : <TotalsCheck totals={totals} />}
        <LargeRows rows={large} />
        <MenuRow
          icon="tune-variant"
          title={t(`lists.addAs.${choices.as}`)}
          detail={
            choices.as === 'gifts' ? describeChoices(event, gifts, choices) : t('pledges.outside')
          }
          onPress={() => setSheet('choices')}
        />
        {fields ? (
          <MenuRow
            icon="table-column"
            title={t('lists.columns')}
            detail={t('lists.columnsUsed', {
              used: fields.filter(Boolean).length,
              all: fields.length,
            })}
            onPress={() => setSheet('columns')}
          />
        ) : null}
      </Card>
      {states.some((state) => state !== 'toAdd') ? (
        <Chips
          label={t('lists.rows')}
          options={states.map((value) => ({
            value,
            label: t(`lists.states.${value}`, { rows: lists[value].length }),
          }))}
          value={shown}
          onChange={setWanted}
        />
      ) : null}
    </Stack>
  );
  const next = toMend.length ? (
    <Stack row wrap>
      <Button
        grow
        guard
        look="outline"
        label={t('lists.leaveAllOut', { count: toMend.length })}
        onPress={() => preview.leaveOut(toMend)}
      />
      <Button
        grow
        label={t('lists.mend', { count: toMend.length })}
        onPress={() => setSheet(toMend[0])}
      />
    </Stack>
  ) : (
    <Button
      guard
      label={count ? t(`lists.add.${choices.as}`, { count }) : t('lists.nothing')}
      disabled={!count || isShut || !status.whole}
      busy={busy}
      onPress={() =>
        run(importList(eventId, gifts, choices, preview.read), true, () =>
          onClose({ as: choices.as, count }),
        )
      }
    />
  );

  return (
    <Screen
      fixed
      title={t('lists.preview')}
      subtitle={event.name}
      footer={
        <>
          <PartialTag {...status} />
          <Notice error={error} text={isShut && t('dashboard.closed')} />
          {next}
        </>
      }
    >
      <CardList
        rows={lists[shown] ?? []}
        top={top}
        renderRow={(row) => <ListRow row={row} onOpen={setSheet} />}
      />
      {sheet?.id ? <RowSheet row={sheet} preview={preview} onClose={closeSheet} /> : null}
      {sheet === 'choices' ? (
        <ChoicesSheet event={event} as={choices.as} control={control} onClose={closeSheet} />
      ) : null}
      {sheet === 'columns' ? (
        <ColumnsSheet
          columns={source.columns}
          fields={fields}
          onAssign={preview.assign}
          onClose={closeSheet}
        />
      ) : null}
      {sheet === 'leave' ? (
        <Sheet
          title={t('leave.title')}
          closeLabel={t('leave.stay')}
          action={{ label: t('leave.confirm'), onPress: () => onClose() }}
          onClose={closeSheet}
        >
          <AppText>{t('leave.text')}</AppText>
        </Sheet>
      ) : null}
    </Screen>
  );
}

const styles = StyleSheet.create({
  top: { marginBottom: GAP.sm },
});
