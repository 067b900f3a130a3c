// The API for screen tests: generic create, read, update and delete over the server's routes, and
// fixtures for the computed ones. It holds no business rule; those are tested on the real server.
import { type AxiosAdapter, AxiosError, type InternalAxiosRequestConfig } from 'axios'
import type { Schemas } from '../../src/lib/api'
import type { HttpMethod, ResponseBody, Route } from '../../src/lib/api/types'

type Row = { id: string } & Record<string, unknown>

export type RecordedRequest = {
  method: string
  url: string
  path: string
  query: Record<string, unknown>
  body: Record<string, unknown> | undefined
  headers: Record<string, unknown>
}

type Handler = (request: RecordedRequest) => unknown

/** Thrown by a handler to answer with an error. */
export class Refusal {
  constructor(
    readonly status: number,
    readonly code: string,
    readonly fields?: Schemas['ErrorResponse']['fields'],
  ) {}
}

const matchRoute = (route: string, path: string) =>
  new RegExp(`^${route.replace(/\{\w+\}/g, '[^/]+')}$`).test(path)

export class InMemoryApi {
  readonly requests: RecordedRequest[] = []
  /** While false, every request fails as if there were no network. */
  isReachable = true

  private readonly handlers: { method: string; route: string; handle: Handler }[] = []
  private readonly rowsByCollection = new Map<string, Row[]>()

  /** `rowBuilders` completes a created row with the fields that the server would add. */
  constructor(private readonly rowBuilders: Record<string, (fields: object) => object> = {}) {}

  /** Answers a route with a fixture. It takes precedence over earlier ones, and over the rows. */
  setResponse<Method extends HttpMethod, Path extends Route<Method>>(
    method: Method,
    route: Path,
    handle: (
      request: RecordedRequest,
    ) => ResponseBody<Method, Path> | Promise<ResponseBody<Method, Path>>,
  ): void {
    this.handlers.unshift({ method, route, handle })
  }

  /** `collection` is the route's segment, such as "partners". */
  listRows(collection: string): Row[] {
    if (!this.rowsByCollection.has(collection)) this.rowsByCollection.set(collection, [])
    return this.rowsByCollection.get(collection) ?? []
  }

  addRows(collection: string, ...rows: object[]): void {
    this.listRows(collection).push(...(rows as Row[]))
  }

  listRequests<Method extends HttpMethod>(method: Method, route: Route<Method>): RecordedRequest[] {
    return this.requests.filter(
      (request) => request.method === method && matchRoute(route, request.path),
    )
  }

  readonly adapter: AxiosAdapter = async (config) => {
    if (!this.isReachable) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config)
    const request = this.recordRequest(config)
    const { handle = (unhandled: RecordedRequest) => this.handleRows(unhandled) } =
      this.handlers.find(
        ({ method, route }) => method === request.method && matchRoute(route, request.path),
      ) ?? {}
    const response = { config, headers: {}, statusText: '' }
    try {
      const data = await handle(request)
      return { ...response, status: data === undefined ? 204 : 200, data: JSON.stringify(data) }
    } catch (error) {
      if (!(error instanceof Refusal)) throw error
      const { status, code, fields } = error
      const data = { code, fields, message: `Refused with status=${status}.` }
      throw new AxiosError(data.message, undefined, config, {}, { ...response, status, data })
    }
  }

  private recordRequest(config: InternalAxiosRequestConfig): RecordedRequest {
    const request = {
      method: config.method ?? 'get',
      url: (config.baseURL ?? '') + config.url,
      path: (config.url ?? '').replace(/^https?:\/\/[^/]+/, ''),
      query: config.params ?? {},
      body: config.data && JSON.parse(config.data),
      headers: config.headers.toJSON(),
    }
    this.requests.push(request)
    return request
  }

  /** Serves /<collection>, /<parent>/{id}/<collection> and /<collection>/{id}. */
  private handleRows({ method, path, body = {} }: RecordedRequest): unknown {
    const [first = '', id, child] = path.slice(1).split('/')
    const collection = child ?? first
    const rows = this.listRows(collection)
    if (id === undefined || child !== undefined) {
      const parentField = `${first.slice(0, -1)}Id`
      if (method === 'get') {
        const items = rows.filter((row) => id === undefined || (row[parentField] ?? id) === id)
        return { items, nextCursor: null }
      }
      const fields = { ...body, ...(id && { [parentField]: id }) }
      const row =
        rows.find((stored) => stored.id === body.id) ??
        ((this.rowBuilders[collection]?.(fields) ?? fields) as Row)
      if (!rows.includes(row)) rows.push(row)
      return row
    }

    const row = rows.find((stored) => stored.id === id)
    if (!row) throw new Refusal(404, 'not_found')
    if (method === 'delete') return void rows.splice(rows.indexOf(row), 1)
    return Object.assign(row, body)
  }
}
