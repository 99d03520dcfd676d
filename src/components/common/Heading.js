// Small capitals over a section.

import AppText from './AppText';

/** @param {{ children: string }} props */
export default function Heading({ children }) {
  return (
    <AppText type="label" role="heading" aria-level={2}>
      {children}
    </AppText>
  );
}
