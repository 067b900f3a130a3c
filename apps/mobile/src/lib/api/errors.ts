import { i18n, t } from '../../i18n'

/** The part of an error that can be stored and shown later. */
export type ErrorDetails = { code: string; fields?: Record<string, string> | null }

const GATEWAY_STATUSES = [502, 503, 504]

export class ApiError extends Error implements ErrorDetails {
  readonly code: string
  readonly fields: ErrorDetails['fields']

  constructor(
    /** Undefined when no response arrived. */
    readonly status: number | undefined,
    details: ErrorDetails & { message: string },
  ) {
    super(details.message)
    this.code = details.code
    this.fields = details.fields
  }
}

export function isUnreachableStatus(status: number | undefined): boolean {
  return status === undefined || GATEWAY_STATUSES.includes(status)
}

export function hasStatus(error: unknown, status: number): boolean {
  return error instanceof ApiError && error.status === status
}

export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof ApiError && error.code === code
}

/** Whether the same request can succeed later. Queries, forms and the outbox all ask here. */
export function isRetryableError(error: unknown): boolean {
  if (!(error instanceof ApiError)) return false
  const { status } = error
  return status === undefined || status === 408 || status === 429 || status >= 500
}

function translateErrorCode(code: string | undefined): string | undefined {
  const key = `errors.codes.${code}`
  return i18n.exists(key) ? t(key, { defaultValue: '' }) : undefined
}

export function getFieldErrorMessage(code: string): string {
  return translateErrorCode(code) ?? t('errors.invalidField')
}

/** Returns the user's words for an error. The server's own message is never shown. */
export function getErrorMessage(error: unknown): string {
  const { code, fields } = (error ?? {}) as Partial<ErrorDetails>
  const [fieldCode] = Object.values(fields ?? {})
  return translateErrorCode(fieldCode) ?? translateErrorCode(code) ?? t('errors.unexpected')
}
