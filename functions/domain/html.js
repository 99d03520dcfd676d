// A template tag for pages and PDFs in which every value is text unless the tag itself made it.

const escapeHtml = require('escape-html');

class Markup {
  constructor(source) {
    this.source = source;
  }

  toString() {
    return this.source;
  }
}

function render(value) {
  if (value instanceof Markup) return value.source;
  if (Array.isArray(value)) return value.map(render).join('');
  return value == null || value === false ? '' : escapeHtml(value);
}

/**
 * Lists are joined; null, undefined and false draw nothing. `String()` gives the source.
 * @param {TemplateStringsArray} parts
 * @param {...*} values
 * @returns {Markup}
 */
const markup = (parts, ...values) =>
  new Markup(parts.reduce((source, part, at) => source + render(values[at - 1]) + part));

module.exports = { markup };
