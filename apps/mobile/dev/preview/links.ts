import { copyText } from '../../src/lib/clipboard'
import type { IncomingLinks, ShareText } from '../../src/services/links'

/** The preview takes its link from `?link=`, once, so that a reload acts as a plain restart. */
export const incomingLinks: IncomingLinks = {
  async getInitialUrl() {
    const pageUrl = new URL(location.href)
    const link = pageUrl.searchParams.get('link')
    pageUrl.searchParams.delete('link')
    history.replaceState(null, '', pageUrl)
    return link
  },
  subscribe: () => () => undefined,
}

export const shareText: ShareText = copyText
