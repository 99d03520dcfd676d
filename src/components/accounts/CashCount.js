// A box for each note and coin, with what that many are worth.

import { StyleSheet, View } from 'react-native';
import { DENOMINATIONS } from '../../../functions/domain/cash';
import { formatFigures } from '../../../functions/domain/money';
import { PALETTE } from '../../constants/theme';
import { t } from '../../i18n';
import { denominationName, readCount } from '../../utils/denominations';
import AppText from '../common/AppText';
import Stack from '../common/Stack';
import Input from '../forms/Input';

/**
 * `counts` holds the text typed for each denomination, by its value in pesewas.
 * @param {{ counts: Object<number, string>,
 *   onChange: (counts: Object<number, string>) => void }} props
 */
export default function CashCount({ counts, onChange }) {
  return DENOMINATIONS.map((pesewas) => {
    const name = denominationName(pesewas);
    const count = readCount(counts[pesewas]);
    return (
      <Stack key={pesewas} row>
        <AppText type="strong" style={styles.name}>
          {name}
        </AppText>
        <View style={styles.box}>
          <Input
            label={t('handover.countOf', { name })}
            inputMode="numeric"
            placeholder="0"
            value={counts[pesewas] ?? ''}
            invalid={count === null}
            onChangeText={(text) => onChange({ ...counts, [pesewas]: text })}
          />
        </View>
        <AppText
          type="caption"
          color={count === null ? PALETTE.bad : undefined}
          style={styles.worth}
        >
          {count === null ? t('handover.wholeNumber') : formatFigures(pesewas * count)}
        </AppText>
      </Stack>
    );
  });
}

const styles = StyleSheet.create({
  name: { flex: 4 },
  box: { flex: 5 },
  worth: { flex: 6, textAlign: 'right' },
});
