import { spawnSync } from 'node:child_process'
import { existsSync } from 'node:fs'
import { fileURLToPath } from 'node:url'

export const serverDirectory = fileURLToPath(new URL('../apps/server', import.meta.url))

const INSTALL_COMMAND =
  'python3 -m venv apps/server/.venv && apps/server/.venv/bin/pip install --retries 0 -r apps/server/requirements-dev.txt'

/** Returns the interpreter of the server's virtual environment, or exits with the install command. */
export function getPythonPath() {
  const pythonPath = `${serverDirectory}/.venv/bin/python`
  const hasPackages =
    existsSync(pythonPath) && spawnSync(pythonPath, ['-c', 'import uvicorn']).status === 0
  if (!hasPackages) {
    console.error(`The server's Python packages are missing. Run: ${INSTALL_COMMAND}`)
    process.exit(1)
  }
  return pythonPath
}
