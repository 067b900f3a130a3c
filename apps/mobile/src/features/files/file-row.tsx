import Ellipsis from 'lucide-react-native/icons/ellipsis'
import MessageCircle from 'lucide-react-native/icons/message-circle'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Badge, IconButton, Text, Touchable, VisibilityBadge } from '../../components'
import { formatDay } from '../../lib/dates'
import { joinCaption } from '../../lib/text'
import { size, spacing } from '../../theme'
import { getPersonName } from '../people/person-name'
import { useDownloadProgress } from './downloads'
import { type FileItem, formatFileSize, getMediaKind } from './file'
import { FileThumbnail } from './file-thumbnail'
import { useFileActions } from './use-file-actions'

export function FileRow({ file, showsVisibility }: { file: FileItem; showsVisibility: boolean }) {
  const { t } = useTranslation()
  const { openFile, showFileMenu } = useFileActions()
  const progress = useDownloadProgress(file.id)
  const caption =
    progress === undefined
      ? joinCaption(
          file.uploader && getPersonName(file.uploader),
          formatFileSize(file.sizeBytes),
          formatDay(new Date(file.createdAt)),
        )
      : t('files.downloading', { percent: Math.round(progress * 100) })

  return (
    <View style={styles.row}>
      <Touchable
        onPress={() => openFile(file)}
        onLongPress={() => showFileMenu(file)}
        requiresConnection={getMediaKind(file) !== 'image'}
        style={styles.file}
      >
        <FileThumbnail file={file} />
        <View style={styles.text}>
          <Text variant="rowTitle" numberOfLines={2}>
            {file.name}
          </Text>
          <Text variant="caption" color="muted" numberOfLines={2}>
            {caption}
          </Text>
          <View style={styles.badges}>
            {file.messageId && <Badge label={t('files.fromChannel')} icon={MessageCircle} />}
            {showsVisibility && file.visibility && <VisibilityBadge visibility={file.visibility} />}
          </View>
        </View>
      </Touchable>
      <IconButton
        icon={Ellipsis}
        variant="plain"
        label={t('files.actions', { name: file.name })}
        onPress={() => showFileMenu(file)}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
  file: {
    flex: 1,
    minHeight: size.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.lg,
    paddingVertical: spacing.md,
  },
  text: { flex: 1, gap: spacing.xxs },
  badges: { flexDirection: 'row' },
})
