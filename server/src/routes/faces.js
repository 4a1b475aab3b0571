import { addImageRoute } from '../images/addImageRoute.js'
import { boxSchema, defineObject, fractionSchema } from '../schemas/common.js'

const detectedFaceSchema = defineObject({
  box: boxSchema,
  embedding: { type: 'array', items: { type: 'number' }, description: 'A unit vector. Compare two by cosine similarity' },
  modelVersion: { type: 'string', description: 'Embeddings of different versions cannot be compared' },
  score: { ...fractionSchema, description: 'The confidence of the detector' }
})

export default async function faceRoutes (fastify) {
  addImageRoute(fastify, {
    path: '/faces/detect',
    taskName: 'detectFaces',
    schema: {
      operationId: 'detectFaces',
      summary: 'Find the faces in a decrypted image, from left to right. Nothing is kept',
      response: { 200: { type: 'array', items: detectedFaceSchema } }
    }
  })
}
