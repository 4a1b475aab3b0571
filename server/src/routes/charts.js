import { addImageRoute } from '../images/addImageRoute.js'
import { allowNull, boxSchema, countSchema, defineObject } from '../schemas/common.js'

const chartPersonSchema = defineObject({ name: { type: 'string' }, birthYear: allowNull(countSchema), deathYear: allowNull(countSchema), box: boxSchema })

const chartRelationSchema = defineObject({
  kind: { type: 'string', enum: ['parent', 'spouse', 'sibling'] },
  fromIndex: { ...countSchema, description: 'An index into `people`. For the kind `parent`, the parent' },
  toIndex: countSchema
})

export default async function chartRoutes (fastify) {
  addImageRoute(fastify, {
    path: '/charts/read',
    taskName: 'readChart',
    schema: {
      operationId: 'readChart',
      summary: 'Suggest the people and relations in a photo of a family chart. Nothing is kept',
      response: {
        200: defineObject({
          aspectRatio: { type: 'number', description: 'Width divided by height of the upright image' },
          people: { type: 'array', items: chartPersonSchema },
          relations: { type: 'array', items: chartRelationSchema }
        })
      }
    }
  })
}
