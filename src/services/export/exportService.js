import { encodeUtf8 } from '../../crypto/encoding.js'
import { getLocalDate } from '../../domain/dates/calendarDate.js'
import { ENTITIES } from '../../domain/entities/index.js'
import { KinleafError } from '../../domain/errors.js'
import { EXPORT_FORMAT_VERSION, EXPORT_README, createFileName, formatMemoryMarkdown, getMemoryPath } from '../../domain/exportFormat.js'
import { exportGedcom } from '../../domain/gedcom/exportGedcom.js'
import { selectLogicalIds } from '../../storage/recordQueries.js'
import { getExtension } from '../media/fileStore.js'
import { openZipArchive } from './zipArchive.js'

const PAGE_RECORD_COUNT = 200
/** The ZIP format without its 64-bit extension ends at 4 GiB and 65,535 entries. */
const ZIP_LIMITS = { byteCount: 4.2e9, entryCount: 65_000 }
const MISSING_FILE_CODES = ['network_unreachable', 'server_error', 'unauthorized', 'file_not_found', 'file_unreadable', 'decryption_failed']

const getMediaPath = (media, role = 'content') =>
  `media/${media.files.content.id}${role === 'original' ? '.original' : ''}.${getExtension(media.files[role].mimeType)}`

/** Writes the whole library, decrypted, as ZIP. */
export function createExportService ({ adapters: { files }, account, database, directory, records, fileStore, memories, trees, userId }) {
  const listExportedRoles = (media) => media.files.original && media.ownerId === userId ? ['content', 'original'] : ['content']

  function removeKeys (entity, record) {
    if (entity === 'setting' && record.value?.keys) return { ...record, value: { ...record.value, keys: [] } }
    if (entity !== 'media') return record
    return { ...record, files: Object.fromEntries(listExportedRoles(record).map((role) => [role, getMediaPath(record, role)])) }
  }

  async function * readPages (ids, loadPage) {
    for (let index = 0; index < ids.length; index += PAGE_RECORD_COUNT) yield await loadPage(ids.slice(index, index + PAGE_RECORD_COUNT))
  }

  async function writeRecords (archive, entity, ids) {
    const entryWriter = archive.createEntryWriter(`records/${entity}.json`, { isCompressed: true })
    let separator = '\n'
    await entryWriter.write(encodeUtf8('['))
    for await (const page of readPages(ids, (pageIds) => records.getMany(entity, pageIds))) {
      if (page.length === 0) continue
      await entryWriter.write(encodeUtf8(separator + page.map((record) => JSON.stringify(removeKeys(entity, record))).join(',\n')))
      separator = ',\n'
    }
    await entryWriter.write(encodeUtf8('\n]\n'))
    await entryWriter.close()
  }

  /** Returns why the file is missing, or undefined. */
  async function writeMediaFile (archive, media, role) {
    const entryWriter = archive.createEntryWriter(getMediaPath(media, role), { isCompressed: false })
    try {
      await fileStore.decryptMediaFile(media, role, entryWriter)
    } catch (error) {
      if (!MISSING_FILE_CODES.includes(error.code)) throw error
      return { path: getMediaPath(media, role), mediaId: media.id, caption: media.caption, reason: error.code }
    } finally {
      await entryWriter.close()
    }
  }

  /** Yields the archive's entries in order. `write` resolves to a missing file, or to undefined. */
  async function * listEntries (idsByEntity) {
    yield { write: (archive) => archive.addText('README.md', EXPORT_README) }
    for (const [entity, ids] of Object.entries(idsByEntity)) yield { write: (archive) => writeRecords(archive, entity, ids) }
    for await (const page of readPages(idsByEntity.tree, (ids) => Promise.all(ids.map(trees.getTreeGraph)))) {
      for (const graph of page.filter(Boolean)) {
        yield { write: (archive) => archive.addText(`trees/${createFileName(graph.tree.name, graph.tree.id, 'ged')}`, exportGedcom(graph, { includePrivateNotes: true })) }
      }
    }
    for await (const page of readPages(idsByEntity.memory, memories.getMemories)) {
      for (const memory of page) yield { isCounted: true, write: (archive) => archive.addText(getMemoryPath(memory), formatMemoryMarkdown(memory, getMediaPath)) }
    }
    const writtenPaths = new Set()
    for await (const page of readPages(idsByEntity.media, (ids) => records.getMany('media', ids))) {
      for (const [media, role] of page.flatMap((media) => listExportedRoles(media).map((role) => [media, role]))) {
        if (writtenPaths.has(getMediaPath(media, role))) continue
        writtenPaths.add(getMediaPath(media, role))
        yield { isCounted: role === 'content', byteCount: media.files[role].byteCount, write: (archive) => writeMediaFile(archive, media, role) }
      }
    }
  }

  function formatManifest (missingFiles) {
    const { id, email, displayName } = account.getUser()
    const collections = directory.getState().collections.map(({ id, kind, role, details, members }) =>
      ({ id, kind, role, name: details.name, members: members.map(({ userId, email, displayName, role }) => ({ userId, email, displayName, role })) }))
    return JSON.stringify({ formatVersion: EXPORT_FORMAT_VERSION, exportedAt: Date.now(), account: { id, email, displayName }, collections, missingFiles }, null, 2)
  }

  return {
    /**
     * Hands one archive to `saveArchive`, or several if the library is past ZIP's limits. Each is removed afterwards.
     * Rejects with `cancelled` once `signal` is aborted.
     * @param {{ saveArchive: (file: { uri: string, mimeType: string }) => Promise<void>, onProgress?: (progress: { doneCount: number, totalCount: number }) => void, signal?: AbortSignal }} options
     * @returns {Promise<{ missingFiles: { path: string, mediaId: string, caption: string, reason: string }[] }>}
     */
    async exportLibrary ({ saveArchive, onProgress, signal, limits = ZIP_LIMITS }) {
      const idsByEntity = {}
      for (const entity of Object.keys(ENTITIES)) idsByEntity[entity] = await selectLogicalIds(database, entity)
      const progress = { doneCount: 0, totalCount: idsByEntity.memory.length + idsByEntity.media.length }
      const missingFiles = []
      let partCount = 0
      let archive = null

      async function openPart () {
        partCount += 1
        archive = await openZipArchive(files, files.getUri('temporary', `kinleaf-${getLocalDate()}${partCount > 1 ? `-part-${partCount}` : ''}.zip`))
      }

      async function savePart () {
        await archive.finish()
        await saveArchive({ uri: archive.uri, mimeType: 'application/zip' })
        await files.removeFile(archive.uri)
      }

      await openPart()
      try {
        for await (const { write, byteCount = 0, isCounted } of listEntries(idsByEntity)) {
          if (signal?.aborted) throw new KinleafError('cancelled', 'signal was aborted')
          if (archive.size.byteCount + byteCount > limits.byteCount || archive.size.entryCount >= limits.entryCount) await savePart().then(openPart)
          const missingFile = await write(archive)
          if (missingFile) missingFiles.push(missingFile)
          if (isCounted) onProgress?.({ ...progress, doneCount: ++progress.doneCount })
        }
        await archive.addText('manifest.json', formatManifest(missingFiles))
        await savePart()
      } catch (error) {
        await Promise.allSettled([archive.abort()])
        await files.removeFile(archive.uri)
        throw error
      }
      return { missingFiles }
    }
  }
}
