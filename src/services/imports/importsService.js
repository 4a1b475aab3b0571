import { encodeBase64 } from '../../crypto/encoding.js'
import { getNameSortKey } from '../../domain/entities/person.js'
import { KinleafError } from '../../domain/errors.js'
import { exportGedcom } from '../../domain/gedcom/exportGedcom.js'
import { importGedcom } from '../../domain/gedcom/importGedcom.js'
import { assertGedcomSizeAllowed } from '../../domain/gedcom/parseRecords.js'
import { importChart } from '../../domain/imports/importChart.js'
import { importContacts } from '../../domain/imports/importContacts.js'
import { matchPeople } from '../../domain/imports/matchPeople.js'
import { createObservable } from '../../domain/observable.js'
import { withOpenFile } from '../media/fileStore.js'
import { saveImport } from './saveImport.js'

/**
 * @typedef {object} ContactsAdapter
 * @property {() => Promise<{ contacts: import('../../domain/imports/importContacts.js').Contact[], isAccessLimited: boolean }>} listContacts Rejects with `permission_denied`.
 * @property {() => Promise<unknown>} chooseMoreContacts Lets the user widen limited access.
 */

const CHART_PHOTO_SIDE = 2400
const MAX_FILE_NAME_LENGTH = 60

const createFileName = (treeName) => `${getNameSortKey(treeName).match(/[a-z0-9]+/g)?.join('-').slice(0, MAX_FILE_NAME_LENGTH) ?? 'family-tree'}.ged`

export function createImportsService (library) {
  const { adapters, api, imageConsent, people, trees } = library
  /** `progress` is null unless an import is being saved. It outlives the screen that started it. */
  const job = createObservable({ progress: null })
  let abortController
  let jobCompletion

  /** Returns `draft` with each person's `match` in the library, or null. */
  async function addMatches (draft) {
    const matches = matchPeople(draft.people, await people.listPeople())
    return { ...draft, people: draft.people.map((person) => ({ ...person, match: matches.get(person.id) ?? null })) }
  }

  function readFileBytes (uri) {
    return withOpenFile(adapters.files.openReader(uri), (reader) => {
      assertGedcomSizeAllowed(reader.byteCount)
      return reader.read(reader.byteCount)
    })
  }

  const cancelImport = () => abortController?.abort()

  return {
    job,
    addMatches,
    cancelImport,

    /** Reads a picked file, and removes the picker's copy of it. */
    async readGedcomFile (uri) {
      try {
        return await addMatches(importGedcom(await readFileBytes(uri)))
      } finally {
        await adapters.files.removeFile(uri)
      }
    },

    async readContacts () {
      const { contacts, isAccessLimited } = await adapters.contacts.listContacts()
      const draft = importContacts(contacts)
      if (draft.people.length === 0 && !isAccessLimited) throw new KinleafError('contacts_empty', 'no contact has a name')
      return { ...await addMatches(draft), isAccessLimited }
    },

    /** Has the server read a picked photo, and removes the picker's copy. The draft's `photo` stays in memory. */
    async readChartPhoto (uri) {
      try {
        const jpegBytes = await imageConsent.createUploadBytes(uri, { maxSide: CHART_PHOTO_SIDE })
        const chart = await api.charts.readChart(jpegBytes)
        if (chart.people.length === 0) throw new KinleafError('chart_empty', 'the server found no names')
        return { ...await addMatches(importChart(chart)), photo: { uri: `data:image/jpeg;base64,${encodeBase64(jpegBytes)}`, aspectRatio: chart.aspectRatio } }
      } finally {
        await adapters.files.removeFile(uri)
      }
    },

    /** @param {import('./saveImport.js').ImportPlan} plan @returns {Promise<import('./saveImport.js').ImportResult>} */
    async saveImport (plan) {
      if (job.getState().progress !== null) throw new KinleafError('import_running', 'another import is being saved')
      abortController = new AbortController()
      job.updateState({ progress: 0 })
      jobCompletion = saveImport(library, plan, { signal: abortController.signal, onProgress: (progress) => job.updateState({ progress }) })
      try {
        return await jobCompletion
      } finally {
        job.updateState({ progress: null })
      }
    },

    /** Offers the tree as a GEDCOM file in the share sheet. @param {{ includePrivateNotes?: boolean }} [options] */
    async shareGedcom (treeId, options) {
      const graph = await trees.getTreeGraph(treeId)
      if (!graph) throw new KinleafError('record_deleted', `tree ${treeId} is deleted and cannot be exported`)
      const uri = adapters.files.getUri('temporary', createFileName(graph.tree.name))
      try {
        await withOpenFile(adapters.files.openWriter(uri), (writer) => writer.write(new TextEncoder().encode(exportGedcom(graph, options))))
        await adapters.fileExport.shareFile({ uri, mimeType: 'application/x-gedcom' })
      } finally {
        await adapters.files.removeFile(uri)
      }
    },

    async stop () {
      cancelImport()
      await Promise.allSettled([jobCompletion])
    }
  }
}
