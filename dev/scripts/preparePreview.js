// Copies the files that the preview serves as they are, because Metro cannot bundle them.
import { cp } from 'node:fs/promises'

const sourceDirectory = new URL('dist/', import.meta.resolve('@sqlite.org/sqlite-wasm/package.json'))
const outputDirectory = new URL('../public/sqlite/', import.meta.url)

await cp(sourceDirectory, outputDirectory, { recursive: true })
