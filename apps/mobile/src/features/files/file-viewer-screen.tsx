import { useIsFocused } from '@react-navigation/native'
import { Image } from 'expo-image'
import { StatusBar } from 'expo-status-bar'
import Ellipsis from 'lucide-react-native/icons/ellipsis'
import Share from 'lucide-react-native/icons/share'
import X from 'lucide-react-native/icons/x'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { FallbackScreen, Header, IconButton, Notice, Screen } from '../../components'
import { hasStatus } from '../../lib/api'
import type { ScreenProps } from '../../lib/navigation'
import { joinCaption } from '../../lib/text'
import { useServices } from '../../services/context'
import { darkTheme, spacing, ThemeContext } from '../../theme'
import { getPersonName } from '../people/person-name'
import { toggleDownload, useDownloadProgress } from './downloads'
import { type Attachment, formatFileSize, getMediaKind, getRemoteSource } from './file'
import { useFile } from './queries'
import { useFileActions } from './use-file-actions'
import { ZoomableView } from './zoomable-view'

function Media({ file }: { file: Attachment }) {
  const { t } = useTranslation()
  const { VideoPlayer } = useServices()
  const [hasFailed, setHasFailed] = useState(false)
  const isVideo = getMediaKind(file) === 'video'
  const props = { source: getRemoteSource(`/files/${file.id}`), onError: () => setHasFailed(true) }

  return (
    <View style={[styles.media, { marginBottom: useSafeAreaInsets().bottom }]}>
      {isVideo ? (
        !hasFailed && <VideoPlayer {...props} />
      ) : (
        <ZoomableView>
          {/* The cached thumbnail shows until the original covers it. */}
          <Image
            source={getRemoteSource(`/files/${file.id}/thumbnail`)}
            contentFit="contain"
            style={StyleSheet.absoluteFill}
          />
          {!hasFailed && (
            <Image
              {...props}
              accessible
              accessibilityLabel={file.name}
              contentFit="contain"
              allowDownscaling={false}
              style={StyleSheet.absoluteFill}
            />
          )}
        </ZoomableView>
      )}
      {hasFailed && (
        <View style={styles.notice}>
          <Notice
            message={t(isVideo ? 'files.viewer.videoFailed' : 'files.viewer.imageFailed')}
            action={{ label: t('common.retry'), onPress: () => setHasFailed(false) }}
          />
        </View>
      )}
    </View>
  )
}

/** Always dark, whatever the app's theme. */
export function FileViewerScreen({ route, navigation }: ScreenProps<'FileViewer'>) {
  const { t } = useTranslation()
  const { files } = useServices()
  const { showFileMenu } = useFileActions()
  const isFocused = useIsFocused()
  const query = useFile(route.params.file.id)
  const row = query.data
  const file = row ?? route.params.file
  const progress = useDownloadProgress(file.id)
  if (hasStatus(query.error, 404)) return <FallbackScreen title={file.name} query={query} />

  const isDownloading = progress !== undefined
  const caption = isDownloading
    ? t('files.downloading', { percent: Math.round(progress * 100) })
    : joinCaption(row?.uploader && getPersonName(row.uploader), formatFileSize(file.sizeBytes))
  const actions = (
    <>
      <IconButton
        icon={isDownloading ? X : Share}
        label={t(isDownloading ? 'common.cancel' : 'files.share')}
        onPress={() => toggleDownload(files, file)}
        requiresConnection={!isDownloading}
      />
      {row && (row.canEdit || row.canDelete) && (
        <IconButton
          icon={Ellipsis}
          label={t('common.moreActions')}
          onPress={() => showFileMenu(row, navigation.goBack)}
        />
      )}
    </>
  )
  return (
    <ThemeContext value={darkTheme}>
      {isFocused && <StatusBar style="light" />}
      <Screen header={<Header title={file.name} caption={caption} actions={actions} />}>
        <Media file={file} />
      </Screen>
    </ThemeContext>
  )
}

const styles = StyleSheet.create({
  media: { flex: 1 },
  notice: { position: 'absolute', top: spacing.sm, left: spacing.lg, right: spacing.lg },
})
