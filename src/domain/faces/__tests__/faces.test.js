import { createBox, getPortraitCrop } from '../boxes.js'
import { decodeEmbedding, encodeEmbedding, getSimilarity, isMatch } from '../embeddings.js'

const createVector = (values) => decodeEmbedding(encodeEmbedding(values))

test('a similarity of exactly 0.80 matches, and a lower one does not', () => {
  expect([0.8, 0.7999].map(isMatch)).toEqual([true, false])
})

test('quantised embeddings keep their cosine', () => {
  const first = Array.from({ length: 256 }, (value, index) => Math.sin(index))
  const second = first.map((value, index) => 0.9 * value + Math.sqrt(0.19) * Math.cos(index))

  expect(getSimilarity(createVector(first), createVector(second))).toBeCloseTo(0.9, 2)
})

test('the portrait crop of a face in a corner stays inside the photo', () => {
  expect(getPortraitCrop({ x: 0, y: 0, w: 0.1, h: 0.2 }, { width: 200, height: 100 })).toEqual({ x: 0, y: 0, w: 0.18, h: 0.36 })
})

test('a box that is drawn backwards and past the edge is cut to the photo', () => {
  expect(createBox({ x: 0.5, y: 0.5 }, { x: -0.2, y: 0.25 })).toEqual({ x: 0, y: 0.25, w: 0.5, h: 0.25 })
})
