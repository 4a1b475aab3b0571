// Prints the first results of each query in a case file (see searchCases.json) as one line of JSON.
import { readFile } from 'node:fs/promises'
import { resolve } from 'node:path'
import { openLocalLibrary } from '../testing/openLocalLibrary.js'
import { importSearchCases } from './importSearchCases.js'

const RESULT_COUNT = 20

const [filePath] = process.argv.slice(2)
if (!filePath) {
  console.error('Usage: npm run -s eval:search -- FILE')
  process.exit(2)
}

// npm runs scripts in the package's directory and reports the caller's in INIT_CWD.
const cases = JSON.parse(await readFile(resolve(process.env.INIT_CWD ?? '.', filePath), 'utf8'))
const library = await openLocalLibrary()
await importSearchCases(library, cases)
const outputs = []
for (const { queryText } of cases.queries) {
  const { results } = await library.search.search(queryText, { limit: RESULT_COUNT, today: cases.referenceDate })
  outputs.push({ queryText, resultIds: results.map((result) => result.id) })
}
await library.close()
console.log(JSON.stringify(outputs))
