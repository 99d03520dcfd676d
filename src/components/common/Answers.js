// A no and a yes, side by side.

import { useAction } from '../../hooks/useAction';
import Button from './Button';
import Notice from './Notice';
import Stack from './Stack';

/**
 * `no` and `yes` are the labels. `guard` is as for a Button.
 * @param {{ no: string, yes: string, answer: (isYes: boolean) => Thunk, guard?: * }} props
 */
export default function Answers({ no, yes, answer, guard }) {
  const { run, busy, error } = useAction();
  return (
    <Stack>
      <Notice error={error} />
      <Stack row wrap>
        <Button
          grow
          look="outline"
          label={no}
          guard={guard}
          busy={busy === 'no'}
          onPress={() => run(answer(false), 'no')}
        />
        <Button
          grow
          label={yes}
          guard={guard}
          busy={busy === 'yes'}
          onPress={() => run(answer(true), 'yes')}
        />
      </Stack>
    </Stack>
  );
}
