import { StatusBar } from 'expo-status-bar'
import { useRef, useState } from 'react'
import { FlatList, View, useWindowDimensions } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { UPLOAD_STATES, useUploadState } from '../../../components/media/uploadStates.js'
import { IconButton, Text } from '../../../components/ui/index.js'
import { formatDate } from '../../../domain/dates/formatDate.js'
import { joinDetails } from '../../../domain/personText.js'
import { useGoBack } from '../../../hooks/index.js'
import { useStyles } from '../../../theme/index.js'
import { MediaActions } from './MediaActions.js'
import { VideoPage } from './VideoPage.js'
import { ZoomablePhoto } from './ZoomablePhoto.js'

export function MediaPager ({ mediaItems, initialId, personId }) {
  const styles = useStyles(createStyles)
  const insets = useSafeAreaInsets()
  const goBack = useGoBack()
  const { width } = useWindowDimensions()
  const listRef = useRef(null)
  const [initialIndex] = useState(() => Math.max(0, mediaItems.findIndex(({ id }) => id === initialId)))
  const [scrolledIndex, setScrolledIndex] = useState(initialIndex)
  const [pageHeight, setPageHeight] = useState(0)
  const [isZoomed, setIsZoomed] = useState(false)
  const index = Math.min(scrolledIndex, mediaItems.length - 1)
  const media = mediaItems[index]
  const uploadState = useUploadState(media.id)

  function showPage (pageIndex) {
    setIsZoomed(false)
    listRef.current.scrollToIndex({ index: pageIndex })
  }

  const renderPage = ({ item }) => (
    <View style={{ width, height: pageHeight }}>
      {item.kind === 'video'
        ? <VideoPage media={item} isCurrent={item === media} />
        : <ZoomablePhoto media={item} isCurrent={item === media} width={width} height={pageHeight} isZoomed={isZoomed && item === media} onZoomChange={setIsZoomed} />}
    </View>
  )

  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      <StatusBar style='light' />
      <View style={styles.bar}>
        <IconButton variant='onPhoto' icon='close' label='Close' onPress={goBack} />
        <Text role='heading' variant='heading' color='onPhoto' style={styles.growing}>{index + 1} of {mediaItems.length}</Text>
        <MediaActions media={media} personId={personId} onDeleted={goBack} />
      </View>
      <FlatList
        ref={listRef}
        horizontal
        pagingEnabled
        scrollEnabled={!isZoomed}
        data={mediaItems}
        keyExtractor={(item) => item.id}
        renderItem={renderPage}
        initialScrollIndex={initialIndex}
        initialNumToRender={1}
        windowSize={3}
        getItemLayout={(data, itemIndex) => ({ length: width, offset: width * itemIndex, index: itemIndex })}
        onLayout={({ nativeEvent }) => setPageHeight(nativeEvent.layout.height)}
        onScroll={({ nativeEvent }) => setScrolledIndex(Math.max(0, Math.round(nativeEvent.contentOffset.x / width)))}
        showsHorizontalScrollIndicator={false}
        style={styles.growing}
      />
      <View style={[styles.bar, styles.footer]}>
        <IconButton variant='onPhoto' icon='chevron-back' label='Previous' isDisabled={index === 0} onPress={() => showPage(index - 1)} />
        <View style={styles.growing}>
          {media.caption !== '' && <Text color='onPhoto' align='center' numberOfLines={3}>{media.caption}</Text>}
          <Text variant='caption' color='onPhoto' align='center'>{joinDetails([formatDate(media.date), UPLOAD_STATES[uploadState].label])}</Text>
        </View>
        <IconButton variant='onPhoto' icon='chevron-forward' label='Next' isDisabled={index === mediaItems.length - 1} onPress={() => showPage(index + 1)} />
      </View>
    </View>
  )
}

const createStyles = ({ colors, sizes, spacing }) => ({
  screen: { flex: 1, backgroundColor: colors.photoBackground },
  bar: { minHeight: sizes.header, flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingHorizontal: spacing.sm },
  footer: { minHeight: 96 },
  growing: { flex: 1 }
})
