import type { components, paths } from './generated/schema'

export type Schemas = components['schemas']

export type HttpMethod = 'get' | 'post' | 'put' | 'patch' | 'delete'

export type Page<Item> = { items: Item[]; nextCursor: string | null }

/** The routes that accept `Method`. */
export type Route<Method extends HttpMethod> = {
  [Path in keyof paths]: paths[Path][Method] extends { responses: unknown } ? Path : never
}[keyof paths]

type Operation<Method extends HttpMethod, Path extends keyof paths> = paths[Path][Method]

type JsonContent<Body> = { content: { 'application/json': Body } }

type ParameterOptions<Op> = Op extends { parameters: infer Parameters }
  ? Pick<Parameters, keyof Parameters & ('path' | 'query')>
  : never

type BodyOptions<Op> = Op extends { requestBody: JsonContent<infer Body> }
  ? { body: Body }
  : Op extends { requestBody?: JsonContent<infer Body> }
    ? { body?: Body }
    : unknown

export type CommonOptions = { signal?: AbortSignal; idempotencyKey?: string }

export type RequestOptions<Method extends HttpMethod, Path extends keyof paths> = CommonOptions &
  ParameterOptions<Operation<Method, Path>> &
  BodyOptions<Operation<Method, Path>>

export type ResponseBody<Method extends HttpMethod, Path extends keyof paths> =
  Operation<Method, Path> extends
    | { responses: { 200: JsonContent<infer Body> } }
    | { responses: { 201: JsonContent<infer Body> } }
    | { responses: { 202: JsonContent<infer Body> } }
    ? Body
    : undefined
