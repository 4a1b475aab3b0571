import { View } from 'react-native'
import { ErrorState } from './ErrorState.js'
import { SkeletonRows } from './Skeleton.js'

/**
 * Renders `skeleton`, an error with a retry, or `children(data)`. A failed reload keeps the loaded content, so that no form loses its text.
 * @param {object} props
 * @param {object} props.query The result of `useLibraryQuery` or `useLibraryPages`.
 * @param {import('react').ReactNode} [props.skeleton]
 * @param {(data: any) => import('react').ReactNode} props.children
 */
export function QueryBoundary ({ query, skeleton = <SkeletonRows />, children }) {
  if (query.data !== undefined) return children(query.data)
  if (query.isError) return <ErrorState error={query.error} onRetry={() => query.refetch()} />
  return <View accessible role='progressbar' aria-label='Loading'>{skeleton}</View>
}
