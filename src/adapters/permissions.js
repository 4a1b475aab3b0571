import { KinleafError } from '../domain/errors.js'

/**
 * Throws `permission_denied` unless an Expo permission request was granted.
 * @param {'camera' | 'microphone' | 'photos' | 'contacts' | 'notifications'} permission
 * @param {Promise<{ granted: boolean }>} request
 */
export async function requirePermission (permission, request) {
  if (!(await request).granted) throw new KinleafError('permission_denied', `permission ${permission} was denied`, { permission })
}
