import { useEffect, useRef, useState } from 'react'
import { AccountStep } from '../../components/account/AccountStep.js'
import { FactList } from '../../components/FactList.js'
import { Banner, Button, Header, ProgressBar, formatCount } from '../../components/ui/index.js'
import { useAction, useAdapters, useLibrary } from '../../hooks/index.js'

const FACTS = [
  { icon: 'document-text-outline', title: 'Stories and records', text: 'Each memory as a text file, and everything else in a documented format.' },
  { icon: 'images-outline', title: 'Photos, videos and recordings', text: 'At the best quality that Kinleaf has kept.' },
  { icon: 'git-network-outline', title: 'Family trees', text: 'As GEDCOM, which other genealogy programs open.' }
]

function ExportResult ({ missingFiles }) {
  if (missingFiles.length === 0) return <Banner tone='secondary' icon='checkmark-circle' message='Everything was included.' />
  const message = `${formatCount(missingFiles.length, 'file')} couldn’t be fetched, and the export lists which. Go online and export again to include them.`
  return <Banner icon='cloud-offline-outline' message={message} />
}

export default function Export () {
  const library = useLibrary()
  const { fileExport } = useAdapters()
  const abortControllerRef = useRef(null)
  const [progress, setProgress] = useState({ doneCount: 0, totalCount: 0 })
  const [outcome, setOutcome] = useState({})
  useEffect(() => () => abortControllerRef.current?.abort(), [])

  const exportLibrary = useAction(async () => {
    abortControllerRef.current = new AbortController()
    setOutcome({})
    setProgress({ doneCount: 0, totalCount: 0 })
    setOutcome(await library.export.exportLibrary({ saveArchive: fileExport.shareFile, onProgress: setProgress, signal: abortControllerRef.current.signal }))
  }, { onError: (error) => error.code !== 'cancelled' && setOutcome({ error }) })

  const { doneCount, totalCount } = progress
  const footer = exportLibrary.isPending
    ? (
      <>
        <ProgressBar label='Packing your album' detail={totalCount > 0 ? `${doneCount.toLocaleString()} of ${totalCount.toLocaleString()}` : undefined} progress={totalCount && doneCount / totalCount} />
        <Button variant='secondary' label='Cancel' onPress={() => abortControllerRef.current.abort()} />
      </>
      )
    : (
      <>
        {outcome.missingFiles && <ExportResult missingFiles={outcome.missingFiles} />}
        <Button icon='download-outline' label='Create the export' onPress={exportLibrary.run} />
      </>
      )

  return (
    <AccountStep header={<Header />} icon='archive-outline' title='Export everything' message='One ZIP file that opens without Kinleaf. It isn’t locked, so keep it somewhere safe.' error={outcome.error} footer={footer}>
      <FactList facts={FACTS} />
    </AccountStep>
  )
}
