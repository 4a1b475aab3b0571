import { sendEvent } from '../../api/sendEvent.js'
import { encodeBase64 } from '../../crypto/encoding.js'
import { KinleafError } from '../../domain/errors.js'
import { getPortraitCrop } from '../../domain/faces/boxes.js'
import { countMissingPeople, planRounds } from '../../domain/game/rounds.js'
import { CHOICE_COUNT, MODE_NAMES } from '../../domain/game/rules.js'
import { readDeviceState, writeDeviceState } from '../../storage/deviceState.js'
import { withOpenFile } from '../media/fileStore.js'

/**
 * @typedef {{ pictureUri: string, name: string, choices: string[], personId?: string }} Round
 * @typedef {{ mode: 'match' | 'reconstruct', seed: number, rounds: Round[] }} Game
 * @typedef {{ id: string, mode: string, seed: number, hostId: string, playerScores: Record<string, number>, state: 'open' | 'finished' }} GameSession
 */

/** Small enough that ten pictures fit in one record. */
const PICTURE_SIDES_BY_MODE = { match: 288, reconstruct: 720 }
/** Where a portrait's face is assumed to be. Its crop leaves out the edges, so no whole photo is sent. */
const PORTRAIT_FACE_BOX = { x: 0.28, y: 0.3, w: 0.44, h: 0.44 }

const getBestScoreName = (mode) => `bestScore:${mode}`
const getSessionName = (gameId) => `gameSession:${gameId}`
const getOwnScoreName = (gameId) => `gameScore:${gameId}`

export function createGameService ({ adapters: { files, images }, database, faces, media, messages, people, records, settings, socket, userId }) {
  const sessionWrites = new Set()

  async function storeSession (session) {
    await database.transaction(async (transaction) => {
      // An acknowledgement can arrive after `game:finished`.
      if ((await readDeviceState(transaction, getSessionName(session.id)))?.state !== 'finished') await writeDeviceState(transaction, getSessionName(session.id), session)
    })
    records.notifyChange(['gameSession'])
    return session
  }

  socket.on('game:finished', ({ game }) => {
    // `joinChallenge` reads the session again if this write fails.
    const write = Promise.allSettled([storeSession(game)]).then(() => sessionWrites.delete(write))
    sessionWrites.add(write)
  })

  /** A portrait stands in only for a person without a confirmed face, because it may show more than the face. */
  async function listCandidates () {
    const confirmedFaces = await faces.listConfirmedFaces()
    const personIdsWithFace = new Set(confirmedFaces.map((face) => face.personId))
    const portraits = (await people.listPeople())
      .filter((person) => person.portrait?.kind === 'photo' && !personIdsWithFace.has(person.id))
      .map((person) => ({ id: person.id, person, media: person.portrait, box: PORTRAIT_FACE_BOX }))
    return [...confirmedFaces, ...portraits].map(({ id, person, media, box }) => ({ id, personId: person.id, name: person.name, media, box }))
  }

  /** Returns the square crop as a data URI, and leaves no plaintext file. */
  function cropPicture ({ media: photo, box }, maxSide) {
    return media.withTemporaryCopy(photo, 'content', async ({ uri }) => {
      const jpeg = await images.createJpeg(uri, { maxSide, crop: getPortraitCrop(box, photo) })
      try {
        return `data:image/jpeg;base64,${encodeBase64(await withOpenFile(files.openReader(jpeg.uri), (reader) => reader.read(reader.byteCount)))}`
      } finally {
        await files.removeFile(jpeg.uri)
      }
    })
  }

  const sendGameEvent = async (eventName, payload) => storeSession((await sendEvent(socket, eventName, payload)).game)

  return {
    /** Returns `missingPersonCount` and `bestScore` under each mode, and a few `previewPeople` who are in the game. */
    async getOverview () {
      const candidates = await listCandidates()
      const modeEntries = await Promise.all(Object.keys(MODE_NAMES).map(async (mode) =>
        [mode, { missingPersonCount: countMissingPeople(mode, candidates), bestScore: await settings.getSetting(getBestScoreName(mode)) }]))
      const previewPeople = await people.getPeople([...new Set(candidates.map(({ personId }) => personId))].slice(0, CHOICE_COUNT))
      return { ...Object.fromEntries(modeEntries), previewPeople }
    },

    /** Rejects with `too_few_faces`. @returns {Promise<Game>} */
    async createGame (mode, seed) {
      const candidates = await listCandidates()
      const missingPersonCount = countMissingPeople(mode, candidates)
      if (missingPersonCount > 0) throw new KinleafError('too_few_faces', `mode ${mode} lacks ${missingPersonCount} people`, { missingPersonCount })
      const rounds = []
      for (const { candidate, choices } of planRounds({ mode, seed, candidates })) {
        rounds.push({ pictureUri: await cropPicture(candidate, PICTURE_SIDES_BY_MODE[mode]), name: candidate.name, personId: candidate.personId, choices })
      }
      return { mode, seed, rounds }
    },

    /** Returns whether `score` is a new best. */
    async recordScore (mode, score) {
      const isBest = score > await settings.getSetting(getBestScoreName(mode), 0)
      if (isBest) await settings.setSetting(getBestScoreName(mode), score)
      return isBest
    },

    /** Returns a function that sends `game` to a direct chat and resolves to the challenge's id. Calling it again sends no second challenge. */
    prepareChallenge (chatId, { mode, seed, rounds }) {
      const outgoingMessage = messages.createOutgoingMessage(chatId, { challenge: { mode, seed, rounds } })
      return async () => {
        const { game } = await messages.deliverMessage(outgoingMessage, (message) => sendEvent(socket, 'game:create', { mode, seed, message }))
        return (await storeSession(game)).id
      }
    },

    /** Reads the GameSession from the server, and hands in a score that an earlier connection could not. */
    async joinChallenge (gameId) {
      const session = await sendGameEvent('game:join', { gameId })
      const score = await readDeviceState(database, getOwnScoreName(gameId))
      return score === undefined || userId in session.playerScores ? session : sendGameEvent('game:score', { gameId, score })
    },

    /** Keeps the score on this device first, so that a lost connection neither loses it nor allows a second try. */
    async submitScore (gameId, score) {
      await writeDeviceState(database, getOwnScoreName(gameId), score)
      records.notifyChange(['gameSession'])
      return sendGameEvent('game:score', { gameId, score })
    },

    /** Returns the scores by user id, as far as this device knows them. */
    async getScores (gameId) {
      const ownScore = await readDeviceState(database, getOwnScoreName(gameId))
      return { ...ownScore !== undefined && { [userId]: ownScore }, ...(await readDeviceState(database, getSessionName(gameId)))?.playerScores }
    },

    stop: () => Promise.all(sessionWrites)
  }
}
