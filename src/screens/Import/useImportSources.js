import { useEffect, useEffectEvent, useState } from 'react'
import { useAction, useAdapters, useLibrary } from '../../hooks/index.js'
import { useErrorRemedy } from '../../hooks/useErrorRemedy.js'
import { useImageConsent } from '../../hooks/useImageConsent.js'

const DEFAULT_TREE_NAME = 'My family'

/**
 * Reads a draft from the source that the user chooses.
 * @param {{ startsWithContacts: boolean, onDraft: (draft: object) => void }} options The draft also has its `source` and a suggested `treeName`.
 */
export function useImportSources ({ startsWithContacts, onDraft }) {
  const { contacts, documentPicker, mediaPicker } = useAdapters()
  const { imports } = useLibrary()
  const { ensureConsent } = useImageConsent()
  const showRemedy = useErrorRemedy()
  const [error, setError] = useState(null)

  const { run, isPending } = useAction(async (source, readDraft) => {
    setError(null)
    const draft = await readDraft()
    if (draft) onDraft({ source, treeName: DEFAULT_TREE_NAME, ...draft })
  }, { onError: (failure) => failure.code === 'permission_denied' ? showRemedy(failure) : setError(failure) })

  const readContacts = () => run('contacts', imports.readContacts)

  const readInitialSource = useEffectEvent(() => startsWithContacts && readContacts())
  useEffect(() => { readInitialSource() }, [])

  return {
    error,
    isPending,
    readContacts,

    chooseMoreContacts: () => run('contacts', async () => {
      await contacts.chooseMoreContacts()
      return imports.readContacts()
    }),

    readGedcom: () => run('gedcom', async () => {
      const file = await documentPicker.pickDocument()
      return file && { ...await imports.readGedcomFile(file.uri), treeName: file.name.replace(/\.\w+$/, '').replaceAll('_', ' ') }
    }),

    /** @param {'camera' | 'library'} origin */
    readChart: (origin) => run('chart', async () => {
      if (!await ensureConsent()) return null
      const [asset] = await (origin === 'camera' ? mediaPicker.captureWithCamera('photo') : mediaPicker.pickFromLibrary({ kinds: ['photo'], maxCount: 1 }))
      return asset && imports.readChartPhoto(asset.uri)
    })
  }
}
