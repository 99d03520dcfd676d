// A dialog of things to do. It closes when one is chosen.

import MenuRow from './MenuRow';
import Sheet from './Sheet';

/** `choices` are MenuRow's props, or false for one that does not apply. */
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
