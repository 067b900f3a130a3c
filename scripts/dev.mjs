// Starts the dev server, Metro for the phone and the browser preview.
import { networkInterfaces } from 'node:os'
import concurrently from 'concurrently'
import { getPythonPath, serverDirectory } from './python.mjs'

const SERVER_PORT = 8000
const METRO_PORT = 8081
const PREVIEW_PORT = 8082

/** The address at which a phone on the same network reaches this computer. */
function getLanAddress() {
  const addresses = Object.values(networkInterfaces()).flat()
  return (
    addresses.find(({ family, internal }) => family === 'IPv4' && !internal)?.address ?? 'localhost'
  )
}

const pythonPath = getPythonPath()
const host = process.env.REACT_NATIVE_PACKAGER_HOSTNAME ?? getLanAddress()
const serverUrl = `http://${host}:${SERVER_PORT}`
const expoEnvironment = { EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1', BROWSER: 'none' }

console.log(`
  Browser preview   http://localhost:${PREVIEW_PORT}
  Phone (Metro)     http://${host}:${METRO_PORT}   open it in a development build
  Server            ${serverUrl}
`)

const { result } = concurrently(
  [
    {
      name: 'server',
      command: `"${pythonPath}" -m dev --port ${SERVER_PORT}`,
      cwd: serverDirectory,
      env: { PUBLIC_URL: serverUrl, PYTHONUNBUFFERED: '1' },
    },
    {
      name: 'phone',
      command: `expo start --dev-client --port ${METRO_PORT}`,
      cwd: 'apps/mobile',
      env: {
        ...expoEnvironment,
        EXPO_PUBLIC_SERVER_URL: serverUrl,
        REACT_NATIVE_PACKAGER_HOSTNAME: host,
      },
    },
    {
      name: 'preview',
      command: `expo start --web --localhost --port ${PREVIEW_PORT}`,
      cwd: 'apps/mobile/dev',
      env: expoEnvironment,
    },
  ],
  { killOthersOn: ['failure'], prefixColors: ['cyan', 'yellow', 'magenta'] },
)
await result.catch(() => process.exit(1))
