function convertToUser (row) {
  return {
    id: row.id,
    email: row.email,
    displayName: row.display_name,
    tier: row.tier,
    storageUsedBytes: row.storage_used_bytes,
    createdAt: row.created_at.getTime(),
    keys: row.public_key && {
      publicKey: row.public_key,
      encryptedPrivateKey: row.encrypted_private_key,
      encryptedVaultKey: row.encrypted_vault_key,
      kdf: row.kdf
    }
  }
}

async function queryUser (database, sql, values) {
  const { rows: [row] } = await database.query(sql, values)
  return row ? convertToUser(row) : null
}

export const normalizeEmail = (email) => email.trim().toLowerCase()

/** A route's `preValidation` hook. */
export async function normalizeBodyEmail ({ body }) {
  if (typeof body?.email === 'string') body.email = normalizeEmail(body.email)
}

export const getUser = (database, userId) => queryUser(database, 'SELECT * FROM app_user WHERE id = $1', [userId])

/** Returns the user of a verified, normalised address. A new user gets a vault scope. */
export function findOrCreateUser (database, email) {
  return queryUser(database, `
    WITH upserted_user AS (
      INSERT INTO app_user (email) VALUES ($1) ON CONFLICT (email) DO UPDATE SET email = excluded.email RETURNING *
    ), vault AS (
      INSERT INTO scope (user_id) SELECT id FROM upserted_user ON CONFLICT DO NOTHING
    )
    SELECT * FROM upserted_user`, [email])
}

export function updateDisplayName (database, userId, displayName) {
  return queryUser(database, 'UPDATE app_user SET display_name = $2 WHERE id = $1 RETURNING *', [userId, displayName])
}

/** Returns null if the user already has keys. Replacing them would make every record unreadable. */
export function insertKeys (database, userId, { publicKey, encryptedPrivateKey, encryptedVaultKey, kdf }) {
  return queryUser(database, `
    UPDATE app_user SET public_key = $2, encrypted_private_key = $3, encrypted_vault_key = $4, kdf = $5
    WHERE id = $1 AND public_key IS NULL RETURNING *`, [userId, publicKey, encryptedPrivateKey, encryptedVaultKey, kdf])
}

/** Returns null if the user has no keys yet. */
export function updateVaultKey (database, userId, { encryptedVaultKey, kdf }) {
  return queryUser(database, 'UPDATE app_user SET encrypted_vault_key = $2, kdf = $3 WHERE id = $1 AND public_key IS NOT NULL RETURNING *', [userId, encryptedVaultKey, kdf])
}
