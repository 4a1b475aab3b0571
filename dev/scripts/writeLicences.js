// Writes the licences of the app's direct dependencies for the Licences screen. Run it after changing them.
import { readFileSync, readdirSync, writeFileSync } from 'node:fs'

const readJson = (path) => JSON.parse(readFileSync(path, 'utf8'))

const licences = Object.keys(readJson('package.json').dependencies).map((name) => {
  const directory = `node_modules/${name}`
  const { license, author } = readJson(`${directory}/package.json`)
  const texts = readdirSync(directory).filter((fileName) => /^licen[cs]e/i.test(fileName)).map((fileName) => readFileSync(`${directory}/${fileName}`, 'utf8').trim())
  return { name, licence: license, text: texts.join('\n\n') || [license, author?.name ?? author].filter(Boolean).join(', ') }
})
writeFileSync('src/screens/Licences/licences.json', `${JSON.stringify(licences, null, 2)}\n`)
