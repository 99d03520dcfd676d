// A no and a yes, side by side, that go to the server.

import { useAction } from '../../hooks/useAction';
import Button from './Button';
import Notice from './Notice';
import Stack from './Stack';

/** `answer(true | false)` makes the thunk to run. */
export default function Answers({ no, yes, answer, onYes }) {
  const { run, busy, error } = useAction();
  return (
    <Stack>
      <Notice error={error} />
      <Stack row wrap>
        <Button
          grow
          look="outline"
          label={no}
          busy={busy === 'no'}
          onPress={() => run(answer(false), 'no')}
        />
        <Button
          grow
          label={yes}
          busy={busy === 'yes'}
          onPress={async () => (await run(answer(true), 'yes')) && onYes?.()}
        />
      </Stack>
    </Stack>
  );
}
