// A cedi amount, said in words as it is typed.

import { LIMITS } from '../../../functions/domain/limits';
import { pesewasInWords, toPesewas } from '../../../functions/domain/money';
import { t } from '../../i18n';
import TextField from './TextField';

// Keeps the line's height while there are no words, so that nothing below it moves.
const BLANK_LINE = '\u00a0';

function inWords(text) {
  try {
    return pesewasInWords(toPesewas(text, { most: LIMITS.bulkPesewas }));
  } catch {
    return BLANK_LINE;
  }
}

/** @param {Partial<TextFieldProps> & { control: Control }} props */
export default function AmountField(props) {
  return (
    <TextField
      name="amountPesewas"
      kind="amount"
      prefix="GHS"
      label={t('fields.amount')}
      hint={inWords}
      {...props}
    />
  );
}
