export * from './client'
export * from './invalidation'
export * from './pages'
