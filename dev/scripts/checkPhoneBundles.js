// Checks, from the source maps of an `expo export`, that the phone bundles hold no development or server file.
// Usage: node dev/scripts/checkPhoneBundles.js <output directory>
import assert from 'node:assert/strict'
import { readFile, readdir } from 'node:fs/promises'
import { join } from 'node:path'

const FORBIDDEN_PATH_PATTERN = /^\/(dev|server|e2e|bench)\//
const outputDirectory = process.argv[2]

async function listSourcePaths (platform) {
  const directory = join(outputDirectory, '_expo/static/js', platform)
  const mapNames = (await readdir(directory)).filter((name) => name.endsWith('.map'))
  const sourceMaps = await Promise.all(mapNames.map(async (name) => JSON.parse(await readFile(join(directory, name), 'utf8'))))
  return sourceMaps.flatMap((sourceMap) => sourceMap.sources)
}

for (const platform of ['ios', 'android']) {
  const sourcePaths = await listSourcePaths(platform)
  // Also proves that the paths have the form that FORBIDDEN_PATH_PATTERN expects.
  assert.ok(sourcePaths.includes('/src/adapters/index.js'), `the ${platform} bundle lacks /src/adapters/index.js`)
  assert.deepEqual(sourcePaths.filter((path) => FORBIDDEN_PATH_PATTERN.test(path)), [], `the ${platform} bundle holds forbidden files`)
  console.log(`The ${platform} bundle has ${sourcePaths.length} source files, and none from dev/ or server/.`)
}
