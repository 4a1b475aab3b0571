import AxeBuilder from '@axe-core/playwright'
import { expect } from '@playwright/test'

const COLOR_SCHEMES = ['dark', 'light']

/** `SCREENSHOT_VIEWPORT=360x640` checks another phone size. Its pictures go to a directory of that name. */
const viewportName = process.env.SCREENSHOT_VIEWPORT
const outputDirectory = viewportName ? `screenshots/${viewportName}` : 'screenshots'

/** Resolves when two pictures in a row are equal, or at the last attempt for a screen with a spinner. */
async function captureStableImage (page, path) {
  let previousImage
  for (let attempt = 0; attempt < 6; attempt++) {
    const image = await page.screenshot({ path, animations: 'disabled' })
    if (previousImage?.equals(image)) return
    previousImage = image
  }
}

/**
 * Contrast has its own test on the theme. The other rules that are left out concern a web page, not a phone's screen:
 * `aria-allowed-attr` rejects `aria-selected` on a button, which both phone platforms announce.
 */
const IGNORED_RULE_IDS = ['color-contrast', 'aria-allowed-attr', 'document-title', 'meta-viewport', 'scrollable-region-focusable', 'aria-hidden-focus']

async function checkAccessibility (page, name) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().withTags(['wcag2a', 'wcag2aa']).disableRules(IGNORED_RULE_IDS).analyze()
  expect.soft(violations.map(({ id, nodes }) => `${id}: ${nodes[0].html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 160)}`), `accessibility of ${name}`).toEqual([])
}

/** Checks the screen's accessibility, and writes `<name>-light.png` and `<name>-dark.png`. The app's theme mode must be Auto, which is the default. */
export async function captureScreen (page, name) {
  if (viewportName) {
    const [width, height] = viewportName.split('x').map(Number)
    await page.setViewportSize({ width, height })
  }
  // A picture that is being downloaded or decrypted is both hidden from screen readers and busy.
  await page.waitForFunction(() => !document.querySelector('[aria-hidden=true][aria-busy=true]'))
  for (const colorScheme of COLOR_SCHEMES) {
    await page.emulateMedia({ colorScheme })
    await captureStableImage(page, `${outputDirectory}/${name}-${colorScheme}.png`)
  }
  await checkAccessibility(page, name)
}
