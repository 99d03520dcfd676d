// On a phone whose keypad has a comma and no point, the comma key is the point.

import { useServices } from './useServices';

/** A comma with at most two digits after it, in an amount that has no point. */
const DECIMAL_COMMA = /^([^.]*),(\d{0,2})$/;

/** @returns {(text: string) => string} from an amount as typed to what its box should show */
export function useAmountTyping() {
  const { hasCommaKeypad } = useServices();
  return (text) =>
    DECIMAL_COMMA.test(text) && hasCommaKeypad() ? text.replace(DECIMAL_COMMA, '$1.$2') : text;
}
