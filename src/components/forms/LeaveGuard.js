// Asks before going back from a form that holds typed text.

import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useFormState } from 'react-hook-form';
import { useBeforeLeaving } from '../../hooks/useBeforeLeaving';
import { t } from '../../i18n';
import AppText from '../common/AppText';
import Sheet from '../common/Sheet';

// A screen that has saved leaves by replacing itself, by naming the screen to return to, or with an
// action that says `isSaved`.
const AFTER_SAVING = ['REPLACE', 'POP_TO'];

/**
 * `only` names the fields that are worth asking about.
 * @param {{ control: Control, only?: string[] }} props
 */
export default function LeaveGuard({ control, only }) {
  const navigation = useNavigation();
  const state = useFormState({ control });
  const { isSubmitting } = state;
  const isDirty = only ? only.some((name) => state.dirtyFields[name]) : state.isDirty;
  const [leaving, setLeaving] = useState(null);

  useBeforeLeaving((action) => {
    const asks = isDirty && !AFTER_SAVING.includes(action.type) && !action.isSaved;
    if (asks) setLeaving(action);
    return asks;
  });

  // A save that is under way may still land, so the question must not offer to discard it.
  const words = isSubmitting ? 'leave.saving' : 'leave';
  return leaving ? (
    <Sheet
      title={t(`${words}.title`)}
      closeLabel={t(`${words}.stay`)}
      onClose={() => setLeaving(null)}
      action={{ label: t(`${words}.confirm`), onPress: () => navigation.dispatch(leaving) }}
    >
      <AppText>{t(`${words}.text`)}</AppText>
    </Sheet>
  ) : null;
}
