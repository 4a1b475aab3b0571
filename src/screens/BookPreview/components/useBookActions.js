import { useRouter } from 'expo-router'
import { useState } from 'react'
import { formatCount } from '../../../components/formatCount.js'
import { useCopyLink } from '../../../components/sharing/useCopyLink.js'
import { useAction, useConfirm, useLibrary } from '../../../hooks/index.js'

/** Returns the actions that print `book`, and the `progress` of the running one, which is null while none runs. */
export function useBookActions (source, book) {
  const router = useRouter()
  const { books, collections } = useLibrary()
  const confirm = useConfirm()
  const copyLink = useCopyLink()
  const [progress, setProgress] = useState(0)

  const confirmMissingPhotos = (photoCount) => confirm({
    title: `${formatCount(photoCount, 'photo isn’t', 'photos aren’t')} on this phone`,
    message: 'Try again when you’re online, or carry on with a note in place of each missing photo.',
    confirmLabel: 'Carry on'
  })

  const job = useAction((runJob) => {
    setProgress(0)
    return runJob({ onProgress: setProgress, confirmMissingPhotos })
  })

  return {
    progress: job.isPending ? progress : null,
    exportVolume: (volumeIndex) => job.run((callbacks) => books.exportVolume(book, volumeIndex, callbacks)),
    printVolume: (volumeIndex) => job.run((callbacks) => books.printVolume(book, volumeIndex, callbacks)),

    /** A `collectionId` of null creates a collection that is named after the book. */
    shareBook: (collectionId) => job.run(async (callbacks) => {
      const bookId = await books.shareBook({ source, book, collectionId: collectionId ?? await collections.createCollection({ name: book.options.title }) }, callbacks)
      await copyLink.run(`/shared-book/${bookId}`)
      router.push(`/shared-book/${bookId}`)
    })
  }
}
