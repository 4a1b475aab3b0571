import { useState } from 'react'
import { Gesture } from 'react-native-gesture-handler'
import { cancelAnimation, useAnimatedReaction, useSharedValue, withDecay } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'
import { CARD_HEIGHT, CARD_WIDTH } from '../../domain/trees/layout/dimensions.js'
import { MAX_SCALE } from '../../domain/trees/viewport.js'
import { useAdapters } from '../../hooks/index.js'

const LIFT_DELAY_MS = 350
const MAX_TAP_DISTANCE = 10

function clampValue (value, min, max) {
  'worklet'
  return Math.min(Math.max(value, min), max)
}

function findCard (cards, { x, y }) {
  'worklet'
  return cards.find((card) => Math.abs(card.x - x) <= CARD_WIDTH / 2 && Math.abs(card.y - y) <= CARD_HEIGHT / 2) ?? null
}

/**
 * Pans, zooms and drags on the UI thread. Cards cover most of a large tree, so a swipe over one pans. A card follows the finger
 * after a short hold, or at once if it is selected or the whole tree is in view. A hold without movement is a long press.
 * @param {object} options
 * @param {{ personId: string, x: number, y: number }[]} options.cards Those that can be touched.
 * @param {(personId: string | null, point: { x: number, y: number }) => void} options.onTap
 * @param {(personId: string) => void} options.onLongPress
 * @param {(drop: { personId: string, targetId: string | null, position: { x: number, y: number } }) => Promise<unknown>} options.onDrop
 */
export function useCanvasGesture ({ camera: { x, y, scale }, size, bounds, minScale, cards, selectedId, canEdit, onTap, onLongPress, onDrop }) {
  const { haptics } = useAdapters()
  const touch = useSharedValue(null)
  const drag = useSharedValue(null)
  const [cardStates, setCardStates] = useState({})

  useAnimatedReaction(
    () => ({ pressedId: touch.get()?.card?.personId, draggedId: drag.get()?.personId, targetId: drag.get()?.targetId }),
    (states, previous) => {
      const isUnchanged = states.pressedId === previous?.pressedId && states.draggedId === previous?.draggedId && states.targetId === previous?.targetId
      if (!isUnchanged) scheduleOnRN(setCardStates, states)
    }
  )

  const signalLift = () => haptics.signalSelection()

  async function completeDrop ({ personId, targetId, position }) {
    await onDrop({ personId, targetId, position })
    drag.set(null)
  }

  function getCanvasPoint (screenX, screenY) {
    'worklet'
    return { x: x.get() + (screenX - size.width / 2) / scale.get(), y: y.get() + (screenY - size.height / 2) / scale.get() }
  }

  function isWholeTreeInView () {
    'worklet'
    const topLeft = getCanvasPoint(0, 0)
    const bottomRight = getCanvasPoint(size.width, size.height)
    return topLeft.x <= bounds.left && topLeft.y <= bounds.top && bottomRight.x >= bounds.right && bottomRight.y >= bounds.bottom
  }

  function moveCamera (deltaX, deltaY) {
    'worklet'
    x.set(clampValue(x.get() + deltaX, Math.min(bounds.left, x.get()), Math.max(bounds.right, x.get())))
    y.set(clampValue(y.get() + deltaY, Math.min(bounds.top, y.get()), Math.max(bounds.bottom, y.get())))
  }

  function liftCard ({ card, point }) {
    'worklet'
    drag.set({ personId: card.personId, targetId: null, position: { x: card.x, y: card.y }, grip: { x: card.x - point.x, y: card.y - point.y }, hasMoved: false })
    scheduleOnRN(signalLift)
  }

  const pan = Gesture.Pan().averageTouches(true).minDistance(MAX_TAP_DISTANCE)
    .onBegin((event) => {
      cancelAnimation(x)
      cancelAnimation(y)
      const point = getCanvasPoint(event.x, event.y)
      touch.set({ point, card: findCard(cards, point) })
    })
    .onStart((event) => {
      const card = touch.get()?.card
      const isDirectDrag = canEdit && card && event.numberOfPointers === 1 && (card.personId === selectedId || isWholeTreeInView())
      if (isDirectDrag && !drag.get()) liftCard(touch.get())
      if (drag.get()) drag.set({ ...drag.get(), hasMoved: true })
      touch.set(null)
    })
    .onChange((event) => {
      if (!drag.get()) return moveCamera(-event.changeX / scale.get(), -event.changeY / scale.get())
      const { personId, grip } = drag.get()
      const point = getCanvasPoint(event.x, event.y)
      const target = findCard(cards.filter((card) => card.personId !== personId), point)
      drag.set({ ...drag.get(), targetId: target?.personId ?? null, position: { x: point.x + grip.x, y: point.y + grip.y } })
    })
    .onEnd((event, isSuccessful) => {
      if (!isSuccessful) return drag.set(null)
      if (drag.get()) return scheduleOnRN(completeDrop, drag.get())
      x.set(withDecay({ velocity: -event.velocityX / scale.get(), clamp: [bounds.left, bounds.right] }))
      y.set(withDecay({ velocity: -event.velocityY / scale.get(), clamp: [bounds.top, bounds.bottom] }))
    })
    .onFinalize(() => touch.set(null))

  const pinch = Gesture.Pinch()
    .onStart(() => drag.set(null))
    .onChange(({ scaleChange, focalX, focalY }) => {
      const focusBefore = getCanvasPoint(focalX, focalY)
      scale.set(clampValue(scale.get() * scaleChange, minScale, MAX_SCALE))
      const focusAfter = getCanvasPoint(focalX, focalY)
      moveCamera(focusBefore.x - focusAfter.x, focusBefore.y - focusAfter.y)
    })

  const hold = Gesture.LongPress().enabled(canEdit).minDuration(LIFT_DELAY_MS).maxDistance(MAX_TAP_DISTANCE)
    .onStart(() => {
      if (touch.get()?.card) liftCard(touch.get())
    })
    .onEnd((event, isSuccessful) => {
      if (!isSuccessful || !drag.get() || drag.get().hasMoved) return
      scheduleOnRN(onLongPress, drag.get().personId)
      drag.set(null)
    })

  const tap = Gesture.Tap().maxDuration(LIFT_DELAY_MS).maxDistance(MAX_TAP_DISTANCE)
    .onEnd((event, isSuccessful) => {
      const point = getCanvasPoint(event.x, event.y)
      if (isSuccessful) scheduleOnRN(onTap, findCard(cards, point)?.personId ?? null, point)
    })

  return { gesture: Gesture.Simultaneous(pan, pinch, hold, tap), drag, ...cardStates }
}
