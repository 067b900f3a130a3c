import { t } from '../../i18n'
import { joinCaption } from '../../lib/text'
import type { Project } from './queries'

/** A project with no tasks has no completion, which is not the same as 0%. */
export function formatCompletion(percent: number | null): string {
  return percent === null ? '—' : `${percent}%`
}

/** "External · Northwind Ltd". For staff only: to a guest every project is external. */
export function formatProjectType({ type, partners }: Project): string {
  return joinCaption(t(`projects.types.${type}`), partners.map(({ name }) => name).join(', '))
}
