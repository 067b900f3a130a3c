import { t } from '../../i18n'
import type { Person } from './queries'

export function getPersonName(person: Person): string {
  return person.isFormerMember ? t('chat.formerMember') : person.displayName
}
