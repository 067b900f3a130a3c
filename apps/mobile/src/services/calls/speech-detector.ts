const SAMPLE_INTERVAL_MS = 300
const SPEAKING_AUDIO_LEVEL = 0.03
/** A pause between words does not end speaking, which also limits the rate of frames. */
const SILENT_SAMPLE_LIMIT = 3

/** Calls `onChange` when speaking starts or stops. Returns the function that stops sampling. */
export function watchSpeaking(
  measureAudioLevel: () => Promise<number>,
  onChange: (isSpeaking: boolean) => void,
): () => void {
  let silentSampleCount = SILENT_SAMPLE_LIMIT
  const timer = setInterval(async () => {
    const audioLevel = await measureAudioLevel()
    const wasSpeaking = silentSampleCount < SILENT_SAMPLE_LIMIT
    silentSampleCount = audioLevel >= SPEAKING_AUDIO_LEVEL ? 0 : silentSampleCount + 1
    const isSpeaking = silentSampleCount < SILENT_SAMPLE_LIMIT
    if (isSpeaking !== wasSpeaking) onChange(isSpeaking)
  }, SAMPLE_INTERVAL_MS)
  return () => clearInterval(timer)
}
