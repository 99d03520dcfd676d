// The body of a `fixed` Screen: a long list of cards that draws only the ones in view.

import { FlashList } from '@shopify/flash-list';
import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { GAP, RADIUS } from '../../constants/theme';
import HeaderCurve from './HeaderCurve';

const STAY_AT_TOP = { disabled: true };

const Gap = () => <View style={styles.gap} />;

const idOf = ({ id }) => id;

/**
 * Other props go to the FlashList.
 * @param {object} props
 * @param {{ id: string }[]} props.rows
 * @param {(row: object, place: number) => *} props.renderRow
 * @param {*} [props.tools] a card that stays put while the rows slide under it
 * @param {*} [props.top] scrolls away with the rows
 * @param {*} [props.empty] stands in for no rows
 */
export default function CardList({ rows, renderRow, tools, top, empty, ...rest }) {
  const renderItem = useCallback(({ item, index }) => renderRow(item, index), [renderRow]);
  const underHeader = (
    <View style={tools ? styles.tools : styles.top}>
      <HeaderCurve />
      {tools ?? top}
    </View>
  );
  return (
    <>
      {tools ? underHeader : null}
      <FlashList
        data={rows}
        keyExtractor={idOf}
        renderItem={renderItem}
        ItemSeparatorComponent={Gap}
        ListHeaderComponent={tools ? null : underHeader}
        ListEmptyComponent={empty}
        maintainVisibleContentPosition={STAY_AT_TOP}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={tools ? styles.underTools : styles.content}
        tabIndex={0}
        {...rest}
      />
    </>
  );
}

const CONTENT = { paddingHorizontal: GAP.lg, paddingBottom: GAP.lg };

const styles = StyleSheet.create({
  content: CONTENT,
  top: { marginHorizontal: -GAP.lg, paddingHorizontal: GAP.lg },
  // The list starts behind the card's rounded corners, so that no straight cut shows.
  tools: { zIndex: 1, marginBottom: -RADIUS.card, paddingHorizontal: GAP.lg },
  underTools: { ...CONTENT, paddingTop: RADIUS.card + GAP.sm },
  gap: { height: GAP.xs },
});
