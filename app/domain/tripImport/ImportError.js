/** A refusal of the whole input, with a code that errorMessages.js translates for the user. */
export class ImportError extends Error {
  constructor(code, message, options) {
    super(message, options);
    this.name = 'ImportError';
    this.code = code;
  }
}
