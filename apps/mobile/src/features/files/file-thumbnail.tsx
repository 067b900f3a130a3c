import { Image } from 'expo-image'
import FileIcon from 'lucide-react-native/icons/file'
import FileArchive from 'lucide-react-native/icons/file-archive'
import FileImage from 'lucide-react-native/icons/file-image'
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet'
import FileText from 'lucide-react-native/icons/file-text'
import Film from 'lucide-react-native/icons/film'
import { IconTile } from '../../components'
import { radius, useTheme } from '../../theme'
import { type Attachment, getRemoteSource } from './file'

const THUMBNAIL_SIDE = 40

const TYPE_TILES = [
  { pattern: /^image\//, icon: FileImage, tone: 'primary' },
  { pattern: /^video\//, icon: Film, tone: 'info' },
  { pattern: /pdf/, icon: FileText, tone: 'danger' },
  { pattern: /spreadsheet|excel|csv/, icon: FileSpreadsheet, tone: 'success' },
  { pattern: /zip|tar|compressed/, icon: FileArchive, tone: 'warning' },
  { pattern: /^text\/|word|document/, icon: FileText, tone: 'primary' },
] as const

export function FileTypeTile({ mimeType }: { mimeType: string }) {
  const tile = TYPE_TILES.find(({ pattern }) => pattern.test(mimeType))
  return <IconTile icon={tile?.icon ?? FileIcon} tone={tile?.tone ?? 'muted'} />
}

/** The file's picture, or the icon of its type. */
export function FileThumbnail({ file }: { file: Attachment }) {
  const { colors } = useTheme()
  if (!file.hasThumbnail) return <FileTypeTile mimeType={file.mimeType} />
  return (
    <Image
      aria-hidden
      source={getRemoteSource(`/files/${file.id}/thumbnail`)}
      recyclingKey={file.id}
      style={{
        width: THUMBNAIL_SIDE,
        height: THUMBNAIL_SIDE,
        borderRadius: radius.md,
        backgroundColor: colors.field,
      }}
    />
  )
}
