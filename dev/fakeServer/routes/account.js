import { ApiError } from '../../../server/src/errors.js'
import { MAX_NAME_LENGTH } from '../../../server/src/limits.js'

export function createAccountRoutes ({ state }) {
  const getUser = ({ session }) => state.usersById.get(session.userId)

  function updateUser (request) {
    const displayName = request.body.displayName.trim()
    if (!displayName || displayName.length > MAX_NAME_LENGTH) {
      throw new ApiError(400, 'invalid_request', `body/displayName must have 1 to ${MAX_NAME_LENGTH} characters`)
    }
    return Object.assign(getUser(request), { displayName })
  }

  function createKeys (request) {
    const user = getUser(request)
    if (user.keys) throw new ApiError(409, 'keys_exist', `userId ${user.id} already has keys`)
    return Object.assign(user, { keys: request.body })
  }

  function updateVaultKey (request) {
    const user = getUser(request)
    return Object.assign(user, { keys: { ...user.keys, ...request.body } })
  }

  return [
    { method: 'PUT', path: '/account/vault-key', handler: updateVaultKey },
    { method: 'GET', path: '/account', handler: getUser },
    { method: 'PATCH', path: '/account', handler: updateUser },
    { method: 'POST', path: '/account/keys', handler: createKeys }
  ]
}
