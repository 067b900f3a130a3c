export * from './client'
export * from './errors'
export { fieldConstraints } from './generated/constraints'
export type { Page, Schemas } from './types'
