import { existsSync, readFileSync } from 'node:fs'
import { createFakeServer } from '../../../../dev/fakeServer/index.js'
import { loadBook } from '../../../../dev/testing/books.js'
import { savePhotoMemory } from '../../../../dev/testing/createAssets.js'
import { signUpDevice, unlockDevice } from '../../../../dev/testing/createTestDevice.js'
import { openLocalLibrary } from '../../../../dev/testing/openLocalLibrary.js'
import { saveFamily } from '../../../../dev/testing/parseFamily.js'
import { addMember, synchronizeAll } from '../../../../dev/testing/sharing.js'

async function renderBody (library, ...parameters) {
  const html = await library.books.renderVolume((await loadBook(library, ...parameters)).book, 0)
  return html.slice(html.indexOf('<body>'))
}

describe('content', () => {
  test('private notes and contact details are left out', async () => {
    const library = await openLocalLibrary()
    const personId = await library.people.savePerson({ name: 'Rosa', notes: 'Private', phone: 'Private', email: 'Private', address: 'Private', relationLabel: 'Private', tags: ['Private'] })

    expect(await renderBody(library, 'person', personId)).not.toContain('Private')
  })

  test('an excluded person is not named by the chart, a relative or a story', async () => {
    const library = await openLocalLibrary()
    const treeId = await saveFamily(library, 'Karl+Ingrid>Rosa')
    await library.memories.saveMemory({ personIds: ['Karl', 'Rosa'] })

    expect(await renderBody(library, 'tree', treeId, { excludedIds: ['Karl'] })).not.toContain('Karl')
  })

  test('a story of two relatives is printed once', async () => {
    const library = await openLocalLibrary()
    const treeId = await saveFamily(library, 'Karl+Ingrid')
    await library.memories.saveMemory({ body: 'Forty roses', personIds: ['Karl', 'Ingrid'] })

    expect((await renderBody(library, 'tree', treeId)).match(/Forty roses/g)).toHaveLength(1)
  })

  test('photos above the byte budget start another volume', async () => {
    const library = await openLocalLibrary()
    const treeId = await saveFamily(library, 'Karl+Ingrid')
    const { media: [photo] } = await savePhotoMemory(library, { personIds: ['Karl'] })
    await savePhotoMemory(library, { personIds: ['Ingrid'] })

    const { book } = await loadBook(library, 'tree', treeId, { coverPhoto: null, volumeLimits: { maxByteCount: photo.files.content.byteCount, maxPageCount: 400 } })

    expect(book.volumes.map(([page]) => page.cover.volumeLabel)).toEqual(['Volume 1 of 2', 'Volume 2 of 2'])
  })

  test('a year with five memories is suggested, and one with four is not', async () => {
    const library = await openLocalLibrary()
    for (const date of [...Array(5).fill('1999-05'), ...Array(4).fill('2000')]) await library.memories.saveMemory({ date })

    expect(await library.books.listSuggestedYears()).toEqual([{ year: 1999, memoryCount: 5 }])
  })
})

describe('export', () => {
  test('the temporary PDF is removed after the share sheet', async () => {
    const shareFile = jest.fn()
    const { library } = await signUpDevice(createFakeServer(), { adapters: { fileExport: { shareFile } } })
    const { book } = await loadBook(library, 'person', await library.people.savePerson({ name: 'Rosa' }))

    await library.books.exportVolume(book, 0)

    expect(existsSync(shareFile.mock.calls[0][0].uri)).toBe(false)
  })

  test('a photo that cannot be fetched offline is reported', async () => {
    const server = createFakeServer()
    const { library, email } = await signUpDevice(server)
    await savePhotoMemory(library, { date: '1999' })
    await library.sync.synchronize()
    const otherDevice = await unlockDevice(server, { email })
    await otherDevice.library.sync.synchronize()
    otherDevice.adapters.network.setOnline(false)

    await expect(renderBody(otherDevice.library, 'year', '1999')).rejects.toMatchObject({ code: 'book_photos_missing' })
  })
})

describe('sharing', () => {
  async function shareBook () {
    const server = createFakeServer()
    const fileExport = { shareFile: ({ uri }) => readFileSync(uri, 'utf8') }
    const [{ library: owner }, { library: member }] = [await signUpDevice(server), await signUpDevice(server, { adapters: { fileExport } })]
    const collectionId = await owner.collections.createCollection({ name: 'Family' })
    await addMember(owner, collectionId, member)
    const bookId = await owner.books.shareBook({ ...await loadBook(owner, 'person', await owner.people.savePerson({ name: 'Rosa Lind' })), collectionId })
    await owner.sync.synchronize()
    await owner.uploads.uploadQueuedFiles()
    await member.sync.synchronize()
    return { owner, member, bookId, collectionId }
  }

  test('a member opens the PDF', async () => {
    const { member, bookId } = await shareBook()
    const { volumes } = await member.books.getSharedBook(bookId)

    expect(await member.books.openSharedVolume(volumes[0])).toContain('Rosa Lind')
  })

  test('deleting a book deletes its PDF', async () => {
    const { owner, member, bookId } = await shareBook()

    await owner.books.deleteSharedBook(bookId)
    await synchronizeAll(owner, member)

    expect(await member.records.list('media')).toEqual([])
  })

  test('only the owner keeps the book of a deleted collection', async () => {
    const { owner, member, bookId, collectionId } = await shareBook()

    await owner.collections.deleteCollection(collectionId)
    await member.sync.synchronize()

    expect((await owner.books.getSharedBook(bookId)).volumes).toHaveLength(1)
    expect(await member.books.getSharedBook(bookId)).toBeNull()
  })
})
