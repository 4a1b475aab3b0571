// Imports and lays out a GEDCOM file with the app's own code, and prints the result as one line of JSON.
import { readFile } from 'node:fs/promises'
import { resolve } from 'node:path'
import { IMPORT_MESSAGES } from '../../src/components/errorMessages/imports.js'
import { getErrorMessage } from '../../src/components/errorMessages/index.js'
import { importGedcom } from '../../src/domain/gedcom/importGedcom.js'
import { layoutTree } from '../../src/domain/trees/layoutTree.js'
import { measureLayout } from '../../src/domain/trees/measureLayout.js'

const [filePath] = process.argv.slice(2)
if (!filePath) {
  console.error('Usage: npm run -s eval:gedcom -- FILE')
  process.exit(2)
}

try {
  // npm runs scripts in the package's directory and reports the caller's in INIT_CWD.
  const draft = importGedcom(await readFile(resolve(process.env.INIT_CWD ?? '.', filePath)))
  console.log(JSON.stringify({
    people: draft.people.map(({ name, birthDate, deathDate }) => ({ name, birthDate, deathDate })),
    relationCount: draft.relations.length,
    warnings: draft.warnings.map((warning) => warning.message),
    layout: measureLayout(layoutTree(draft), draft.relations)
  }))
} catch (error) {
  console.error(`${filePath}: ${error.code in IMPORT_MESSAGES ? getErrorMessage(error) : error.message}`)
  process.exitCode = 1
}
