// Asks before doing something. It stays open, with the reason, if that fails.

import { useAction } from '../../hooks/useAction';
import { t } from '../../i18n';
import AppText from './AppText';
import Notice from './Notice';
import Sheet from './Sheet';

/**
 * `words` is the key of wording with a `title`, a `text` and a `confirm`. `params` fill in the
 * first two.
 * @param {{ words: string, params?: object, thunk: Thunk, onClose: () => void,
 *   children?: ReactNode }} props
 */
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
