import { useLocalSearchParams, useNavigation, useRouter } from 'expo-router'
import { useState } from 'react'
import { Header, Screen, formatCount, showToast } from '../../components/ui/index.js'
import { useAction, useAdapters, useDiscardGuard, useGoBack, useLibrary, useObservable } from '../../hooks/index.js'
import { ImportProgress } from './components/ImportProgress.js'
import { ImportReview } from './components/ImportReview.js'
import { ImportSummary } from './components/ImportSummary.js'
import { SourceList } from './components/SourceList.js'
import { useImportReview } from './useImportReview.js'
import { useImportSources } from './useImportSources.js'

/** Leads from a source, through its review, to the saved result. `treeId` names the tree to add to; `source=contacts` skips the choice. */
export default function Import () {
  const { treeId, source } = useLocalSearchParams()
  const router = useRouter()
  const navigation = useNavigation()
  const goBack = useGoBack()
  const { haptics } = useAdapters()
  const { imports } = useLibrary()
  const { progress } = useObservable(imports.job)
  const review = useImportReview(treeId)
  const sources = useImportSources({ startsWithContacts: source === 'contacts', onDraft: review.startReview })
  const [result, setResult] = useState(null)
  useDiscardGuard(review.isEdited && progress === null && !result)

  const save = useAction(async () => {
    const savedResult = await imports.saveImport(review.createPlan())
    haptics.signalSuccess()
    if (!navigation.isFocused()) showToast(`Import finished: ${formatCount(savedResult.addedCount, 'person', 'people')} added`)
    setResult(savedResult)
  })

  function renderStep () {
    if (progress !== null) return <ImportProgress progress={progress} onCancel={imports.cancelImport} />
    if (result) return <ImportSummary result={result} onOpenTree={result.treeId && !treeId ? () => router.replace(`/tree/${result.treeId}`) : null} onDone={goBack} />
    if (review.draft) return <ImportReview review={review} onSave={save.run} onChooseMoreContacts={sources.chooseMoreContacts} />
    return <SourceList sources={sources} />
  }

  const isReviewing = review.draft && progress === null && !result
  return <Screen header={<Header title={isReviewing ? 'Review import' : 'Import'} />}>{renderStep()}</Screen>
}
