import { useRouter } from 'expo-router'
import { useCallback, useState } from 'react'
import { Keyboard, View } from 'react-native'
import { KeyboardAvoidingView } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { createMatchParams } from '../../components/search/useSearchMatch.js'
import { ErrorState, Screen, getErrorMessage, showToast } from '../../components/ui/index.js'
import { useGoBack, useLibrary } from '../../hooks/index.js'
import { useStyles } from '../../theme/index.js'
import { FilterBar } from './components/FilterBar.js'
import { IndexStatus } from './components/IndexStatus.js'
import { NoResults } from './components/NoResults.js'
import { QuerySuggestions } from './components/QuerySuggestions.js'
import { ResultList } from './components/ResultList.js'
import { SearchField } from './components/SearchField.js'
import { SearchStart } from './components/SearchStart.js'
import { useResultAnnouncement } from './useResultAnnouncement.js'
import { useSearchFilters } from './useSearchFilters.js'
import { useSearchResults } from './useSearchResults.js'

export default function Search () {
  const styles = useStyles(createStyles)
  const insets = useSafeAreaInsets()
  const router = useRouter()
  const goBack = useGoBack()
  const { search } = useLibrary()
  const [queryText, setQueryText] = useState('')
  const filterState = useSearchFilters()
  const { data: page, error, loadMore, refetch } = useSearchResults(queryText.trim(), filterState.filters)
  useResultAnnouncement(page)

  const saveRecentSearch = useCallback((text) => {
    search.addRecentSearch(text).catch((saveError) => showToast(getErrorMessage(saveError), { tone: 'error' }))
  }, [search])

  const openRoute = useCallback((route) => {
    Keyboard.dismiss()
    router.push(route)
  }, [router])

  const openResult = useCallback(({ kind, id, snippet }, recentText) => {
    saveRecentSearch(recentText)
    const showsMatch = snippet && snippet.fieldName !== 'people'
    openRoute({ pathname: `/${kind}/[id]`, params: { id, ...showsMatch && createMatchParams(snippet) } })
  }, [openRoute, saveRecentSearch])

  function filterByPerson (person) {
    filterState.setFilter('personId', person)
    filterState.removeFilter('kind')
    setQueryText('')
  }

  function renderContent () {
    if (error) return <ErrorState title='Search didn’t work' error={error} onRetry={() => refetch()} />
    if (!page) {
      return (
        <SearchStart
          onSelectQuery={setQueryText}
          onSelectTag={(tag) => filterState.setFilter('tag', tag)}
          onSelectPerson={(person) => openRoute(`/person/${person.id}`)}
        />
      )
    }
    if (page.totalCount > 0) return <ResultList page={page} onEndReached={loadMore} onOpenResult={openResult} />
    return <NoResults queryText={page.queryText} filterState={filterState} onAddPerson={(name) => openRoute({ pathname: '/person/new', params: { name } })} />
  }

  return (
    <KeyboardAvoidingView behavior='padding' keyboardVerticalOffset={-insets.bottom} style={styles.root}>
      <Screen header={<FilterBar counts={page?.counts} filterState={filterState} />}>
        <IndexStatus />
        <View role='region' aria-label={page ? `Results for ${page.queryText}` : 'Suggestions'} style={styles.content}>{renderContent()}</View>
        {page && <QuerySuggestions page={page} onSelectPerson={filterByPerson} onSelectQuery={setQueryText} />}
        <SearchField value={queryText} onChangeText={setQueryText} onSubmit={() => saveRecentSearch(queryText)} onCancel={goBack} />
      </Screen>
    </KeyboardAvoidingView>
  )
}

const createStyles = ({ colors }) => ({
  root: { flex: 1, backgroundColor: colors.background },
  content: { flex: 1 }
})
