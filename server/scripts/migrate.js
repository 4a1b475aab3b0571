import { migrateDatabase } from '../src/database/migrate.js'

if (!process.env.DATABASE_URL) throw new Error('missing environment variable: DATABASE_URL')
const migrationNames = await migrateDatabase(process.env.DATABASE_URL)
console.log(migrationNames.length > 0 ? `Applied ${migrationNames.join(', ')}` : 'No pending migration')
