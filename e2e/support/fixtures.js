import { test as baseTest } from '@playwright/test'
import { startRealServer } from '../../dev/testing/startRealServer.js'
import { startPreviewServer } from './previewServer.js'

export { expect } from '@playwright/test'

export const test = baseTest.extend({
  /** The real server on a temporary database. A worker's tests share it. It has its own process, because it turns off image decoders that tests use. */
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
  server: [async ({}, use) => {
    const server = await startRealServer()
    await use(server)
    await server.close()
  }, { scope: 'worker', timeout: 120_000 }],

  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
  previewUrl: [async ({}, use) => {
    const previewServer = await startPreviewServer()
    await use(previewServer.url)
    await previewServer.close()
  }, { scope: 'worker' }],

  /**
   * `openDevice(contextOptions?)` returns the `{ context, page }` of a new device with empty storage.
   * The page is blank until `page.goto('/')`, so a test can first set its clock or listen to its requests.
   */
  openDevice: async ({ browser, server, previewUrl }, use) => {
    const contexts = []
    await use(async (contextOptions) => {
      const context = await browser.newContext({ baseURL: previewUrl, ...contextOptions })
      contexts.push(context)
      await context.addInitScript((apiUrl) => { globalThis.kinleafPreview = { ...globalThis.kinleafPreview, apiUrl } }, server.url)
      return { context, page: await context.newPage() }
    })
    await Promise.all(contexts.map((context) => context.close()))
  }
})
