import fc from 'fast-check'
import { createTextBlock } from '../blocks.js'
import { getFileBaseName } from '../bookOptions.js'
import { paginate } from '../paginate.js'
import { parseStory } from '../parseStory.js'

const joinRuns = (runs) => runs.map((run) => run.text).join('')
const textsArbitrary = fc.array(fc.oneof(fc.lorem({ maxCount: 400, size: 'max' }), fc.string({ unit: 'grapheme', minLength: 1, maxLength: 400, size: 'max' })))
const paginateTexts = (texts) => paginate(texts.map((text) => createTextBlock(text, 'body', 300)), 200)

test('pagination keeps every character, in order', () => {
  fc.assert(fc.property(textsArbitrary, (texts) => joinRuns(paginateTexts(texts).flat().flatMap((block) => block.lines.flat())) === texts.join('')))
})

test('no page is empty or overfull', () => {
  const getHeight = (blocks) => blocks.reduce((sum, block) => sum + block.gap + block.height, 0)

  fc.assert(fc.property(textsArbitrary, (texts) => paginateTexts(texts).map(getHeight).every((height) => height > 0 && height <= 200)))
})

test('a heading moves to the page of the block that follows it', () => {
  const blocks = [{ height: 70, gap: 0 }, { height: 20, gap: 0, keepsWithNext: true }, { height: 20, gap: 0 }]

  expect(paginate(blocks, 100).map((page) => page.length)).toEqual([1, 2])
})

test.each([
  ['<img src=x> and <b>', ['<img src=x> and <b>']],
  ['![The lake](https://example.org/lake.jpg)', ['The lake']],
  ['[A link](https://example.org)', ['A link']],
  ['3. Flour\n4. Eggs', ['3. Flour', '4. Eggs']]
])('parseStory turns %j into text', (body, expectedTexts) => {
  expect(parseStory(body).map(({ runs }) => joinRuns(runs))).toEqual(expectedTexts)
})

test('a file name has no path characters', () => {
  expect(getFileBaseName('../Rosa: a/life', 1, 2)).toBe('Rosa a life - Volume 2')
})

test('a photo shrinks to stay on the page of its story', () => {
  const blocks = [{ height: 40, gap: 0 }, { height: 90, minHeight: 50, gap: 0 }]

  expect(paginate(blocks, 100)).toMatchObject([[{ height: 40 }, { height: 60 }]])
})
