// Fills the Record form from a mobile-money alert that the user has copied.

import { formValuesOf } from '../../../functions/domain/giftFields';
import { useAction } from '../../hooks/useAction';
import { t } from '../../i18n';
import { readCopiedGift } from '../../store/lists/operations';
import Button from '../common/Button';
import Notice from '../common/Notice';
import { fillIn } from '../forms/fillIn';

const TAKEN = [
  'contributorName',
  'contributorPhone',
  'kind',
  'amountPesewas',
  'method',
  'reference',
  'givenOn',
];

/**
 * `pasted` are the values that an earlier alert put in the form, as `onFilled` was given them.
 * @param {{ form: UseFormReturn, pasted: Object<string, string>,
 *   onFilled: (values: Object<string, string>) => void }} props
 */
export default function PasteAlert({ form, pasted, onFilled }) {
  const { run, error } = useAction();

  function fill(gift) {
    const typed = formValuesOf(gift);
    // What the user typed stays, but nothing of an earlier alert does.
    const names = TAKEN.filter((name) => gift[name] || form.getValues(name) === pasted[name]);
    const values = Object.fromEntries(names.map((name) => [name, typed[name]]));
    fillIn(form, values);
    onFilled(values);
  }

  return (
    <>
      <Button
        look="outline"
        icon="content-paste"
        label={t('record.pasteAlert')}
        onPress={() => run(readCopiedGift(), true, fill)}
      />
      <Notice error={error} />
    </>
  );
}
