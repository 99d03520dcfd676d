// Asks before doing something. It stays open, with the reason, if that fails.

import { useAction } from '../../hooks/useAction';
import { t } from '../../i18n';
import AppText from './AppText';
import Notice from './Notice';
import Sheet from './Sheet';

/** `words` names the wording: a title, a text and the button's label. */
export default function ConfirmSheet({ words, params, thunk, onClose, children }) {
  const { run, busy, error } = useAction();
  const onPress = () => run(thunk, true, onClose);
  return (
    <Sheet
      title={t(`${words}.title`, params)}
      onClose={onClose}
      action={{ label: t(`${words}.confirm`), busy, guard: true, onPress }}
    >
      <AppText>{t(`${words}.text`, params)}</AppText>
      {children}
      <Notice error={error} />
    </Sheet>
  );
}
