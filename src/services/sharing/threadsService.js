import { REACTION_EMOJIS } from '../../domain/entities/thread.js'
import { nestComments } from '../../domain/sharing/commentThread.js'
import { canWriteRecord } from '../../domain/sharing/permissions.js'
import { selectIdsInCollection } from '../../storage/collectionQueries.js'
import { readDeviceStates, writeDeviceState } from '../../storage/deviceState.js'
import { listRecords } from '../../storage/recordQueries.js'
import { createMediaEdit } from '../media/mediaService.js'

/**
 * @typedef {{ id: string, name: string, portrait: object | null, isSelf: boolean }} Author
 * @typedef {import('../../storage/recordQueries.js').LibraryRecord & { author: Author, canEdit: boolean, canDelete: boolean }} Comment
 * @typedef {Comment & {
 *   collectionName: string, comments: (Comment & { depth: number })[], media: object[], memory: object | null, person: object | null,
 *   reactions: { emoji: string, names: string[], isOwn: boolean }[], latestActivityAt: number, isUnread: boolean
 * }} Post
 */

const getSeenName = (postId) => `threadSeenAt:${postId}`

/** Posts, comments and reactions are ordinary records, so they are written and read offline too. */
export function createThreadsService ({ account, clock, database, directory, records, media, memories, people, settings, userId, createId, deriveId }) {
  records.addDeletionRule('post', async (transaction, postIds) => {
    const listDeletions = async (entity) => (await listRecords(transaction, entity, { parentIds: postIds })).map(({ id }) => ({ entity, id, isDeleted: true }))
    return [...await listDeletions('comment'), ...await listDeletions('media')]
  })

  async function createAuthorFields () {
    return { createdAt: clock.getCurrentTime(), authorName: account.getUser().displayName, authorPersonId: await settings.getSetting('selfPersonId') }
  }

  function getAuthorName ({ collectionId, ownerId, authorName }) {
    return directory.getCollection(collectionId)?.members.find((member) => member.userId === ownerId)?.displayName ?? authorName
  }

  function describeRecord (entity, record, peopleById) {
    const canWrite = (action) => canWriteRecord({ userId, role: directory.getRole(record.collectionId) }, { entity, ownerId: record.ownerId }, action)
    const portrait = peopleById.get(record.authorPersonId)?.portrait ?? null
    const author = { id: record.ownerId, name: getAuthorName(record), portrait, isSelf: record.ownerId === userId }
    return { ...record, author, canEdit: canWrite('edit'), canDelete: canWrite('delete') }
  }

  function summarizeReactions (reactions) {
    return REACTION_EMOJIS.map((emoji) => {
      const givenReactions = reactions.filter((reaction) => reaction.emoji === emoji)
      const names = givenReactions.map((reaction) => reaction.ownerId === userId ? 'You' : getAuthorName(reaction))
      return { emoji, names, isOwn: givenReactions.some((reaction) => reaction.ownerId === userId) }
    })
  }

  /** @returns {Promise<Post[]>} */
  async function createPosts (postRecords) {
    const parentIds = postRecords.map((post) => post.id)
    const [comments, reactions, mediaItems] = await Promise.all(['comment', 'reaction', 'media'].map((entity) => records.list(entity, { parentIds })))
    const personIds = [...postRecords, ...comments].flatMap((record) => [record.authorPersonId, record.personId]).filter(Boolean)
    const peopleById = new Map((await people.getPeople([...new Set(personIds)])).map((person) => [person.id, person]))
    const linkedMemories = await memories.getMemories(postRecords.flatMap((post) => post.memoryId ?? []))
    const seenTimesByName = await readDeviceStates(database, parentIds.map(getSeenName))

    return postRecords.map((post) => {
      const belongsToPost = (record) => record.postId === post.id && record.collectionId === post.collectionId
      const postComments = comments.filter(belongsToPost)
      const latestActivityAt = Math.max(0, ...[post, ...postComments].filter((record) => record.ownerId !== userId).map((record) => record.createdAt))
      return {
        ...describeRecord('post', post, peopleById),
        collectionName: directory.getCollection(post.collectionId)?.details.name ?? '',
        comments: nestComments(postComments.map((comment) => describeRecord('comment', comment, peopleById))),
        reactions: summarizeReactions(reactions.filter(belongsToPost)),
        media: mediaItems.filter(belongsToPost),
        memory: linkedMemories.find((memory) => memory.id === post.memoryId) ?? null,
        person: peopleById.get(post.personId) ?? null,
        latestActivityAt,
        isUnread: latestActivityAt > (seenTimesByName.get(getSeenName(post.id)) ?? 0)
      }
    })
  }

  return {
    getPost: async (id) => (await createPosts(await records.getMany('post', [id])))[0] ?? null,

    /** Returns the posts of one collection, or of all, newest first. @param {{ collectionId?: string, limit?: number, offset?: number }} [options] */
    async listPosts ({ collectionId, ...page } = {}) {
      return createPosts(collectionId
        ? await records.getMany('post', await selectIdsInCollection(database, collectionId, 'post', page))
        : await records.list('post', { ...page, isDescending: true }))
    },

    /** `media` are drafts, which only an editor or the owner may add. Returns the post's id. */
    async createPost (collectionId, { body, memoryId = null, personId = null, media: drafts = [] }) {
      const id = createId()
      await records.commit([
        { entity: 'post', id, collectionId, fields: { body, memoryId, personId, ...await createAuthorFields() } },
        ...drafts.map((draft, position) => ({ ...createMediaEdit(draft, { postId: id, position }), collectionId }))
      ])
      await media.releaseDrafts(drafts)
      return id
    },

    async addComment (post, { body, parentCommentId = null }) {
      const fields = { body, postId: post.id, parentCommentId, ...await createAuthorFields() }
      await records.commit([{ entity: 'comment', id: createId(), collectionId: post.collectionId, fields }])
    },

    /** An `emoji` of null takes the user's reaction back. */
    async setReaction (post, emoji) {
      const fields = { postId: post.id, emoji, authorName: account.getUser().displayName }
      await records.commit([{ entity: 'reaction', id: await deriveId('reaction', post.id), collectionId: post.collectionId, fields }])
    },

    /** @param {'post' | 'comment'} entity */
    editBody: (entity, id, body) => records.commit([{ entity, id, fields: { body } }]),
    deleteEntry: (entity, id) => records.commit([{ entity, id, isDeleted: true }]),

    async markAsRead (post) {
      await writeDeviceState(database, getSeenName(post.id), post.latestActivityAt)
      records.notifyChange(['post'])
    }
  }
}
