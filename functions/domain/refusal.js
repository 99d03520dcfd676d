// The one kind of error that Nkae raises on purpose. Its code names the cause.

class Refusal extends Error {
  /**
   * @param {string} code such as `amount-too-precise`; the app words it as `errors.<code>`
   * @param {object} [params] values that the wording needs, such as `{ seconds: 42 }`
   */
  constructor(code, params = {}) {
    super(code);
    this.name = 'Refusal';
    this.code = code;
    this.params = params;
  }
}

/**
 * Throws a Refusal unless the condition holds.
 * @param {*} condition
 * @param {string} code
 * @param {object} [params]
 */
function ensure(condition, code, params) {
  if (!condition) throw new Refusal(code, params);
}

module.exports = { Refusal, ensure };
