/** An expected failure. `code` selects the user's words; `message` is for developers and never holds decrypted content. */
export class KinleafError extends Error {
  /**
   * @param {string} code
   * @param {string} message
   * @param {object} [details] Extra properties, such as `statusCode` or `fieldErrors`.
   */
  constructor (code, message, details) {
    super(message)
    this.name = 'KinleafError'
    this.code = code
    Object.assign(this, details)
  }
}
