// Writes openapi.json and the app's API types. With --check, fails if either is stale.
import { execFileSync } from 'node:child_process'
import { readFileSync, writeFileSync } from 'node:fs'
import openapiTS, { astToString } from 'openapi-typescript'
import { listFieldConstraints } from './field-constraints.mjs'
import { getPythonPath, serverDirectory } from './python.mjs'

const TYPES_HEADER = '// Generated from apps/server/openapi.json by `npm run generate`.\n\n'

const document = execFileSync(getPythonPath(), ['-m', 'dev.print_openapi'], {
  cwd: serverDirectory,
  encoding: 'utf8',
  maxBuffer: Number.POSITIVE_INFINITY,
})
const types = astToString(await openapiTS(JSON.parse(document), { defaultNonNullable: false }))
const constraints = JSON.stringify(listFieldConstraints(JSON.parse(document)), null, 2)
const contentsByPath = {
  'apps/mobile/src/lib/api/generated/constraints.ts': `${TYPES_HEADER}export const fieldConstraints = ${constraints} as const\n`,
  'apps/server/openapi.json': document,
  'apps/mobile/src/lib/api/generated/schema.ts': TYPES_HEADER + types,
}

for (const [path, contents] of Object.entries(contentsByPath)) {
  if (!process.argv.includes('--check')) {
    writeFileSync(path, contents)
  } else if (readFileSync(path, 'utf8') !== contents) {
    console.error(`${path} is stale. Run: npm run generate`)
    process.exitCode = 1
  }
}
