// What to take for whatever a list of gifts does not say, and whom to tell.

import { METHOD_NAMES } from '../../../functions/domain/entry';
import { t } from '../../i18n';
import AppText from '../common/AppText';
import Sheet from '../common/Sheet';
import ChoiceField from '../forms/ChoiceField';
import CollectorField from '../forms/CollectorField';
import { named } from '../forms/options';
import SwitchField from '../forms/SwitchField';
import GivenOnField from '../record/GivenOnField';

export default function ChoicesSheet({ event, control, onClose }) {
  return (
    <Sheet title={t('lists.choices')} closeLabel={t('common.done')} onClose={onClose}>
      <AppText type="small">{t('lists.choicesText')}</AppText>
      <CollectorField control={control} eventId={event.id} />
      <GivenOnField control={control} />
      <ChoiceField
        control={control}
        name="method"
        label={t('fields.method')}
        options={named(METHOD_NAMES)}
      />
      <SwitchField control={control} name="announces" title={t('lists.announce')} />
      <SwitchField
        control={control}
        name="texts"
        title={t('lists.sms')}
        detail={!event.autoSms && t('lists.smsOff')}
        disabled={!event.autoSms}
      />
    </Sheet>
  );
}
