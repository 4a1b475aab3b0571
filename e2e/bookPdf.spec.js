import { expect, test as baseTest } from '@playwright/test'
import { loadBook } from '../dev/testing/books.js'
import { savePhotoMemory } from '../dev/testing/createAssets.js'
import { openLocalLibrary } from '../dev/testing/openLocalLibrary.js'
import { saveFamily } from '../dev/testing/parseFamily.js'
import { printBook } from './flows/books.js'

const test = baseTest.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
  library: async ({}, use) => use(await openLocalLibrary()),

  printSource: async ({ browser, library }, use, testInfo) => use(async (...parameters) => {
    const { book } = await loadBook(library, ...parameters)
    return { book, ...await printBook(browser, await library.books.renderVolume(book, 0), testInfo.outputPath('book.pdf')) }
  })
})

/** 75 couples with three children each: 301 people. */
function saveLargeFamily (library) {
  const statements = Array.from({ length: 75 }, (_, index) => `P${index}+S${index}>P${3 * index + 1},P${3 * index + 2},P${3 * index + 3}`).join(' ')
  const createFields = (id, index) => [id, { name: `${['Margareta', 'Per', 'Wilhelmina'][index % 3]} Lindqvist ${id}`, birthDate: String(1850 + Math.floor(index / 3)) }]
  return saveFamily(library, statements, Object.fromEntries([...new Set(statements.match(/\w+/g))].map(createFields)))
}

test('a 301-person tree prints each person on the page that the layout gave them @book', async ({ library, printSource }) => {
  const treeId = await saveLargeFamily(library)

  const { book, pageTexts, overflowingPageNumbers } = await printSource('tree', treeId)

  expect(pageTexts).toHaveLength(book.pages.length)
  expect(overflowingPageNumbers).toEqual([])
  const { people } = await library.trees.getTreeGraph(treeId)
  expect(people.filter(({ id, name }) => !pageTexts[book.pageNumbersByAnchor.get(id) - 1].includes(name))).toEqual([])
})

test('Thai, Chinese and Hebrew names, a photo and typed markup reach the PDF @book', async ({ library, printSource }) => {
  const treeId = await saveFamily(library, 'A+B>C', { A: { name: 'สมชาย' }, B: { name: '王秀英' }, C: { name: 'שרה' } })
  await savePhotoMemory(library, { title: 'The <b>big</b> day', personIds: ['A'] })

  const { pageTexts, jpegCount } = await printSource('tree', treeId, { title: 'Our <b> family', coverPhoto: null })

  for (const expectedText of ['สมชาย', '王秀英', 'שרה', 'Our <b> family', 'The <b>big</b> day']) expect(pageTexts.join(' ')).toContain(expectedText)
  expect(jpegCount).toBe(1)
})

for (const paperSize of ['a4', 'letter']) {
  test(`long stories in any script flow over ${paperSize} pages without clipping @book`, async ({ library, printSource }) => {
    const personId = await library.people.savePerson({ name: 'W'.repeat(200) })
    const samples = ['We rowed home under a warm moon, and nobody spoke. ', 'WOMAN ', 'm', '**bold words** ', '我们划船回家。', 'เราพายเรือกลับบ้าน', 'חתרנו הביתה ', 'Мы шли домой ', '🌹', '- item\n']
    for (const sample of samples) await library.memories.saveMemory({ title: sample.repeat(3).trim(), body: `${sample.repeat(6000 / sample.length)}\n\nFinis`, personIds: [personId] })

    const { book, pageTexts, overflowingPageNumbers } = await printSource('person', personId, { paperSize })

    expect(overflowingPageNumbers).toEqual([])
    expect(pageTexts).toHaveLength(book.pages.length)
    expect(pageTexts.join(' ').match(/Finis/g)).toHaveLength(samples.length)
  })
}
