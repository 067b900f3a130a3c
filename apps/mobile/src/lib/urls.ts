/** Users type "example.com". An address without a scheme is taken to be https. */
export function addDefaultScheme(address: string): string {
  const trimmed = address.trim()
  return /^[a-z][a-z0-9+.-]*:\/\//i.test(trimmed) ? trimmed : `https://${trimmed}`
}

/** Returns the base URL of a server address without a trailing slash, or null if it is invalid. */
export function parseServerUrl(address: string): string | null {
  try {
    const { protocol, origin, pathname } = new URL(addDefaultScheme(address))
    return ['http:', 'https:'].includes(protocol) ? origin + pathname.replace(/\/+$/, '') : null
  } catch {
    return null
  }
}

export function formatUrl(url: string): string {
  return url.replace(/^https?:\/\/(www\.)?/i, '').replace(/\/$/, '')
}
