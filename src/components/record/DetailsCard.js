// A contribution's optional details, folded away until wanted.

import { useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { ANNOUNCE_CHOICES, KIND_NAMES, METHOD_NAMES } from '../../../functions/domain/entry';
import { t } from '../../i18n';
import Card from '../common/Card';
import MenuRow from '../common/MenuRow';
import ChoiceField from '../forms/ChoiceField';
import { named, people, plain, worded } from '../forms/options';
import TextField from '../forms/TextField';

function Details({ control, recipients, collectors }) {
  const [kind, method, givenTo] = useWatch({ control, name: ['kind', 'method', 'givenTo'] });
  // A name may have left the list since it was chosen.
  const names = [...new Set([...recipients, givenTo])].filter(Boolean);
  return (
    <>
      <ChoiceField
        control={control}
        name="kind"
        label={t('fields.kind')}
        options={named(KIND_NAMES)}
      />
      {kind === 'cedis' ? (
        <ChoiceField
          control={control}
          name="method"
          label={t('fields.method')}
          options={named(METHOD_NAMES)}
        />
      ) : null}
      {kind === 'cedis' && method !== 'cash' ? (
        <TextField
          control={control}
          name="reference"
          label={t('fields.reference')}
          placeholder={t('record.referenceExample')}
        />
      ) : null}
      {names.length ? (
        <ChoiceField
          control={control}
          name="givenTo"
          label={t('fields.givenTo')}
          options={[{ value: '', label: t('common.notStated') }, ...plain(names)]}
        />
      ) : null}
      <TextField
        control={control}
        name="from"
        kind="name"
        label={t('fields.from')}
        placeholder={t('record.fromExample')}
      />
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
    </>
  );
}

export default function DetailsCard({ control, startsOpen, ...choices }) {
  const [wanted, setWanted] = useState(startsOpen);
  const { errors } = useFormState({ control, name: ['reference', 'from'] });
  // A fault is never left folded out of sight.
  if (!wanted && (errors.reference || errors.from)) setWanted(true);
  return (
    <Card>
      <MenuRow
        icon="tune-variant"
        title={t('record.more')}
        detail={t(choices.collectors.length > 1 ? 'record.moreWithCollector' : 'record.moreDetail')}
        end={wanted ? 'chevron-up' : 'chevron-down'}
        aria-expanded={wanted}
        onPress={() => setWanted(!wanted)}
      />
      {wanted ? <Details control={control} {...choices} /> : null}
    </Card>
  );
}
