import axios from 'axios'
import { KinleafError } from '../domain/errors.js'

const REQUEST_TIMEOUT_MS = 30_000

/** The axios error is dropped because its config holds the session token. */
function convertError ({ config, response, message }) {
  const requestName = `${config?.method?.toUpperCase()} ${config?.url}`
  if (!response) return new KinleafError('network_unreachable', `${requestName} got no response: ${message}`)
  return new KinleafError(
    response.data?.code ?? 'server_error',
    `${requestName} answered ${response.status}: ${response.data?.message ?? 'no message'}`,
    { statusCode: response.status, retryAfterSeconds: Number(response.headers?.['retry-after']) || null }
  )
}

/**
 * Returns an axios instance whose calls resolve to the response body and reject with a KinleafError.
 * @param {{ apiUrl: string, axiosAdapter?: Function, getToken: () => string | undefined }} options
 */
export function createHttpClient ({ apiUrl, axiosAdapter, getToken }) {
  const http = axios.create({ baseURL: apiUrl, timeout: REQUEST_TIMEOUT_MS, adapter: axiosAdapter })
  http.interceptors.request.use((config) => {
    const token = getToken()
    if (token) config.headers.Authorization = `Bearer ${token}`
    return config
  })
  http.interceptors.response.use((response) => response.data, (error) => Promise.reject(convertError(error)))
  return http
}
