// A dialog over the screen. It shows for as long as it is mounted.

import { useEffect } from 'react';
import { Keyboard, KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { GAP, PALETTE, RADIUS } from '../../constants/theme';
import { t } from '../../i18n';
import AppText from './AppText';
import Button from './Button';
import Stack from './Stack';

/**
 * It takes only the room that the keyboard leaves, and scrolls if it needs more. One for `typing`
 * sits at the top, and a stray tap does not close it.
 * @param {{ title: string, typing?: boolean, closeLabel?: string, action?: ButtonProps | false,
 *   onClose: () => void, children: ReactNode }} props
 */
export default function Sheet({ title, typing, closeLabel, action, onClose, children }) {
  useEffect(() => {
    if (!typing) Keyboard.dismiss();
  }, [typing]);

  return (
    <Portal>
      <KeyboardAvoidingView behavior="padding" style={styles.room}>
        <View style={styles.room}>
          <Modal
            visible
            dismissable={!typing}
            dismissableBackButton
            onDismiss={onClose}
            overlayAccessibilityLabel={t('common.dismiss')}
            style={typing && styles.high}
            contentContainerStyle={styles.frame}
          >
            <Stack gap="md" role="dialog" aria-label={title} style={styles.sheet}>
              <AppText
                type="title"
                role="heading"
                aria-level={2}
                numberOfLines={3}
                style={styles.title}
              >
                {title}
              </AppText>
              <ScrollView keyboardShouldPersistTaps="handled" tabIndex={0}>
                <Stack gap="md">{children}</Stack>
              </ScrollView>
              <Stack row wrap>
                <Button
                  grow
                  look="quiet"
                  label={closeLabel ?? t('common.cancel')}
                  onPress={onClose}
                />
                {action ? <Button grow {...action} /> : null}
              </Stack>
            </Stack>
          </Modal>
        </View>
      </KeyboardAvoidingView>
    </Portal>
  );
}

const styles = StyleSheet.create({
  room: { flex: 1 },
  high: { justifyContent: 'flex-start' },
  frame: {
    maxHeight: '92%',
    margin: GAP.lg,
    borderRadius: RADIUS.card,
    backgroundColor: PALETTE.card,
  },
  sheet: { flexShrink: 1, padding: GAP.lg },
  title: { flexShrink: 0 },
});
