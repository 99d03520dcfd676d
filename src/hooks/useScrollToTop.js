// Takes a list back to its top when it comes to show something else.

import { useEffect, useRef } from 'react';

/**
 * @param {string} subject changes with what the list shows
 * @returns {object} the ref to give the CardList
 */
export function useScrollToTop(subject) {
  const list = useRef(null);
  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [subject]);
  return list;
}
