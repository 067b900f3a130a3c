/** Chromium's test pattern and beep take the place of a camera and a microphone. */
export const FAKE_MEDIA_ARGUMENTS = [
  '--use-fake-device-for-media-stream',
  '--use-fake-ui-for-media-stream',
  '--allow-loopback-in-peer-connection',
]
