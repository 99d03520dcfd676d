// Waits, and lets the screen be drawn and tapped meanwhile.

/** @param {number} ms @returns {Promise<void>} */
export const pause = (ms) => new Promise((resolve) => setTimeout(resolve, ms));
