// Runs a Python module in the server's virtual environment: npm run server -- <module> [arguments]
import { spawnSync } from 'node:child_process'
import { getPythonPath, serverDirectory } from './python.mjs'

const { status } = spawnSync(getPythonPath(), ['-m', ...process.argv.slice(2)], {
  cwd: serverDirectory,
  stdio: 'inherit',
})
process.exit(status ?? 1)
