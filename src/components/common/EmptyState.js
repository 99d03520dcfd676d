// What a screen says when it has nothing to list, and what to do next.

import { StyleSheet, View } from 'react-native';
import { GAP, PALETTE, RADIUS } from '../../constants/theme';
import AppText from './AppText';
import Card from './Card';
import Icon from './Icon';

/** @param {{ icon: string, title: string, text: string, children?: ReactNode }} props */
export default function EmptyState({ icon, title, text, children }) {
  return (
    <Card style={styles.card}>
      <View style={styles.disc}>
        <Icon name={icon} size={32} color={PALETTE.goldInk} />
      </View>
      <AppText type="title" centred>
        {title}
      </AppText>
      <AppText color={PALETTE.muted} centred>
        {text}
      </AppText>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: GAP.xl },
  disc: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    width: 64,
    height: 64,
    borderRadius: RADIUS.pill,
    backgroundColor: PALETTE.goldWash,
  },
});
