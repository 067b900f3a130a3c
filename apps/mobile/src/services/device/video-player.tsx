import { useEventListener } from 'expo'
import { useVideoPlayer, VideoView } from 'expo-video'
import type { VideoPlayerProps } from '../files'

/** Streams with Range requests. The system's controls play, pause and seek. */
export function VideoPlayer({ source, onError }: VideoPlayerProps) {
  const player = useVideoPlayer(source, (created) => created.play())
  useEventListener(player, 'statusChange', ({ status }) => status === 'error' && onError())
  return <VideoView player={player} nativeControls contentFit="contain" style={{ flex: 1 }} />
}
