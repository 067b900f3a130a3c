// Exports the Hermes bundles for iOS and Android, and fails if one contains code from dev/.
import { execFileSync } from 'node:child_process'
import { readdirSync, readFileSync, statSync } from 'node:fs'

const PLATFORMS = ['ios', 'android']
const APP_DIRECTORY = 'apps/mobile'

const platformOptions = PLATFORMS.flatMap((platform) => ['--platform', platform])
execFileSync('npx', ['expo', 'export', ...platformOptions, '--source-maps'], {
  cwd: APP_DIRECTORY,
  stdio: 'inherit',
  env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
})

for (const platform of PLATFORMS) {
  const directory = `${APP_DIRECTORY}/dist/_expo/static/js/${platform}`
  const bundlePath = `${directory}/${readdirSync(directory).find((name) => name.endsWith('.hbc'))}`
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'))
  const ownSources = sources.filter((source) => !source.includes('node_modules/'))
  if (!ownSources.some((source) => source.endsWith('src/app.tsx'))) {
    throw new Error(`The source map of platform=${platform} does not list src/app.tsx.`)
  }
  const devSources = ownSources.filter((source) => /(^|\/)dev\/|\.test\./.test(source))
  if (devSources.length > 0) {
    throw new Error(
      `The bundle of platform=${platform} contains dev code: ${devSources.join(', ')}`,
    )
  }
  console.log(
    `${platform}: ${(statSync(bundlePath).size / 1e6).toFixed(2)} MB of bytecode, nothing from dev/`,
  )
}
