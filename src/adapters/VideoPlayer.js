import { VideoView, useVideoPlayer } from 'expo-video'

/** Plays a local file at once, with the platform's controls. */
export function VideoPlayer ({ uri, style }) {
  const player = useVideoPlayer(uri, (newPlayer) => newPlayer.play())
  return <VideoView player={player} nativeControls contentFit='contain' style={style} />
}
