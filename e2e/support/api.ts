// Arranges data through the real API, for tests whose subject is something else.
import { randomUUID } from 'node:crypto'
import { serverUrls } from './environment'

export const PASSWORD = 'correct horse battery'

export const DEMO_LOGINS = {
  owner: { email: 'mara@acme.example', password: 'liaise-demo' },
  member: { email: 'ada@acme.example', password: 'liaise-demo' },
  guest: { email: 'jon@northwind.example', password: 'liaise-demo' },
}

export type Login = { email: string; password: string }

export function createEmail(): string {
  return `${randomUUID()}@example.com`
}

type Row = { id: string } & Record<string, unknown>

async function sendRequest<Body>(
  method: string,
  path: string,
  body?: object,
  token?: string,
): Promise<Body> {
  const response = await fetch(serverUrls[0] + path, {
    method,
    headers: { 'Content-Type': 'application/json', Authorization: `Bearer ${token}` },
    body: body && JSON.stringify(body),
  })
  const text = await response.text()
  if (!response.ok) throw new Error(`${method} ${path} answered status=${response.status}: ${text}`)
  return text && JSON.parse(text)
}

type AuthResponse = { token: string; user: { id: string } }

/** A signed-in user of the API. */
export class Actor {
  workspaceId = ''

  private constructor(
    readonly login: Login,
    readonly token: string,
    readonly userId: string,
  ) {}

  static async signUp(displayName: string): Promise<Actor> {
    const login = { email: createEmail(), password: PASSWORD }
    const { token, user } = await sendRequest<AuthResponse>('POST', '/auth/signup', {
      ...login,
      displayName,
    })
    return new Actor(login, token, user.id)
  }

  /** Signs in, and selects the account's first workspace. */
  static async signIn(login: Login): Promise<Actor> {
    const { token, user } = await sendRequest<AuthResponse>('POST', '/auth/login', login)
    const actor = new Actor(login, token, user.id)
    actor.workspaceId = (await actor.listItems('/workspaces'))[0]?.id ?? ''
    return actor
  }

  static async createOwner(
    displayName = 'Olivia Owner',
    workspaceName = 'Acme Ops',
  ): Promise<Actor> {
    const owner = await Actor.signUp(displayName)
    owner.workspaceId = (await owner.send('POST', '/workspaces', { name: workspaceName })).id
    return owner
  }

  get workspacePath(): string {
    return `/workspaces/${this.workspaceId}`
  }

  send<Body = Row>(method: string, path: string, body?: object): Promise<Body> {
    return sendRequest(method, path, body, this.token)
  }

  async listItems<Item = Row>(path: string): Promise<Item[]> {
    return (await this.send<{ items: Item[] }>('GET', path)).items
  }

  createProject(name: string, fields: object = {}): Promise<Row> {
    return this.send('POST', `${this.workspacePath}/projects`, {
      name,
      type: 'external',
      ...fields,
    })
  }

  createTask(project: Row, title: string, fields: object = {}): Promise<Row> {
    return this.send('POST', `/projects/${project.id}/tasks`, { title, ...fields })
  }
}
