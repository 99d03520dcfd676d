// Lets work go on before the screen is drawn again.

import { SHOULD_AUTOBATCH } from '@reduxjs/toolkit';

/**
 * The state changes at once. Screens hear of it with the next frame, or the next ordinary action.
 * @param {{ type: string, payload: any }} action
 * @returns {{ type: string, payload: any, meta: object }}
 */
export const byNextFrame = (action) => ({ ...action, meta: { [SHOULD_AUTOBATCH]: true } });
