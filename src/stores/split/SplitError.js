/** A failure of a split that the app has wording for. */
export class SplitError extends Error {
  /**
   * @param {string} errorCode
   * @param {{reusable: 'job' | 'upload' | 'nothing'}} options What a retry may
   *   keep on the server; the rest is released.
   */
  constructor(errorCode, {reusable}) {
    super(`The split failed with errorCode=${errorCode}`);
    this.name = 'SplitError';
    this.errorCode = errorCode;
    this.reusable = reusable;
  }
}
