// `Funeral · 7 Jan 2027`, as it stands under an event's name.

import { formatDate } from '../../../functions/domain/time';
import { t } from '../../i18n';

/**
 * @param {Event} event
 * @returns {string}
 */
export const eventLine = ({ type, date }) => `${t(`eventTypes.${type}`)} · ${formatDate(date)}`;
