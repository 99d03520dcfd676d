// A long list of cards that draws only the ones in view.

import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { GAP } from '../../constants/theme';

const STAY_AT_TOP = { disabled: true };

const Gap = () => <View style={styles.gap} />;

export default function CardList({ rows, renderRow, empty, ...rest }) {
  return (
    <FlashList
      data={rows}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => renderRow(item, index)}
      ItemSeparatorComponent={Gap}
      ListEmptyComponent={empty}
      maintainVisibleContentPosition={STAY_AT_TOP}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      tabIndex={0}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: GAP.lg, paddingTop: GAP.xs, paddingBottom: GAP.lg },
  gap: { height: GAP.xs },
});
