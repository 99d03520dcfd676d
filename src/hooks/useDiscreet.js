// Hides amounts from onlookers while the phone is set to.

import { useDispatch, useSelector } from 'react-redux';
import { savePreferences } from '../store/phone/operations';
import { selectPreferences } from '../store/phone/slice';

/** @returns {{ hidden: boolean, veil: (amount: string) => string, toggle: () => void }} */
export function useDiscreet() {
  const dispatch = useDispatch();
  const hidden = useSelector((state) => selectPreferences(state).hideAmounts);
  return {
    hidden,
    veil: (amount) => (hidden ? '••••' : amount),
    toggle: () => dispatch(savePreferences({ hideAmounts: !hidden })),
  };
}
