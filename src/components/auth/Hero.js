// Nkae's mark and name on the gradient, above the screens that come before the books.

import { LinearGradient } from 'expo-linear-gradient';
import { Image, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import mark from '../../../assets/mark.png';
import { GAP, GRADIENT, OVERLAP, PALETTE, RADIUS } from '../../constants/theme';
import { t } from '../../i18n';
import AppText from '../common/AppText';

/** @param {{ title?: string, text: string }} props */
export default function Hero({ title = t('app'), text }) {
  const insets = useSafeAreaInsets();
  return (
    <LinearGradient {...GRADIENT} style={[styles.hero, { paddingTop: insets.top + 2 * GAP.lg }]}>
      <Image source={mark} style={styles.mark} aria-hidden />
      <AppText type="figure" role="heading" color={PALETTE.onDark} centred>
        {title}
      </AppText>
      <AppText color={PALETTE.onDarkMuted} centred>
        {text}
      </AppText>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  hero: {
    alignItems: 'center',
    gap: GAP.xs,
    paddingHorizontal: 2 * GAP.lg,
    paddingBottom: OVERLAP + GAP.xl,
    borderBottomLeftRadius: RADIUS.header,
    borderBottomRightRadius: RADIUS.header,
  },
  mark: { width: 80, height: 80 },
});
