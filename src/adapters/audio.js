import { AudioModule, RecordingPresets, createAudioPlayer, requestRecordingPermissionsAsync, setAudioModeAsync } from 'expo-audio'
import { Platform } from 'react-native'
import { requirePermission } from './permissions.js'

// HIGH_QUALITY is AAC on both platforms. LOW_QUALITY would be 3GP on Android.
const PRESET = RecordingPresets.HIGH_QUALITY
const SILENCE_DECIBELS = -60

export const audio = {
  /** Rejects with `permission_denied`. `level` is from 0 to 1; `stop` resolves to the file. */
  async startRecording () {
    await requirePermission('microphone', requestRecordingPermissionsAsync())
    await setAudioModeAsync({ allowsRecording: true, playsInSilentMode: true })
    const { ios, android, web, ...commonOptions } = PRESET
    const recorder = new AudioModule.AudioRecorder({ ...commonOptions, ...Platform.select({ ios, android }), numberOfChannels: 1, isMeteringEnabled: true })
    await recorder.prepareToRecordAsync()
    recorder.record()

    return {
      getStatus () {
        const { durationMillis, metering = SILENCE_DECIBELS } = recorder.getStatus()
        return { durationSec: durationMillis / 1000, level: Math.min(1, Math.max(0, 1 - metering / SILENCE_DECIBELS)) }
      },

      async stop () {
        await recorder.stop()
        const { uri } = recorder
        recorder.release()
        // While recording is allowed, iOS plays through the earpiece.
        await setAudioModeAsync({ allowsRecording: false, playsInSilentMode: true })
        return { uri, mimeType: 'audio/mp4' }
      }
    }
  },

  /** @param {(status: { isPlaying: boolean, positionSec: number }) => void} onStatus */
  createPlayer (uri, onStatus) {
    const player = createAudioPlayer({ uri }, { updateInterval: 200 })
    const subscription = player.addListener('playbackStatusUpdate', ({ playing, currentTime, didJustFinish }) => {
      onStatus({ isPlaying: playing && !didJustFinish, positionSec: currentTime })
      if (!didJustFinish) return
      player.pause()
      player.seekTo(0)
    })

    return {
      async play () {
        await setAudioModeAsync({ playsInSilentMode: true })
        player.play()
      },
      pause: () => player.pause(),
      seekTo: (positionSec) => player.seekTo(positionSec),
      release () {
        subscription.remove()
        player.pause()
        player.remove()
      }
    }
  }
}
