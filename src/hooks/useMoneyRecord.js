// What every form for a money record needs: its id, its occasion, the accounts and the way back.

import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { handsOf } from '../../functions/domain/accounts/parties';
import { toDay } from '../../functions/domain/time';
import { useAccounts } from './useAccounts';
import { useClock } from './useClock';
import { useEvent } from './useEvent';
import { useFormId } from './useFormId';

/**
 * @param {Scope} scope
 * @param {boolean} [isTied] the record belongs with another, so its occasion cannot be chosen
 * @returns {{ subject: { id: string, eventId: string }, today: string, own: Party, event: Event,
 *   accounts: Accounts, whole: boolean, occasions: Event[],
 *   chooseOccasion: (eventId: string) => void, leave: () => void }} `event` is the occasion in
 *   whose books it will go, and `own` the user's pocket. `leave` goes back without asking.
 */
export function useMoneyRecord(scope, isTied) {
  const navigation = useNavigation();
  const { accounts, occasions, whole } = useAccounts(scope);
  const { event: opened, uid } = useEvent(scope.eventId);
  const [chosenId, chooseOccasion] = useState(opened.id);
  const event = occasions.find(({ id }) => id === chosenId) ?? opened;
  return {
    subject: { id: useFormId(), eventId: event.id },
    today: toDay(useClock().time),
    own: handsOf(uid),
    event,
    accounts,
    whole,
    occasions: isTied ? [event] : occasions,
    chooseOccasion,
    leave: () => navigation.dispatch({ ...StackActions.pop(), isSaved: true }),
  };
}
