import RotateCw from 'lucide-react-native/icons/rotate-cw'
import X from 'lucide-react-native/icons/x'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { IconButton, ProgressBar, Text } from '../../components'
import { getErrorMessage } from '../../lib/api'
import { useServices } from '../../services/context'
import { spacing } from '../../theme'
import { formatFileSize } from './file'
import { FileThumbnail, FileTypeTile } from './file-thumbnail'
import { cancelUpload, runUpload, type Upload } from './uploads'

function UploadStatus({ upload }: { upload: Upload }) {
  const { t } = useTranslation()
  if (upload.error) {
    return (
      <Text role="alert" variant="caption" color="danger">
        {getErrorMessage(upload.error)}
      </Text>
    )
  }
  const percent = Math.round(upload.progress * 100)
  return (
    <View style={styles.progress}>
      {!upload.result && <ProgressBar percent={percent} />}
      <Text variant="caption" color="muted">
        {upload.result ? formatFileSize(upload.file.sizeBytes) : t('files.percent', { percent })}
      </Text>
    </View>
  )
}

/** An upload with its progress or its error, Retry and Cancel. */
export function UploadRow({ upload }: { upload: Upload }) {
  const { t } = useTranslation()
  const { files } = useServices()
  const { name, mimeType } = upload.file
  return (
    <View style={styles.row}>
      {upload.result ? (
        <FileThumbnail file={upload.result} />
      ) : (
        <FileTypeTile mimeType={mimeType} />
      )}
      <View style={styles.text}>
        <Text variant="control" numberOfLines={1} ellipsizeMode="middle">
          {name}
        </Text>
        <UploadStatus upload={upload} />
      </View>
      {upload.error !== undefined && (
        <IconButton
          icon={RotateCw}
          label={t('files.retry', { name })}
          onPress={() => runUpload(files, upload)}
          requiresConnection
        />
      )}
      <IconButton
        icon={X}
        variant="plain"
        label={t(upload.result ? 'common.remove' : 'files.cancel', { name })}
        onPress={() => cancelUpload(files, upload)}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1, gap: spacing.xxs, paddingLeft: spacing.md, paddingRight: spacing.xs },
  progress: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
})
