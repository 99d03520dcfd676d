// Joins the parts that have a value into one line.

export const dotted = (...parts) => parts.filter(Boolean).join(' · ');
