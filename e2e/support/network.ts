import type { App } from './app'
import { previewUrl } from './environment'

const isServerRequest = (url: URL) => url.origin !== previewUrl && url.protocol === 'http:'

export function disconnect(app: App): Promise<void> {
  return app.page.context().setOffline(true)
}

/** Restarts the app without its server. The page itself must load, as an installed app would. */
export async function restartOffline({ page }: App): Promise<void> {
  await page.context().route(isServerRequest, (route) => route.abort())
  await page.context().setOffline(false)
  await page.reload()
  await page.context().setOffline(true)
}

export async function reconnect({ page }: App): Promise<void> {
  await page.context().unroute(isServerRequest)
  await page.context().setOffline(false)
}

/** Waits until `text` is in the device's persisted cache, which is written shortly after a fetch. */
export async function waitUntilCached({ page }: App, text: string): Promise<void> {
  await page.waitForFunction(
    (expected) =>
      Object.entries(localStorage).some(
        ([key, json]) => key.startsWith('query|') && (key + json).includes(expected),
      ),
    text,
  )
}
