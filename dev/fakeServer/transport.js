import { AxiosError } from 'axios'
import { ApiError } from '../../server/src/errors.js'

/**
 * @typedef {object} Route
 * @property {string} method
 * @property {string} path A segment such as `:id` becomes `params.id`.
 * @property {boolean} [isPublic] Whether the route works without a session.
 * @property {(request: { body: any, query: object, params: object, session?: object }) => any} handler Returns the body, or throws an ApiError.
 */

/** Gives the receiver its own copy, without undefined properties, as JSON over HTTP would. */
export const copyJson = (value) => value === undefined ? undefined : JSON.parse(JSON.stringify(value))

function matchRoute (routes, { method, path }) {
  for (const route of routes) {
    const match = route.method === method && path.match(new RegExp(`^${route.path.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`))
    if (match) return { route, params: { ...match.groups } }
  }
  throw new ApiError(404, 'not_found', `no route for ${method} ${path}`)
}

function readRequest (config) {
  return {
    method: config.method.toUpperCase(),
    path: config.url,
    // axios leaves null and undefined parameters out of the URL.
    query: Object.fromEntries(Object.entries(config.params ?? {}).filter(([, value]) => (value ?? null) !== null)),
    body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data
  }
}

function createAxiosError (config, apiError) {
  if (!apiError) return new AxiosError('Network Error', AxiosError.ERR_NETWORK, config)
  const { statusCode, headers, code, message } = apiError
  return new AxiosError(message, AxiosError.ERR_BAD_RESPONSE, config, null, { status: statusCode, headers, data: { code, message }, config })
}

/** Carries axios requests to `routes`, logs them and injects faults. */
export function createFakeTransport ({ state, routes }) {
  /** Each request that left an online device, as `{ method, path, query, body }`. */
  const requests = []
  let faults = []

  function takeFault (request) {
    const fault = faults.find(({ remainingCount, path }) => remainingCount > 0 && (!path || path === request.path))
    if (fault) fault.remainingCount -= 1
    return fault
  }

  function handleRequest (request, authorization) {
    const { route, params } = matchRoute(routes, request)
    const session = state.sessionsByToken.get(authorization?.replace('Bearer ', ''))
    if (!route.isPublic && !session) throw new ApiError(401, 'unauthorized', 'authorization header has no valid session token')
    return route.handler({ ...request, params, session })
  }

  const createAxiosAdapter = (connectivity) => async (config) => {
    if (!connectivity.isOnline()) throw createAxiosError(config)
    const request = readRequest(config)
    requests.push(request)
    const fault = takeFault(request)
    if (fault && !fault.appliesRequest) throw createAxiosError(config, fault.apiError)
    let data
    try {
      data = await handleRequest(request, config.headers.Authorization)
    } catch (error) {
      if (!(error instanceof ApiError)) throw error
      throw createAxiosError(config, fault ? undefined : error)
    }
    if (fault) throw createAxiosError(config)
    return { status: data === undefined ? 204 : 200, headers: {}, data: config.responseType === 'stream' ? data : copyJson(data) ?? '', config }
  }

  return {
    requests,
    createAxiosAdapter,

    /**
     * Fails the next `count` requests (to `path`, if given) without applying them.
     * They get no response, or the error response `statusCode` and `code`.
     */
    failNextRequests (count, { path, statusCode, code = 'server_error', headers } = {}) {
      faults.push({ remainingCount: count, path, apiError: statusCode && new ApiError(statusCode, code, 'injected failure', { headers }) })
    },

    /** Applies the next `count` requests (to `path`, if given) and drops their responses. */
    loseNextResponses (count, { path } = {}) {
      faults.push({ remainingCount: count, path, appliesRequest: true })
    },

    clearFaults () {
      faults = []
    }
  }
}
