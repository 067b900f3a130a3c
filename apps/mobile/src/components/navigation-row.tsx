import type { LucideIcon } from 'lucide-react-native'
import type { ComponentProps } from 'react'
import type { Tone } from '../theme'
import { IconTile } from './icon-tile'
import { Row } from './row'

type Props = ComponentProps<typeof Row> & { icon: LucideIcon; tone?: Tone }

/** A settings row that opens another screen. */
export function NavigationRow({ icon, tone, ...row }: Props) {
  return (
    <Row
      leading={<IconTile icon={icon} tone={tone} />}
      titleColor={tone === 'danger' ? 'danger' : 'text'}
      hasChevron
      {...row}
    />
  )
}
