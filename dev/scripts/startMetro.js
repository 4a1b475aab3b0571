import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { createRequire } from 'node:module'
import { setTimeout } from 'node:timers/promises'
import axios from 'axios'
import getPort from 'get-port'

const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli')
const POLL_INTERVAL_MS = 250

/** Starts Expo's development server for the browser preview, on `preferredPort` if it is free. */
export async function startMetro ({ apiUrl, preferredPort }) {
  const port = await getPort({ port: preferredPort })
  const url = `http://localhost:${port}`
  const child = spawn(process.execPath, [EXPO_CLI_PATH, 'start', 'dev', '--web', '--offline', '--port', port], {
    env: { ...process.env, EXPO_PUBLIC_API_URL: apiUrl, BROWSER: 'none' },
    stdio: ['ignore', 'inherit', 'inherit']
  })
  const exitCodePromise = once(child, 'exit').then(([exitCode]) => exitCode ?? 1)
  // fetch gives up after five minutes without headers, which a first build can take.
  const http = axios.create({ baseURL: url, proxy: false })

  async function waitForPage () {
    while (child.exitCode === null && child.signalCode === null) {
      try {
        return (await http.get('/', { headers: { accept: 'text/html' } })).data
      } catch (error) {
        if (error.response) throw new Error(`${url} answered ${error.response.status}`)
        await setTimeout(POLL_INTERVAL_MS)
      }
    }
    throw new Error(`expo start exited with code ${await exitCodePromise}`)
  }

  return {
    url,
    exitCodePromise,

    /** Builds the page's bundle, so that the first visit does not wait for it. */
    async warmBundle () {
      const bundlePath = (await waitForPage()).match(/<script src="([^"]+\.bundle[^"]*)"/)?.[1]
      if (!bundlePath) throw new Error(`the page at ${url} has no bundle script`)
      const { status } = await http.get(bundlePath.replaceAll('&amp;', '&'), { validateStatus: null })
      if (status !== 200) throw new Error(`${bundlePath} answered ${status}; see Metro's output above`)
    },

    async stop () {
      child.kill()
      await exitCodePromise
    }
  }
}
