import { useEffect, useEffectEvent, useState } from 'react'
import { View } from 'react-native'
import { MAX_DURATIONS_SEC } from '../../domain/mediaRules.js'
import { formatDuration } from '../../domain/mediaText.js'
import { useConfirm } from '../../hooks/index.js'
import { useStyles } from '../../theme/index.js'
import { Button, Sheet, Text, showToast } from '../ui/index.js'

const STATUS_INTERVAL_MS = 100
const LEVEL_BAR_COUNT = 36
const METER_HEIGHT = 72

/**
 * Shows the time and level of a running `recording`, and ends it.
 * @param {{ recording: { getStatus: Function } | null, onKeep: (durationSec: number) => void, onDiscard: () => void }} props
 */
export function RecorderSheet ({ recording, onKeep, onDiscard }) {
  const confirm = useConfirm()

  async function requestDiscard () {
    const confirmation = { title: 'Discard this recording?', confirmLabel: 'Discard', cancelLabel: 'Keep recording', isDestructive: true }
    if (await confirm(confirmation)) onDiscard()
  }

  return (
    <Sheet isOpen={recording !== null} onClose={requestDiscard} canSwipeToClose={false} title='Recording'>
      <RecorderStatus recording={recording} onKeep={onKeep} />
      <Button variant='text' label='Discard' onPress={requestDiscard} />
    </Sheet>
  )
}

function RecorderStatus ({ recording, onKeep }) {
  const styles = useStyles(createStyles)
  const [{ durationSec, levels }, setStatus] = useState({ durationSec: 0, levels: Array(LEVEL_BAR_COUNT).fill(0) })

  const readStatus = useEffectEvent(() => {
    const status = recording.getStatus()
    setStatus({ durationSec: status.durationSec, levels: [...levels.slice(1), status.level] })
    if (status.durationSec < MAX_DURATIONS_SEC.audio) return
    showToast('Recordings can be up to 30 minutes long, so this one was stopped and kept.', { tone: 'info' })
    onKeep(MAX_DURATIONS_SEC.audio)
  })

  useEffect(() => {
    if (!recording) return
    const timer = setInterval(readStatus, STATUS_INTERVAL_MS)
    return () => clearInterval(timer)
  }, [recording])

  return (
    <>
      <View style={styles.status}>
        <Text role='timer' variant='display'>{formatDuration(durationSec)}</Text>
        <Text variant='secondary'>Up to 30 minutes</Text>
      </View>
      <View aria-hidden style={styles.meter}>
        {levels.map((level, index) => <View key={index} style={[styles.bar, { height: Math.max(4, level * METER_HEIGHT) }]} />)}
      </View>
      <Button icon='stop' label='Stop and keep' onPress={() => onKeep(durationSec)} />
    </>
  )
}

const createStyles = ({ colors, radii }) => ({
  status: { alignItems: 'center' },
  meter: { height: METER_HEIGHT, flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 4 },
  bar: { width: 4, borderRadius: radii.round, backgroundColor: colors.primary }
})
