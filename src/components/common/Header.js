// The gradient at the top of a screen, with its title, the way back and its own actions.

import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GAP, GRADIENT, PALETTE, TARGET } from '../../constants/theme';
import { t } from '../../i18n';
import AppText from './AppText';
import IconButton from './IconButton';
import Stack from './Stack';
import SyncBanner from './SyncBanner';

/**
 * A `top` screen has no way back.
 * @param {{ title: string, subtitle?: MaybeText, top?: boolean,
 *   actions?: (IconButtonProps | false)[] }} props
 */
function Header({ title, subtitle, top, actions = [] }) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  return (
    <LinearGradient {...GRADIENT} style={[styles.header, { paddingTop: insets.top + GAP.xs }]}>
      <Stack row gap={null} style={styles.bar}>
        {top ? null : (
          <IconButton
            icon="arrow-left"
            label={t('common.back')}
            color={PALETTE.onDark}
            onPress={navigation.goBack}
          />
        )}
        <Stack grow gap={null} style={[styles.titles, top && styles.top]}>
          <AppText type="title" role="heading" color={PALETTE.onDark} numberOfLines={2}>
            {title}
          </AppText>
          {subtitle ? (
            <AppText type="small" color={PALETTE.onDarkMuted} numberOfLines={1}>
              {subtitle}
            </AppText>
          ) : null}
        </Stack>
        {actions.filter(Boolean).map((action) => (
          <IconButton key={action.label} color={PALETTE.onDark} {...action} />
        ))}
      </Stack>
      <SyncBanner />
    </LinearGradient>
  );
}

export default memo(Header);

const styles = StyleSheet.create({
  header: { paddingHorizontal: GAP.xs, paddingBottom: GAP.xs, backgroundColor: PALETTE.night },
  bar: { minHeight: TARGET + GAP.sm },
  titles: { paddingRight: GAP.sm, paddingVertical: GAP.xs },
  top: { paddingLeft: GAP.lg },
});
