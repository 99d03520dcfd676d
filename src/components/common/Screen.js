// The frame of a screen: a header, content that scrolls clear of the keyboard, and a fixed footer.

import { KeyboardAvoidingView, RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GAP, OVERLAP, PALETTE } from '../../constants/theme';
import Header from './Header';

const ROOM_FOR_FLOATING = 88;

/**
 * A `fixed` screen brings its own scrolling list; another's can be moved through the ref `scroller`.
 * Other props go to the header.
 */
export default function Screen(props) {
  const { children, footer, floating, fixed, refresh, hero, scroller, ...header } = props;
  const insets = useSafeAreaInsets();
  // Under a top screen the tab bar keeps clear of the home bar.
  const bottom = header.top ? 0 : insets.bottom;
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      {hero ? null : <Header {...header} />}
      <View style={[styles.body, !hero && styles.overlap, { marginBottom: bottom }]}>
        {fixed ? (
          children
        ) : (
          <ScrollView
            ref={scroller}
            keyboardShouldPersistTaps="handled"
            refreshControl={refresh && <RefreshControl colors={[PALETTE.brand]} {...refresh} />}
            tabIndex={0}
          >
            {hero}
            <View
              style={[styles.content, hero && styles.overlap, floating && styles.underFloating]}
            >
              {children}
            </View>
          </ScrollView>
        )}
        {floating ? <View style={styles.floating}>{floating}</View> : null}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: PALETTE.ground },
  body: { flex: 1 },
  overlap: { marginTop: -OVERLAP },
  content: { gap: GAP.md, paddingHorizontal: GAP.lg, paddingBottom: GAP.lg },
  underFloating: { paddingBottom: ROOM_FOR_FLOATING },
  floating: { position: 'absolute', right: GAP.lg, bottom: GAP.lg },
  footer: {
    gap: GAP.sm,
    paddingHorizontal: GAP.lg,
    paddingVertical: GAP.sm,
    borderTopWidth: 1,
    borderTopColor: PALETTE.line,
  },
});
