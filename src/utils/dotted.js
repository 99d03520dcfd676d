// Joins the parts that have a value into one line.

/** @param {...any} parts @returns {string} */
export const dotted = (...parts) => parts.filter(Boolean).join(' · ');
