// Shown in place of a screen that crashed. The queue lives outside screens, so nothing saved is
// lost.

import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet, View } from 'react-native';
import { GAP, PALETTE } from '../../constants/theme';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import Button from './Button';
import EmptyState from './EmptyState';

/** @param {{ onBack?: () => void, children: ReactNode }} props */
export default function CrashGuard({ onBack, children }) {
  const { reportError } = useServices();
  const fallback = ({ resetErrorBoundary }) => (
    <View style={styles.page}>
      <EmptyState icon="alert-circle-outline" title={t('crash.title')} text={t('crash.text')}>
        <Button label={t('common.tryAgain')} onPress={resetErrorBoundary} />
        {onBack ? <Button look="outline" label={t('crash.back')} onPress={onBack} /> : null}
      </EmptyState>
    </View>
  );
  return (
    <ErrorBoundary fallbackRender={fallback} onError={(error) => reportError(error)}>
      {children}
    </ErrorBoundary>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, justifyContent: 'center', padding: GAP.lg, backgroundColor: PALETTE.night },
});
