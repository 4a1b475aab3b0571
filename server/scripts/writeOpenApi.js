import { readFile, writeFile } from 'node:fs/promises'
import Fastify from 'fastify'
import { app } from '../src/app.js'

const OUTPUT_URL = new URL('../openapi.json', import.meta.url)

const fastify = Fastify()
await fastify.register(app, { config: {}, mailer: null }).ready()
const documentText = `${JSON.stringify(fastify.swagger(), null, 2)}\n`
await fastify.close()

if (!process.argv.includes('--check')) {
  await writeFile(OUTPUT_URL, documentText)
} else if (await readFile(OUTPUT_URL, 'utf8') !== documentText) {
  console.error('server/openapi.json does not match the routes. Run `npm run generate:api` in the repository root.')
  process.exitCode = 1
}
