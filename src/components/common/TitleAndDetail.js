// The words of a row: a title, with a smaller line under it.

import AppText from './AppText';
import Stack from './Stack';

/** @param {{ title: string, detail?: MaybeText }} props */
export default function TitleAndDetail({ title, detail }) {
  return (
    <Stack grow gap={null}>
      <AppText type="strong">{title}</AppText>
      {detail ? <AppText type="small">{detail}</AppText> : null}
    </Stack>
  );
}
