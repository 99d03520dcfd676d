// Fills the Record form from a mobile-money alert that the user has copied.

import { formValuesOf } from '../../../functions/domain/giftFields';
import { useAction } from '../../hooks/useAction';
import { t } from '../../i18n';
import { readCopiedGift } from '../../store/lists/operations';
import Button from '../common/Button';
import Notice from '../common/Notice';
import { fillIn } from '../forms/fillIn';

const TAKEN = 'contributorName contributorPhone kind amountPesewas method reference givenOn'.split(
  ' ',
);

export default function PasteAlert({ form, onFilled }) {
  const { run, error } = useAction();

  function fill(gift) {
    const typed = formValuesOf(gift);
    fillIn(
      form,
      Object.fromEntries(TAKEN.filter((name) => gift[name]).map((name) => [name, typed[name]])),
    );
    onFilled();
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
