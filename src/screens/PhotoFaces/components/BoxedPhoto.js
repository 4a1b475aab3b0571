import { useState } from 'react'
import { StyleSheet, View, useWindowDimensions } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import { formatPercentage } from '../../../components/faces/FaceCrop.js'
import { MediaImage } from '../../../components/media/MediaImage.js'
import { Text, Touchable } from '../../../components/ui/index.js'
import { createBox } from '../../../domain/faces/boxes.js'
import { useStyles, useTheme } from '../../../theme/index.js'

const MAX_HEIGHT_FRACTION = 0.42
const MAX_DRAWING_HEIGHT_FRACTION = 0.6
/** A smaller box is taken for a slip of the finger. */
const MIN_BOX_SIDE = 12
const TAP_BOX_SIDE = 56

const getPosition = ({ x, y, w, h }) => ({ left: formatPercentage(x), top: formatPercentage(y), width: formatPercentage(w), height: formatPercentage(h) })

/** A photo with a numbered box on each face. While `isDrawing`, a drag or a tap calls `onDraw` with a new box. */
export function BoxedPhoto ({ photo, faces, isDrawing, onDraw, onPressFace }) {
  const { spacing } = useTheme()
  const styles = useStyles(createStyles)
  const windowSize = useWindowDimensions()
  const maxHeight = windowSize.height * (isDrawing ? MAX_DRAWING_HEIGHT_FRACTION : MAX_HEIGHT_FRACTION)
  const scale = Math.min((windowSize.width - 2 * spacing.gutter) / photo.width, maxHeight / photo.height)
  const size = { width: photo.width * scale, height: photo.height * scale }
  return (
    <View style={[styles.photo, size]}>
      <MediaImage media={photo} isSharp />
      {faces.map((face, index) => (
        <Touchable key={face.id} aria-label={`Face ${index + 1}`} hitSlop={spacing.sm} onPress={() => onPressFace(face)} style={[styles.box, getPosition(face.box)]}>
          <View style={[styles.number, face.status !== 'confirmed' && styles.openNumber]}>
            <Text variant='caption' color={face.status === 'confirmed' ? 'onPhoto' : 'onPrimary'} allowFontScaling={false}>{index + 1}</Text>
          </View>
        </Touchable>
      ))}
      {isDrawing && <DrawingSurface size={size} onDraw={onDraw} />}
    </View>
  )
}

function DrawingSurface ({ size: { width, height }, onDraw }) {
  const styles = useStyles(createStyles)
  const [draftBox, setDraftBox] = useState(null)
  const getFractions = (x, y) => ({ x: x / width, y: y / height })
  const getDraggedBox = ({ x, y, translationX, translationY }) => createBox(getFractions(x - translationX, y - translationY), getFractions(x, y))
  const getTappedBox = ({ x, y }) => createBox(getFractions(x - TAP_BOX_SIDE / 2, y - TAP_BOX_SIDE / 2), getFractions(x + TAP_BOX_SIDE / 2, y + TAP_BOX_SIDE / 2))

  function finishDrag (event, isCompleted) {
    const box = getDraggedBox(event)
    setDraftBox(null)
    if (isCompleted && Math.min(box.w * width, box.h * height) >= MIN_BOX_SIDE) onDraw(box)
  }

  const drag = Gesture.Pan().runOnJS(true).minDistance(2).onUpdate((event) => setDraftBox(getDraggedBox(event))).onEnd(finishDrag)
  const tap = Gesture.Tap().runOnJS(true).onEnd((event, isCompleted) => isCompleted && onDraw(getTappedBox(event)))
  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)}>
      <View accessible aria-label='Drawing area' style={StyleSheet.absoluteFill}>
        {draftBox && <View style={[styles.box, getPosition(draftBox)]} />}
      </View>
    </GestureDetector>
  )
}

const createStyles = ({ colors, radii, shadows, spacing }) => ({
  photo: { alignSelf: 'center', overflow: 'hidden', borderRadius: radii.card, marginBottom: spacing.sm },
  box: { position: 'absolute', borderWidth: 2, borderRadius: spacing.sm, borderColor: colors.onPhoto, boxShadow: shadows.floating },
  number: { position: 'absolute', left: -10, top: -10, minWidth: 20, height: 20, alignItems: 'center', justifyContent: 'center', borderRadius: radii.round, backgroundColor: colors.photoScrim },
  openNumber: { backgroundColor: colors.primary }
})
