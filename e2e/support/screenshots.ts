import { fileURLToPath } from 'node:url'
import { Actor, DEMO_LOGINS } from './api'
import { type App, expect, type OpenOptions, test } from './app'

const OUTPUT_DIRECTORY = fileURLToPath(new URL('../../screenshots', import.meta.url))
// Sheets, toasts and fades take at most 260 ms.
const ANIMATION_TIMEOUT_MS = 450

export type Tour = {
  /** Opens a device in the current theme, signed in with a demo login if a role is given. */
  open(options?: OpenOptions & { role?: keyof typeof DEMO_LOGINS }): Promise<App>
  /** Waits for skeletons to go, unless `isLoading`, and saves screenshots/<theme>/<name>.png. */
  capture(app: App, name: string, options?: { isLoading: boolean }): Promise<void>
}

/** Runs `visitScreens` once in each theme. */
export function defineTour(title: string, visitScreens: (tour: Tour) => Promise<void>): void {
  for (const theme of ['dark', 'light'] as const) {
    test(`${title} (${theme})`, ({ openApp }) =>
      visitScreens({
        async open({ role, ...options } = {}) {
          const actor = role && (await Actor.signIn(DEMO_LOGINS[role]))
          return openApp({ actor, ...options, theme })
        },
        async capture(app, name, options) {
          await app.page.waitForTimeout(ANIMATION_TIMEOUT_MS)
          if (!options?.isLoading) await expect(app.find('progressbar', 'Loading')).toHaveCount(0)
          await app.page.screenshot({ path: `${OUTPUT_DIRECTORY}/${theme}/${name}.png` })
        },
      }))
  }
}
