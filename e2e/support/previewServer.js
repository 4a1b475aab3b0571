import { once } from 'node:events'
import { existsSync } from 'node:fs'
import { createServer } from 'node:http'
import { join } from 'node:path'
import { fileURLToPath } from 'node:url'
import sirv from 'sirv'

const PREVIEW_DIRECTORY = fileURLToPath(new URL('../../dev/dist', import.meta.url))

/** Serves the exported preview on an ephemeral port. A path that is not a file gets index.html, for the router. */
export async function startPreviewServer () {
  if (!existsSync(join(PREVIEW_DIRECTORY, 'index.html'))) {
    throw new Error(`${PREVIEW_DIRECTORY} has no index.html; run \`npm run build:preview\` first`)
  }
  const server = createServer(sirv(PREVIEW_DIRECTORY, { single: true, dev: true, dotfiles: true })).listen(0, '127.0.0.1')
  await once(server, 'listening')

  return {
    url: `http://127.0.0.1:${server.address().port}`,

    async close () {
      server.close()
      server.closeAllConnections()
      await once(server, 'close')
    }
  }
}
