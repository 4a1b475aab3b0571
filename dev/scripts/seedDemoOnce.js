import { queryDatabase } from '../../server/dev/databases.js'
import { DEMO_LOGINS, seedDemo } from '../demo/seedDemo.js'

/** An interrupted seed leaves accounts that have keys and only part of their data. */
function deleteDemoAccounts (databaseUrl) {
  return queryDatabase(databaseUrl, `
    WITH demo_user AS (DELETE FROM app_user WHERE email = ANY($1) RETURNING id),
      demo_collection AS (DELETE FROM collection WHERE owner_id IN (SELECT id FROM demo_user))
    DELETE FROM record WHERE owner_id IN (SELECT id FROM demo_user)`, [DEMO_LOGINS.map(({ email }) => email)])
}

/** Seeds the demo unless the database has the table `demo_seed`, which marks a completed seed. */
export async function seedDemoOnce ({ url, databaseUrl, getLatestCode }) {
  const [{ isSeeded }] = await queryDatabase(databaseUrl, 'SELECT to_regclass($1) IS NOT NULL AS "isSeeded"', ['demo_seed'])
  if (isSeeded) return
  console.log('Writing the demo family.')
  await deleteDemoAccounts(databaseUrl)
  await seedDemo({ url, getLatestCode })
  await queryDatabase(databaseUrl, 'CREATE TABLE demo_seed AS SELECT now() AS completed_at')
}
