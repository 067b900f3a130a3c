import axios, { type AxiosAdapter, type AxiosError, isAxiosError, isCancel } from 'axios'
import { getServerUrl, useSessionStore } from '../../stores/session'
import { ApiError, isUnreachableStatus } from './errors'
import type {
  CommonOptions,
  HttpMethod,
  RequestOptions,
  ResponseBody,
  Route,
  Schemas,
} from './types'

const REQUEST_TIMEOUT_MS = 15_000

type UntypedOptions = CommonOptions & { path?: object; query?: object; body?: unknown }

type ErrorListener = (error: ApiError) => void

const http = axios.create({ timeout: REQUEST_TIMEOUT_MS, paramsSerializer: { indexes: null } })
const errorListeners = new Set<ErrorListener>()

export function setHttpAdapter(adapter: AxiosAdapter): void {
  http.defaults.adapter = adapter
}

/** Calls `listener` for each failed request that was sent with the current token. */
export function subscribeToApiErrors(listener: ErrorListener): () => void {
  errorListeners.add(listener)
  return () => errorListeners.delete(listener)
}

function getToken(): string | undefined {
  return useSessionStore.getState().session?.token
}

/** For transfers and images, which do not go through axios. */
export function getAuthHeaders(): Record<string, string> {
  const token = getToken()
  return token ? { Authorization: `Bearer ${token}` } : {}
}

function convertError({ response, message }: AxiosError<Schemas['ErrorResponse']>): ApiError {
  // A proxy can answer with a body that is not in the API's error format.
  if (response?.data?.code) return new ApiError(response.status, response.data)
  const code = isUnreachableStatus(response?.status) ? 'unreachable' : 'unexpected_response'
  return new ApiError(response?.status, { code, message })
}

function fillPathParameters(route: string, parameters: object = {}): string {
  return Object.entries(parameters).reduce(
    (url, [name, value]) => url.replace(`{${name}}`, encodeURIComponent(value)),
    route,
  )
}

async function sendRequest(method: HttpMethod, route: string, options: UntypedOptions) {
  const token = getToken()
  try {
    const response = await http.request({
      method,
      baseURL: getServerUrl(),
      url: fillPathParameters(route, options.path),
      params: options.query,
      data: options.body,
      signal: options.signal,
      headers: { ...getAuthHeaders(), 'Idempotency-Key': options.idempotencyKey },
    })
    return response.status === 204 ? undefined : response.data
  } catch (error) {
    if (!isAxiosError(error) || isCancel(error)) throw error
    const apiError = convertError(error)
    if (token === getToken()) {
      for (const listener of errorListeners) listener(apiError)
    }
    throw apiError
  }
}

function createMethod<Method extends HttpMethod>(method: Method) {
  return <Path extends Route<Method>>(
    route: Path,
    options: RequestOptions<Method, Path>,
  ): Promise<ResponseBody<Method, Path>> => sendRequest(method, route, options)
}

/** Routes, parameters and bodies are typed by the server's OpenAPI document. */
export const api = {
  get: createMethod('get'),
  post: createMethod('post'),
  put: createMethod('put'),
  patch: createMethod('patch'),
  delete: createMethod('delete'),
}

/** Whether a Liaise server answers at `serverUrl`. The request carries no token. */
export async function probeServer(serverUrl: string): Promise<boolean> {
  try {
    const { data } = await http.get<Schemas['HealthResponse']>(`${serverUrl}/health/live`)
    return data.status === 'ok'
  } catch {
    return false
  }
}
