/** An error that the client receives as `{ code, message }`. */
export class ApiError extends Error {
  /** @param {{ headers?: Record<string, string | number>, cause?: Error }} [options] */
  constructor (statusCode, code, message, { headers = {}, cause } = {}) {
    super(message, { cause })
    this.name = 'ApiError'
    this.statusCode = statusCode
    this.code = code
    this.headers = headers
  }
}
