// Says that a list is only part of the book. Draws nothing for a whole one.

import { t } from '../../i18n';
import Tag from './Tag';

/** @param {BookStatus} props */
export default function PartialTag({ whole, problem }) {
  return whole ? null : (
    <Tag tone="waiting" label={t(problem ? 'book.partial' : 'book.fetching')} />
  );
}
