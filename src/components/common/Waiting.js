// Stands in for data that has not come: a spinner, or why it is not coming.

import { ActivityIndicator, StyleSheet } from 'react-native';
import { GAP, PALETTE } from '../../constants/theme';
import { errorText, t } from '../../i18n';
import Card from './Card';
import EmptyState from './EmptyState';

/** @param {{ problem?: ?string | false }} props a Refusal's code */
export default function Waiting({ problem }) {
  if (problem === 'not-allowed' || problem === 'event-gone') {
    return (
      <EmptyState icon="lock-outline" title={t('waiting.deniedTitle')} text={t('waiting.denied')} />
    );
  }
  if (problem === 'server-fault' || problem === 'update-app') {
    return (
      <EmptyState
        icon="cloud-alert-outline"
        title={t('waiting.faultTitle')}
        text={errorText({ code: problem })}
      />
    );
  }
  if (problem && problem !== 'busy') {
    return (
      <EmptyState
        icon="cloud-off-outline"
        title={t('waiting.offlineTitle')}
        text={t('waiting.offline')}
      />
    );
  }
  return (
    <Card style={styles.card}>
      <ActivityIndicator size="large" color={PALETTE.brand} aria-label={t('waiting.loading')} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 2 * GAP.xl },
});
