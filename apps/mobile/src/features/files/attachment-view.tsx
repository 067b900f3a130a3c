import { Image } from 'expo-image'
import Download from 'lucide-react-native/icons/download'
import Play from 'lucide-react-native/icons/play'
import X from 'lucide-react-native/icons/x'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Icon, Text, Touchable } from '../../components'
import { createStyles, radius, size, spacing } from '../../theme'
import { useDownloadProgress } from './downloads'
import { type Attachment, formatFileSize, getMediaKind, getRemoteSource } from './file'
import { FileTypeTile } from './file-thumbnail'
import { useFileActions } from './use-file-actions'

const MAX_PREVIEW_SIDE = 260
const GRID_TILE_SIDE = 112
const MIN_ASPECT_RATIO = 0.5
const MAX_ASPECT_RATIO = 3

/** Known before the image loads, so that its row never changes height. */
function getPreviewSize({ width, height }: Attachment) {
  const ratio = width && height ? width / height : 1
  const aspectRatio = Math.min(Math.max(ratio, MIN_ASPECT_RATIO), MAX_ASPECT_RATIO)
  return { width: MAX_PREVIEW_SIDE * Math.min(aspectRatio, 1), aspectRatio }
}

type Props = { file: Attachment; isTile: boolean; onLongPress(): void }

/** A picture or a poster, or else a card with the file's name. */
export function AttachmentView({ file, isTile, onLongPress }: Props) {
  const { t } = useTranslation()
  const styles = useStyles()
  const { openFile } = useFileActions()
  const progress = useDownloadProgress(file.id)
  const mediaKind = getMediaKind(file)
  const touchableProps = {
    'aria-label': t('files.open', { name: file.name }),
    onPress: () => openFile(file),
    onLongPress,
    requiresConnection: mediaKind !== 'image',
  }

  if (file.hasThumbnail) {
    return (
      <Touchable
        {...touchableProps}
        style={[styles.preview, isTile ? styles.tile : getPreviewSize(file)]}
      >
        <Image
          source={getRemoteSource(`/files/${file.id}/thumbnail`)}
          recyclingKey={file.id}
          style={StyleSheet.absoluteFill}
        />
        {mediaKind === 'video' && (
          <View style={styles.play}>
            <Icon icon={Play} />
          </View>
        )}
      </Touchable>
    )
  }
  const idleIcon = mediaKind === 'video' ? Play : Download
  return (
    <Touchable {...touchableProps} style={styles.card}>
      <FileTypeTile mimeType={file.mimeType} />
      <View style={styles.text}>
        <Text variant="control" numberOfLines={1} ellipsizeMode="middle">
          {file.name}
        </Text>
        <Text variant="caption" color="muted">
          {progress === undefined
            ? formatFileSize(file.sizeBytes)
            : t('files.downloading', { percent: Math.round(progress * 100) })}
        </Text>
      </View>
      <Icon icon={progress === undefined ? idleIcon : X} color="muted" />
    </Touchable>
  )
}

const useStyles = createStyles(({ colors }) => {
  const frame = {
    alignItems: 'center',
    borderRadius: radius.lg,
    borderWidth: size.hairline,
    borderColor: colors.border,
    backgroundColor: colors.card,
  } as const
  return {
    preview: { ...frame, maxWidth: '100%', justifyContent: 'center', overflow: 'hidden' },
    tile: { width: GRID_TILE_SIDE, height: GRID_TILE_SIDE },
    play: { padding: spacing.md, borderRadius: radius.pill, backgroundColor: colors.glass },
    card: { ...frame, width: '100%', flexDirection: 'row', gap: spacing.md, padding: spacing.md },
    text: { flex: 1 },
  }
})
