// Works out a book's search keys between frames, so that the first key press need not.

import { useEffect } from 'react';
import { useSelector, useStore } from 'react-redux';
import { keysOf } from '../../functions/domain/search';
import { selectKnownGifts } from '../store/book/reckonings';
import { selectIsWhole } from '../store/book/selectors';

const WARM_AT_ONCE = 100;

/**
 * It waits until the book is whole, so as not to slow its download.
 * @param {string} eventId
 */
export function useWarmSearch(eventId) {
  const store = useStore();
  const whole = useSelector((state) => selectIsWhole(state, eventId, ['entries']));
  useEffect(() => {
    if (!whole) return undefined;
    const gifts = selectKnownGifts(store.getState(), eventId);
    let timer;
    const warm = (from) => {
      gifts.slice(from, from + WARM_AT_ONCE).forEach(keysOf);
      if (from < gifts.length) timer = setTimeout(warm, 0, from + WARM_AT_ONCE);
    };
    timer = setTimeout(warm, 100, 0);
    return () => clearTimeout(timer);
  }, [store, eventId, whole]);
}
