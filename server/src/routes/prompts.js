import { defineObject } from '../schemas/common.js'

const promptSchema = defineObject({
  id: { type: 'integer' },
  text: { type: 'string', description: 'The app replaces `{name}` with the first name of a relative' },
  locale: { type: 'string' }
})

export default async function promptRoutes (fastify) {
  fastify.get('/prompts', {
    schema: {
      operationId: 'listPrompts',
      summary: 'List the daily prompts',
      response: { 200: defineObject({ prompts: { type: 'array', items: promptSchema } }) }
    }
  }, async () => ({ prompts: (await fastify.pool.query('SELECT id, text, locale FROM prompt ORDER BY id')).rows }))
}
