/** A failure on the device, with a code that errorMessages.js translates for the user. */
export class AppError extends Error {
  constructor(code, message, options) {
    super(message, options);
    this.name = 'AppError';
    this.code = code;
  }
}
