// The receipt itself. The shared image is a picture of its paper, without the card's corners or
// shadow.

import { StyleSheet, View } from 'react-native';
import { GAP, PALETTE, RADIUS } from '../../constants/theme';
import AppText from '../common/AppText';
import Card from '../common/Card';
import Line from '../common/Line';
import Stack from '../common/Stack';
import ReceiptQr from './ReceiptQr';

const MARK_COLOURS = { VOID: PALETTE.bad, PROVISIONAL: PALETTE.goldInk, REPRINT: PALETTE.ink };

/**
 * The QR code, which lies below the first screenful, is drawn only when `inFull`.
 * @param {{ receipt: Receipt, inFull: boolean, ref: RefObject<View> }} props
 */
export default function ReceiptCard({ receipt, inFull, ref }) {
  const { labels, marks } = receipt;
  return (
    <Card style={styles.frame}>
      <View ref={ref} collapsable={false} style={styles.paper} testID="receipt">
        <Stack gap={null}>
          <AppText type="small" centred>
            {receipt.eventName}
          </AppText>
          <AppText type="title" centred testID="receipt-number">
            {receipt.number}
          </AppText>
        </Stack>
        {marks.map((mark) => (
          <AppText
            key={mark}
            type="strong"
            color={PALETTE.onDark}
            centred
            style={[styles.mark, { backgroundColor: MARK_COLOURS[mark] }]}
          >
            {mark}
          </AppText>
        ))}
        {receipt.note ? (
          <AppText type="small" centred>
            {receipt.note}
          </AppText>
        ) : null}
        <View style={styles.gift}>
          <AppText type="label" centred>
            {labels.contributor}
          </AppText>
          <AppText type="title" centred>
            {receipt.contributor}
          </AppText>
          <AppText
            type="display"
            color={PALETTE.brand}
            centred
            style={receipt.isVoid && styles.struck}
          >
            {receipt.gift}
          </AppText>
          <AppText type="small" centred>
            {receipt.giftInWords}
          </AppText>
        </View>
        <Stack gap="xs">
          {receipt.lines.map((line) => (
            <Line key={line.label} prose {...line} />
          ))}
          {receipt.code ? (
            <Line prose label={labels.code} value={receipt.code} testID="receipt-code" />
          ) : null}
        </Stack>
        {inFull ? <ReceiptQr receipt={receipt} /> : null}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  frame: { padding: 0, overflow: 'hidden' },
  paper: { gap: GAP.md, padding: GAP.lg, backgroundColor: PALETTE.card },
  mark: {
    paddingVertical: GAP.xs,
    borderRadius: RADIUS.field,
    overflow: 'hidden',
    letterSpacing: 3,
  },
  gift: {
    gap: 2,
    paddingVertical: GAP.md,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: PALETTE.gold,
  },
  struck: { textDecorationLine: 'line-through' },
});
