import { randomInt, randomUUID } from 'node:crypto'
import { z } from 'zod'
import { normalizeEmail } from '../../../server/src/accounts/users.js'
import { CODE_LENGTH, CODE_LIFETIME_MINUTES, MAX_ATTEMPT_COUNT } from '../../../server/src/auth/emailCodes.js'
import { ApiError } from '../../../server/src/errors.js'

function parseEmail (body) {
  const email = normalizeEmail(body.email)
  if (!z.email().safeParse(email).success) throw new ApiError(400, 'invalid_request', 'body/email must match format "email"')
  return email
}

export function createAuthRoutes ({ state, realtime }) {
  function requestCode ({ body }) {
    const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0')
    state.codesByEmail.set(parseEmail(body), { code, attemptCount: 0, expiresAt: Date.now() + CODE_LIFETIME_MINUTES * 60_000 })
  }

  function consumeCode (email, code) {
    const entry = state.codesByEmail.get(email)
    if (!entry || entry.expiresAt <= Date.now()) throw new ApiError(400, 'code_expired', 'email has no unexpired code')
    entry.attemptCount += 1
    if (entry.attemptCount <= MAX_ATTEMPT_COUNT && entry.code === code) return state.codesByEmail.delete(email)
    throw new ApiError(400, entry.attemptCount < MAX_ATTEMPT_COUNT ? 'code_invalid' : 'code_attempts_exceeded', 'code is not accepted')
  }

  function createUser (email) {
    const user = { id: randomUUID(), email, displayName: null, tier: 'free', storageUsedBytes: 0, createdAt: Date.now(), keys: null }
    state.usersById.set(user.id, user)
    state.versionsByScopeId.set(user.id, 0)
    return user
  }

  function verifyCode ({ body }) {
    const email = parseEmail(body)
    consumeCode(email, body.code)
    const user = [...state.usersById.values()].find((candidate) => candidate.email === email) ?? createUser(email)
    const token = randomUUID()
    state.sessionsByToken.set(token, { id: randomUUID(), token, userId: user.id, deviceName: body.deviceName })
    return { token, user }
  }

  function signOut ({ session }) {
    state.sessionsByToken.delete(session.token)
    realtime.disconnectSession(session)
  }

  const listUserSessions = ({ userId }) => [...state.sessionsByToken.values()].filter((session) => session.userId === userId)

  function listSessions ({ session }) {
    return { sessions: listUserSessions(session).map(({ id, deviceName }) => ({ id, deviceName, lastUsedAt: Date.now(), isCurrent: id === session.id })) }
  }

  function endSession ({ session, params }) {
    for (const otherSession of listUserSessions(session).filter(({ id }) => id === params.id)) signOut({ session: otherSession })
  }

  /** Closes the account as the real server does. Nothing here runs the job that deletes its records. */
  function deleteAccount ({ session, body }) {
    const { userId } = session
    consumeCode(state.usersById.get(userId).email, body.code)
    for (const { collectionId } of state.memberships.filter((membership) => membership.userId === userId)) state.collectionsById.get(collectionId).isRotationDue = true
    state.memberships = state.memberships.filter((membership) => membership.userId !== userId && state.collectionsById.get(membership.collectionId).ownerId !== userId)
    for (const userSession of listUserSessions(session)) signOut({ session: userSession })
    state.usersById.delete(userId)
  }

  return [
    { method: 'GET', path: '/auth/providers', isPublic: true, handler: () => ({ providers: [] }) },
    { method: 'GET', path: '/account/sessions', handler: listSessions },
    { method: 'DELETE', path: '/account/sessions/:id', handler: endSession },
    { method: 'POST', path: '/account/delete', handler: deleteAccount },
    { method: 'POST', path: '/auth/email/code', isPublic: true, handler: requestCode },
    { method: 'POST', path: '/auth/email/verify', isPublic: true, handler: verifyCode },
    { method: 'POST', path: '/auth/sign-out', handler: signOut }
  ]
}
