// One of several choices that are too wordy for chips.

import MenuRow from './MenuRow';

/** @param {{ chosen: boolean, title: string, detail?: MaybeText, onPress: () => void }} props */
export default function RadioRow({ chosen, ...rest }) {
  const icon = chosen ? 'radiobox-marked' : 'radiobox-blank';
  return <MenuRow role="radio" aria-checked={chosen} icon={icon} end={null} {...rest} />;
}
