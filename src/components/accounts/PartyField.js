// Chooses where money came from or went: one of the pockets, or someone's own money.

import { useState } from 'react';
import { useController } from 'react-hook-form';
import { accountOf } from '../../../functions/domain/accounts';
import { handsOf, partyKey, partyName } from '../../../functions/domain/accounts/parties';
import { activeMembersOf } from '../../../functions/domain/event';
import { t } from '../../i18n';
import RadioRow from '../common/RadioRow';
import Sheet from '../common/Sheet';
import FieldFrame from '../forms/FieldFrame';
import Input from '../forms/Input';
import PickerBox from '../forms/PickerBox';
import { describeHolding, iconOf } from './wording';

/** Those who already have an account come first, the fullest pocket at the top. */
function partiesOf(event, { pockets, creditors }, kinds) {
  const all = [
    ...pockets.map(({ party }) => party),
    ...activeMembersOf(event).map(({ id }) => handsOf(id)),
    { kind: 'mobile_money' },
    { kind: 'bank' },
    { kind: 'hands', name: '' },
    ...creditors.map(({ party }) => party),
    { kind: 'lender', name: '' },
  ].filter(({ kind, memberId }) => kinds.includes(kind) && (!memberId || event.roster[memberId]));
  return [...new Map(all.map((party) => [partyKey(party), party])).values()];
}

const POCKETS = ['hands', 'mobile_money', 'bank'];
const KINDS = { pocket: POCKETS, payer: [...POCKETS, 'lender'], lender: ['lender'] };

/**
 * A `payer` is a pocket or a lender. A party that is `isTyped` has a box for its name.
 * @param {{ control: Control, name: string, label: string, choosing?: keyof typeof KINDS,
 *   event: Event, accounts: Accounts, whole: boolean }} props
 */
export default function PartyField({ control, name, label, choosing = 'pocket', ...books }) {
  const { event, accounts, whole } = books;
  const { field, fieldState } = useController({ control, name });
  const [open, setOpen] = useState(false);
  const party = field.value;
  const parties = partiesOf(event, accounts, KINDS[choosing]);
  const isNew = (each) => each.isTyped || each.name === '';

  function titleOf(each) {
    if (isNew(each)) return t(`parties.other.${each.kind === 'hands' ? 'pocket' : choosing}`);
    const title = partyName(accounts.event, each);
    return choosing === 'payer' && each.kind === 'lender'
      ? t('parties.own', { name: title })
      : title;
  }
  const holding = (each) =>
    whole &&
    each &&
    each.kind !== 'lender' &&
    !isNew(each) &&
    describeHolding(accountOf(accounts, each));

  function choose(each) {
    setOpen(false);
    field.onChange({ ...each, ...(isNew(each) && { isTyped: true }) });
  }

  return (
    <FieldFrame label={label} error={fieldState.error} hint={name === 'from' && holding(party)}>
      {parties.length > 1 ? (
        <PickerBox
          icon={iconOf(party)}
          label={label}
          text={party && titleOf(party)}
          placeholder={t('common.choose')}
          onPress={() => setOpen(true)}
        />
      ) : null}
      {party?.isTyped ? (
        <Input
          label={t('parties.nameFor', { label })}
          placeholder={t('fields.name')}
          autoCapitalize="words"
          autoFocus
          invalid={fieldState.invalid}
          value={party.name}
          onChangeText={(text) => field.onChange({ ...party, name: text })}
        />
      ) : null}
      {open ? (
        <Sheet title={label} onClose={() => setOpen(false)}>
          {parties.map((each) => (
            <RadioRow
              key={partyKey(each)}
              title={titleOf(each)}
              detail={holding(each)}
              chosen={Boolean(party) && titleOf(each) === titleOf(party)}
              onPress={() => choose(each)}
            />
          ))}
        </Sheet>
      ) : null}
    </FieldFrame>
  );
}
