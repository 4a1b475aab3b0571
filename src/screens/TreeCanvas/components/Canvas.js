import { useImperativeHandle, useMemo } from 'react'
import { StyleSheet, View } from 'react-native'
import { GestureDetector } from 'react-native-gesture-handler'
import Animated, { useAnimatedStyle } from 'react-native-reanimated'
import { cullLayout, getCameraAt, getFittingCamera, getOverviewCamera, READING_SCALE } from '../../../domain/trees/viewport.js'
import { useCamera } from '../useCamera.js'
import { useCanvasGesture } from '../useCanvasGesture.js'
import { LineLayer } from './LineLayer.js'
import { PersonCard } from './PersonCard.js'

const MIN_SCALE_OF_FIT = 0.7

/**
 * Draws the part of `layout` that is on screen. `ref` has `fitTree()`, `showPerson(id)` and `showOverview(ids)`.
 * @param {{ layout: import('../../../domain/trees/layoutTree.js').TreeLayout, startPersonIds: string[] }} props
 */
export function Canvas ({ ref, layout, peopleById, size, startPersonIds, selectedId, canEdit, onSelect, onLongPress, onDrop }) {
  const camera = useCamera(getOverviewCamera(layout, size, startPersonIds), size)
  const { region, detailLevel, flyTo } = camera
  const isOutline = detailLevel === 'outline'
  const visible = useMemo(() => cullLayout(layout, region), [layout, region])
  const cards = isOutline ? [] : visible.cards
  const fittingCamera = getFittingCamera(layout.bounds, size)

  useImperativeHandle(ref, () => ({
    fitTree: () => flyTo(fittingCamera),
    showPerson: (personId) => flyTo(getCameraAt(layout.positions.get(personId), Math.max(camera.scale.get(), READING_SCALE))),
    showOverview: (personIds) => flyTo(getOverviewCamera(layout, size, personIds))
  }))

  const { gesture, drag, pressedId, draggedId, targetId } = useCanvasGesture({
    camera,
    size,
    bounds: layout.bounds,
    minScale: fittingCamera.scale * MIN_SCALE_OF_FIT,
    cards,
    selectedId,
    canEdit,
    onTap: (personId, point) => isOutline ? flyTo(getCameraAt(point)) : onSelect(personId),
    onLongPress,
    onDrop
  })

  const draggedCardStyle = useAnimatedStyle(() => ({
    opacity: drag.get() ? 0.9 : 0,
    transform: [{ translateX: drag.get()?.position.x ?? 0 }, { translateY: drag.get()?.position.y ?? 0 }]
  }))

  const statesById = new Map([[pressedId, 'pressed'], [selectedId, 'selected'], [targetId, 'target'], [draggedId, 'vacated']])
  const isCompact = detailLevel === 'compact'
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.viewport}>
        <Animated.View style={[styles.content, camera.transformStyle]}>
          <LineLayer region={region} connectors={visible.connectors} outlinedCards={isOutline ? visible.cards : null} selectedId={selectedId} />
          {cards.map(({ personId, x, y }) => (
            <PersonCard key={personId} person={peopleById.get(personId)} x={x} y={y} isCompact={isCompact} state={statesById.get(personId)} onActivate={onSelect} />
          ))}
          <Animated.View aria-hidden style={[styles.draggedCard, draggedCardStyle]}>
            {peopleById.has(draggedId) && <PersonCard person={peopleById.get(draggedId)} x={0} y={0} isCompact={isCompact} state='lifted' />}
          </Animated.View>
        </Animated.View>
      </View>
    </GestureDetector>
  )
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  content: { flex: 1, transformOrigin: 'left top' },
  draggedCard: { position: 'absolute', pointerEvents: 'none' }
})
