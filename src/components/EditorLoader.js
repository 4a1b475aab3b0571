import { useState } from 'react'
import { MissingRecord } from './MissingRecord.js'
import { Header, QueryBoundary, Screen } from './ui/index.js'

/**
 * Renders `children(record)` with the record as it was first loaded, so a sync cannot reset or close the form.
 * @param {{ query: object, noun: string, children: (record: object) => import('react').ReactNode }} props
 */
export function EditorLoader ({ query, noun, children }) {
  const [record, setRecord] = useState(null)
  if (record) return children(record)
  if (query.data) setRecord(query.data)
  return (
    <Screen header={<Header leading='close' />}>
      <QueryBoundary query={query}>{() => <MissingRecord noun={noun} />}</QueryBoundary>
    </Screen>
  )
}
