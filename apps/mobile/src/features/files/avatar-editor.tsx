import { useMutation } from '@tanstack/react-query'
import Camera from 'lucide-react-native/icons/camera'
import Trash from 'lucide-react-native/icons/trash'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator, StyleSheet, View } from 'react-native'
import { Avatar, Icon, Touchable } from '../../components'
import type { Schemas } from '../../lib/api'
import { useServices } from '../../services/context'
import type { FileService, FileSource } from '../../services/files'
import { showErrorToast, showMenu } from '../../stores/overlays'
import { createStyles, radius, size, spacing, useTheme } from '../../theme'
import { useAccount } from '../auth/queries'
import { FILE_SOURCES, pickFiles } from './picking'
import { cacheAvatarUrl, deleteAvatar } from './queries'
import { preparePhoto, putFile } from './transfer'

const MAX_AVATAR_WIDTH = 1024

async function replaceAvatar(service: FileService, source: FileSource): Promise<void> {
  const [file] = await pickFiles(service, source, { maxCount: 1, isImageOnly: true })
  if (!file) return
  const photo = await preparePhoto(service, file, MAX_AVATAR_WIDTH)
  try {
    const account = await putFile<Schemas['AccountResponse']>(service, '/account/avatar', photo)
    cacheAvatarUrl(account.avatarUrl)
  } finally {
    service.deleteLocalFile(photo)
  }
}

/** The user's large avatar. A press offers to change or remove the photo. */
export function AvatarEditor() {
  const { t } = useTranslation()
  const styles = useStyles()
  const { colors } = useTheme()
  const { files } = useServices()
  const account = useAccount().data
  const change = useMutation({
    mutationFn: (source: FileSource | null) =>
      source ? replaceAvatar(files, source) : deleteAvatar(),
    onError: showErrorToast,
  })
  if (!account) return null

  const showAvatarMenu = () =>
    showMenu({
      title: t('files.avatar.title'),
      actions: [
        ...FILE_SOURCES.map(
          ({ source, icon }) =>
            source !== 'documents' && {
              label: t(`files.avatar.${source}`),
              icon,
              onPress: () => change.mutate(source),
            },
        ),
        account.avatarUrl !== null && {
          label: t('files.avatar.remove'),
          icon: Trash,
          isDestructive: true,
          onPress: () => change.mutate(null),
        },
      ],
    })

  return (
    <Touchable
      aria-label={t('files.avatar.change')}
      aria-busy={change.isPending}
      onPress={change.isPending ? undefined : showAvatarMenu}
      requiresConnection
    >
      <Avatar person={account} size="lg" />
      {change.isPending && <ActivityIndicator color={colors.text} style={styles.spinner} />}
      <View style={styles.badge}>
        <Icon icon={Camera} color="onTone" size="xs" />
      </View>
    </Touchable>
  )
}

const useStyles = createStyles(({ colors }) => ({
  spinner: { ...StyleSheet.absoluteFill, borderRadius: radius.pill, backgroundColor: colors.glass },
  badge: {
    position: 'absolute',
    right: -spacing.xxs,
    bottom: -spacing.xxs,
    padding: spacing.xs,
    borderRadius: radius.pill,
    borderWidth: size.underline,
    borderColor: colors.card,
    backgroundColor: colors.primary,
  },
}))
