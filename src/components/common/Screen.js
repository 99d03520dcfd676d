// The frame of a screen: a header, content that scrolls clear of the keyboard, and a fixed footer.

import { KeyboardAvoidingView, RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GAP, OVERLAP, PALETTE } from '../../constants/theme';
import Header from './Header';
import HeaderCurve from './HeaderCurve';

/**
 * Other props go to the header.
 * @param {object} props
 * @param {boolean} [props.fixed] the screen brings its own CardList
 * @param {object} [props.scroller] a ref to the ScrollView of a screen that is not `fixed`
 * @param {{ refreshing: boolean, onRefresh: Function }} [props.refresh] for pulling down
 * @param {*} [props.hero] is drawn in place of the header
 * @param {*} [props.footer] holds the main action, below the content and never over it
 */
export default function Screen(props) {
  const { children, footer, fixed, refresh, hero, scroller, ...header } = props;
  const insets = useSafeAreaInsets();
  // Under a top screen the tab bar keeps clear of the home bar.
  const bottom = header.top ? 0 : insets.bottom;
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      {hero ? null : <Header {...header} />}
      <View style={[styles.body, bottom > 0 && { marginBottom: bottom }]}>
        {fixed ? (
          children
        ) : (
          <ScrollView
            ref={scroller}
            keyboardShouldPersistTaps="handled"
            refreshControl={refresh && <RefreshControl colors={[PALETTE.brand]} {...refresh} />}
            tabIndex={0}
          >
            {hero ?? <HeaderCurve />}
            <View style={[styles.content, hero && styles.overlap]}>{children}</View>
          </ScrollView>
        )}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: PALETTE.ground },
  body: { flex: 1, overflow: 'hidden' },
  overlap: { marginTop: -OVERLAP },
  content: { gap: GAP.md, paddingHorizontal: GAP.lg, paddingBottom: GAP.lg },
  footer: {
    gap: GAP.sm,
    paddingHorizontal: GAP.lg,
    paddingVertical: GAP.sm,
    borderTopWidth: 1,
    borderTopColor: PALETTE.line,
    backgroundColor: PALETTE.card,
  },
});
