// What a list's rows are to become, what to take for whatever they do not say, and whom to tell.

import { t } from '../../i18n';
import AppText from '../common/AppText';
import Sheet from '../common/Sheet';
import ChoiceField from '../forms/ChoiceField';
import CollectorField from '../forms/CollectorField';
import MethodField from '../forms/MethodField';
import { worded } from '../forms/options';
import SwitchField from '../forms/SwitchField';
import GivenOnField from '../record/GivenOnField';

function GiftChoices({ event, control }) {
  return (
    <>
      <AppText type="small">{t('lists.choicesText')}</AppText>
      <CollectorField control={control} eventId={event.id} />
      <GivenOnField control={control} />
      <MethodField control={control} />
      <SwitchField control={control} name="announces" title={t('lists.announce')} />
      <SwitchField
        control={control}
        name="texts"
        title={t('lists.sms')}
        detail={!event.autoSms && t('lists.smsOff')}
        disabled={!event.autoSms}
      />
    </>
  );
}

/**
 * @param {{ event: Event, as: 'gifts' | 'levy' | 'pledge', control: Control,
 *   onClose: () => void }} props
 */
export default function ChoicesSheet({ event, as, control, onClose }) {
  return (
    <Sheet title={t('lists.choices')} closeLabel={t('common.done')} onClose={onClose}>
      <ChoiceField
        control={control}
        name="as"
        label={t('lists.as')}
        options={worded('lists.kinds', ['gifts', 'levy', 'pledge'])}
      />
      {as === 'gifts' ? <GiftChoices event={event} control={control} /> : null}
    </Sheet>
  );
}
