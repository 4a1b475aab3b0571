import which from 'which'

const COMMAND_NAMES = ['chromium', 'chromium-browser', 'google-chrome']

/** Returns CHROMIUM_PATH, or the path of the first Chromium on PATH. */
export function findChromium () {
  const path = process.env.CHROMIUM_PATH || COMMAND_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean)
  if (!path) throw new Error(`none of ${COMMAND_NAMES.join(', ')} is on PATH; install Chromium or set CHROMIUM_PATH`)
  return path
}
