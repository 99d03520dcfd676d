// A contribution's rarer details, folded away until wanted.

import { useRef, useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { Keyboard, StyleSheet } from 'react-native';
import { ANNOUNCE_CHOICES, KIND_NAMES } from '../../../functions/domain/entry';
import { withImpliedChoices } from '../../../functions/domain/giftFields';
import { GAP } from '../../constants/theme';
import { useOnceTrue } from '../../hooks/useOnceTrue';
import { t } from '../../i18n';
import Card from '../common/Card';
import Chips from '../common/Chips';
import MenuRow from '../common/MenuRow';
import ChoiceField from '../forms/ChoiceField';
import FieldFrame from '../forms/FieldFrame';
import MethodField from '../forms/MethodField';
import { named, people, worded } from '../forms/options';
import TextField from '../forms/TextField';
import { chooseKind } from './GiftFields';
import GivenOnField from './GivenOnField';
import PasteAlert from './PasteAlert';

const TYPED = ['reference', 'note', 'paperNo'];

function Details({ form, collectors, pasteAlert, showTop, onSubmit, children }) {
  const { control, setFocus } = form;
  const [kind, amountPesewas, method, reference] = useWatch({
    control,
    name: ['kind', 'amountPesewas', 'method', 'reference'],
  });
  const hasCedis = withImpliedChoices({ kind, amountPesewas }).kind === 'cedis';
  const showsReference = useOnceTrue(reference) || (hasCedis && method !== 'cash');
  return (
    <>
      <FieldFrame label={t('fields.kind')}>
        <Chips
          fill
          label={t('fields.kind')}
          options={named(KIND_NAMES)}
          value={kind}
          onChange={(chosen) => {
            chooseKind(form, chosen);
            showTop();
          }}
        />
      </FieldFrame>
      {hasCedis ? <MethodField fill control={control} /> : null}
      {showsReference ? (
        <TextField
          control={control}
          name="reference"
          label={t('fields.reference')}
          placeholder={t('record.referenceExample')}
          onNext={() => setFocus('note')}
        />
      ) : null}
      {pasteAlert}
      <TextField control={control} name="note" label={t('fields.note')} onSubmit={onSubmit} />
      <GivenOnField control={control} />
      <TextField control={control} name="paperNo" kind="paperNo" label={t('fields.paperNo')} />
      <ChoiceField
        control={control}
        name="announce"
        label={t('fields.announce')}
        options={worded('announceChoices', ANNOUNCE_CHOICES)}
      />
      {collectors.length > 1 ? (
        <ChoiceField
          control={control}
          name="collectorId"
          label={t('fields.collector')}
          options={people(collectors)}
        />
      ) : null}
      {children}
    </>
  );
}

/**
 * `scroller` is the screen's, to bring into view whatever a tap here has opened.
 * @param {{ form: UseFormReturn, scroller: RefObject<ScrollView>, startsOpen: boolean,
 *   collectors: Member[], onSubmit: () => void, children?: ReactNode }} props
 */
export default function DetailsCard({ form, scroller, startsOpen, ...details }) {
  const [wanted, setWanted] = useState(startsOpen);
  const { errors } = useFormState({ control: form.control, name: TYPED });
  const hasFault = TYPED.some((name) => errors[name]);
  // A fault is never left folded out of sight.
  if (!wanted && hasFault) setWanted(true);

  const shown = useRef({ wanted, hasFault });
  function onLayout({ nativeEvent: { layout } }) {
    const isNew = (wanted && !shown.current.wanted) || (hasFault && !shown.current.hasFault);
    shown.current = { wanted, hasFault };
    if (isNew) scroller.current?.scrollTo({ y: layout.y });
  }

  const showTop = () => scroller.current?.scrollTo({ y: 0 });
  // Kept while the card is folded, so that a second alert can clear the first one's phone number.
  const [pasted, setPasted] = useState({});
  function onFilled(values) {
    setPasted(values);
    showTop();
  }
  const pasteAlert = <PasteAlert form={form} pasted={pasted} onFilled={onFilled} />;

  return (
    <Card style={[styles.card, !wanted && styles.folded]} onLayout={onLayout}>
      <MenuRow
        icon="tune-variant"
        title={t('record.more')}
        detail={t(details.collectors.length > 1 ? 'record.moreWithCollector' : 'record.moreDetail')}
        end={wanted ? 'chevron-up' : 'chevron-down'}
        aria-expanded={wanted}
        onPress={() => {
          Keyboard.dismiss();
          setWanted(!wanted);
        }}
      />
      {wanted ? (
        <Details form={form} pasteAlert={pasteAlert} showTop={showTop} {...details} />
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: GAP.xs },
  folded: { paddingBottom: GAP.xs },
});
