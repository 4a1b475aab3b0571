/* global Audio, AudioContext, MediaRecorder */
import { useEffect, useState } from 'react'
import { View } from 'react-native'
import { KinleafError } from '../../src/domain/errors.js'
import { readBlob, registerBlob } from './browserFiles.js'
import { requireFakePermission } from './browserPermissions.js'

const createObjectUrl = async (uri) => URL.createObjectURL(await readBlob(uri))

async function openMicrophone () {
  await requireFakePermission('microphone')
  return navigator.mediaDevices.getUserMedia({ audio: true }).catch((cause) => {
    throw new KinleafError('permission_denied', 'the browser gave no microphone', { permission: 'microphone', cause })
  })
}

export const browserAudio = {
  async startRecording () {
    const stream = await openMicrophone()
    const audioContext = new AudioContext()
    const analyser = audioContext.createAnalyser()
    audioContext.createMediaStreamSource(stream).connect(analyser)
    const recorder = new MediaRecorder(stream)
    const startTime = Date.now()
    recorder.start()

    return {
      getStatus () {
        const samples = new Float32Array(analyser.fftSize)
        analyser.getFloatTimeDomainData(samples)
        return { durationSec: (Date.now() - startTime) / 1000, level: Math.min(1, Math.sqrt(Math.max(0, ...samples))) }
      },

      async stop () {
        const { data } = await new Promise((resolve) => Object.assign(recorder, { ondataavailable: resolve }).stop())
        for (const track of stream.getTracks()) track.stop()
        await audioContext.close()
        return { uri: registerBlob(data), mimeType: 'audio/webm' }
      }
    }
  },

  createPlayer (uri, onStatus) {
    const element = new Audio()
    const sourcePromise = createObjectUrl(uri).then((objectUrl) => { element.src = objectUrl })
    element.ontimeupdate = element.onplay = element.onpause = () => onStatus({ isPlaying: !element.paused, positionSec: element.ended ? 0 : element.currentTime })
    return {
      play: () => sourcePromise.then(() => element.play()),
      pause: () => element.pause(),
      seekTo: (positionSec) => { element.currentTime = positionSec },
      release: () => element.pause()
    }
  }
}

export function BrowserVideoPlayer ({ uri, style }) {
  const [objectUrl, setObjectUrl] = useState()
  useEffect(() => { createObjectUrl(uri).then(setObjectUrl) }, [uri])
  return <View style={style}><video src={objectUrl} controls autoPlay style={{ width: '100%', height: '100%' }} /></View>
}
