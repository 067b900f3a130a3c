import { existsSync } from 'node:fs'
import { type AddressInfo, createServer } from 'node:net'
import { delimiter, join } from 'node:path'

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome']

function findFreePort(): Promise<number> {
  return new Promise((resolve) => {
    const server = createServer().listen(0, '127.0.0.1', () => {
      const { port } = server.address() as AddressInfo
      server.close(() => resolve(port))
    })
  })
}

// Playwright's workers load this module again, and inherit the ports through the environment.
process.env.LIAISE_E2E_PORTS ??= (await Promise.all([0, 1, 2].map(findFreePort))).join()
const [previewPort, ...serverPorts] = process.env.LIAISE_E2E_PORTS.split(',')

export const previewUrl = `http://localhost:${previewPort}`

/** Two workers of one server. They share a database. */
export const serverUrls = serverPorts.map((port) => `http://127.0.0.1:${port}`)

export function findChromium(): string {
  const directories = (process.env.PATH ?? '').split(delimiter)
  const candidates = CHROMIUM_NAMES.flatMap((name) =>
    directories.map((directory) => join(directory, name)),
  )
  const path = process.env.CHROMIUM_PATH ?? candidates.find(existsSync)
  if (!path) throw new Error('Chromium was not found on PATH. Install it, or set CHROMIUM_PATH.')
  return path
}
