import { parseServerUrl } from '../../lib/urls'

export type InviteLink = { serverUrl: string; token: string }

const LINK_PATTERN = /(?:liaise|https?):\/\/\S*invite\/?\?[^\s<>"]*[\w-]/i
const PAGE_PATH_PATTERN = /\/invite\/?$/

/**
 * Finds `liaise://invite?server=&token=` or `<server>/invite?token=` in `text`, which can be a
 * whole pasted message. Returns null if it has neither.
 */
export function parseInviteLink(text: string): InviteLink | null {
  const [match = ''] = text.match(LINK_PATTERN) ?? []
  const [address = '', query] = match.split(/[?#]/)
  const parameters = new URLSearchParams(query)
  if (!PAGE_PATH_PATTERN.test(address)) return null
  const isDeepLink = /^liaise:/i.test(address)
  const server = isDeepLink ? parameters.get('server') : address.replace(PAGE_PATH_PATTERN, '')
  const serverUrl = server && parseServerUrl(server)
  const token = parameters.get('token')
  return serverUrl && token ? { serverUrl, token } : null
}
