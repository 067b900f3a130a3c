import {
  type BrowserContextOptions,
  test as baseTest,
  expect,
  type Locator,
  type Page,
} from '@playwright/test'
import { type Actor, createEmail, PASSWORD } from './api'
import { previewUrl, serverUrls } from './environment'

type Name = string | RegExp
type Role = Parameters<Page['getByRole']>[0]

export type OpenOptions = BrowserContextOptions & {
  /** Starts signed in as this user, in their workspace. */
  actor?: Actor
  theme?: 'dark' | 'light'
  /** Which of the two server workers the app connects to. */
  workerIndex?: 0 | 1
}

/** One device running the preview. It finds controls as a screen reader would. */
export class App {
  constructor(readonly page: Page) {}

  /** A string must equal the accessible name. Use a RegExp for rows, whose name is all their text. */
  find(role: Role, name: Name): Locator {
    return this.page.getByRole(role, { name, exact: true })
  }

  findText(text: Name): Locator {
    return this.page.getByText(text, { exact: true }).filter({ visible: true })
  }

  /** The matching texts from top to bottom. A virtualized list's DOM is in no such order. */
  async listTexts(text: RegExp): Promise<(string | null)[]> {
    const lines = await this.findText(text).evaluateAll((elements) =>
      elements.map((element) => ({
        text: element.textContent,
        top: element.getBoundingClientRect().top,
      })),
    )
    return lines.sort((first, second) => first.top - second.top).map((line) => line.text)
  }

  /** Presses the last match, which is the one in an open sheet. */
  press(name: Name, role: Role = 'button'): Promise<void> {
    return this.find(role, name).last().click()
  }

  fill(label: string, text: string): Promise<void> {
    return this.find('textbox', label).last().fill(text)
  }

  openTab(name: Name): Promise<void> {
    return this.press(name, 'tab')
  }

  async openProject(name: string): Promise<void> {
    await this.openTab('Projects')
    await this.press(new RegExp(`^${name}`))
  }

  async swipeLeft(row: Locator): Promise<void> {
    await row.hover()
    const { y = 0 } = (await row.boundingBox()) ?? {}
    await this.page.mouse.move(300, y)
    await this.page.mouse.down()
    await this.page.mouse.move(100, y, { steps: 10 })
    await this.page.mouse.up()
  }

  /** Fills the open date or time picker with `YYYY-MM-DD` or `HH:mm`. */
  async pickDateTime(value: string): Promise<void> {
    await this.page.getByRole('dialog').locator('input').fill(value)
    await this.press('Done')
  }

  async signUp(displayName = 'Olivia Owner', email = createEmail()): Promise<void> {
    await this.press('New here? Create an account')
    await this.fill('Your name', displayName)
    await this.fill('Email', email)
    await this.fill('Password', PASSWORD)
    await this.press('Create account')
  }

  async createWorkspace(name: string): Promise<void> {
    await this.press('Create workspace')
    await this.fill('Workspace name', name)
    await this.press('Create workspace')
    await expect(this.find('tab', 'Home')).toBeVisible()
  }
}

function getStorageState({ actor, theme = 'dark' }: OpenOptions, serverUrl: string) {
  const workspaceIdByUserId = actor ? { [actor.userId]: actor.workspaceId } : {}
  const values = {
    preferences: { version: 1, state: { theme, serverUrl, workspaceIdByUserId } },
    ...(actor && { session: { serverUrl, token: actor.token, userId: actor.userId } }),
  }
  const localStorage = Object.entries(values).map(([name, value]) => ({
    name,
    value: JSON.stringify(value),
  }))
  return { cookies: [], origins: [{ origin: previewUrl, localStorage }] }
}

/** `openApp` starts a new device on each call. An uncaught error in any of them fails the test. */
export const test = baseTest.extend<{ openApp(options?: OpenOptions): Promise<App> }>({
  openApp: async ({ browser }, use) => {
    const pages: Page[] = []
    const errors: Error[] = []
    await use(async (options = {}) => {
      const storageState = getStorageState(options, serverUrls[options.workerIndex ?? 0])
      const page = await (await browser.newContext({ ...options, storageState })).newPage()
      pages.push(page)
      page.on('pageerror', (error) => errors.push(error))
      await page.goto(previewUrl)
      return new App(page)
    })
    await Promise.all(pages.map((page) => page.context().close()))
    expect(errors).toEqual([])
  },
})

export { expect }
