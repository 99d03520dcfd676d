// A dialog of things to do. It closes when one is chosen.

import MenuRow from './MenuRow';
import Sheet from './Sheet';

/**
 * A choice that does not apply is false. One whose title may not be unique needs a `key`.
 * @param {{ title: string, choices: ((MenuRowProps & { key?: string }) | false | undefined)[],
 *   onClose: () => void }} props
 */
export default function MenuSheet({ title, choices, onClose }) {
  return (
    <Sheet title={title} onClose={onClose}>
      {choices.filter(Boolean).map(({ key, onPress, ...row }) => (
        <MenuRow
          key={key ?? row.title}
          onPress={() => {
            onClose();
            onPress();
          }}
          {...row}
        />
      ))}
    </Sheet>
  );
}
