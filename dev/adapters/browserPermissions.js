import { requirePermission } from '../../src/adapters/permissions.js'

/** Grants every permission except those that a test lists in `globalThis.kinleafPreview.deniedPermissions`. */
export function requireFakePermission (permission) {
  return requirePermission(permission, { granted: !globalThis.kinleafPreview?.deniedPermissions?.includes(permission) })
}
