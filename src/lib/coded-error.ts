/** An error identified by an enumerated code, which components map to the user's wording. */
export class CodedError<Code extends string> extends Error {
  readonly code: Code;

  constructor(code: Code) {
    super(`Operation failed with code "${code}"`);
    this.code = code;
  }
}
