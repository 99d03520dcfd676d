// Hides amounts from onlookers while the phone is set to.

import { useDispatch, useSelector } from 'react-redux';
import { savePreferences } from '../store/phone/operations';
import { selectPreferences } from '../store/phone/slice';

export function useDiscreet() {
  const dispatch = useDispatch();
  const hidden = useSelector((state) => selectPreferences(state).hideAmounts);
  return {
    hidden,
    veil: (amount) => (hidden ? '••••' : amount),
    toggle: () => dispatch(savePreferences({ hideAmounts: !hidden })),
  };
}
