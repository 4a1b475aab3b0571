import fastifyPlugin from 'fastify-plugin'
import { createFileStore } from '../media/stores/index.js'

export default fastifyPlugin(async (fastify) => {
  fastify.decorate('fileStore', createFileStore(fastify.config))
})
