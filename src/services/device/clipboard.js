// Reads what the user has copied, only when they tap Paste.

import { getStringAsync } from 'expo-clipboard';

/** @type {{ readText: () => Promise<string> }} */
export const clipboard = { readText: () => getStringAsync() };
