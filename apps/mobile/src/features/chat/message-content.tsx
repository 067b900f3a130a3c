import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Button, Text, Touchable } from '../../components'
import { getErrorMessage } from '../../lib/api'
import { copyText } from '../../lib/clipboard'
import { openLink } from '../../lib/links'
import { showErrorToast } from '../../stores/overlays'
import { createStyles, fontFamily, size, spacing } from '../../theme'
import { AttachmentView } from '../files/attachment-view'
import { getPersonName } from '../people/person-name'
import { type Message, type Quote, summarizeContent } from './message'
import type { MessageActions } from './message-actions'
import { splitSegments } from './message-text'
import { ReactionPills } from './reaction-pills'

type Props = { message: Message; actions: MessageActions }

function QuoteLine({ quote, onPress }: { quote: Quote; onPress(): void }) {
  const { t } = useTranslation()
  const styles = useStyles()
  return (
    <Touchable onPress={onPress} hitSlop={spacing.md} style={styles.quote}>
      <Text variant="caption" color="muted" numberOfLines={2}>
        {quote.isDeleted
          ? t('chat.message.deleted')
          : t('chat.authoredText', {
              name: getPersonName(quote.author),
              text: summarizeContent(quote.body, quote.attachmentCount),
            })}
      </Text>
    </Touchable>
  )
}

function MessageBody({ message, actions }: Props) {
  const { t } = useTranslation()
  const styles = useStyles()
  const showMenu = () => actions.showMessageMenu(message)
  return (
    <Text
      color={message.syncState ? 'muted' : 'text'}
      accessibilityActions={[{ name: 'longpress', label: t('common.moreActions') }]}
      onAccessibilityAction={showMenu}
    >
      {splitSegments(message.body, message.mentions).map(({ kind, text, start }) => {
        if (kind === 'text') return text
        const linkProps = { onPress: () => openLink(text), onLongPress: showMenu }
        return (
          <Text
            key={start}
            color="primary"
            style={styles[kind]}
            {...(kind === 'link' && { role: 'link', ...linkProps })}
          >
            {text}
          </Text>
        )
      })}
      {message.editedAt && (
        <Text variant="caption" color="muted">
          {` ${t('chat.message.edited')}`}
        </Text>
      )}
    </Text>
  )
}

function FailureActions({ message, actions }: Props) {
  const { t } = useTranslation()
  const styles = useStyles()
  const buttonProps = { variant: 'outline', isCompact: true, style: styles.button } as const
  return (
    <>
      <Text role="alert" variant="caption" color="danger">
        {t('chat.message.failed', {
          reason: getErrorMessage(actions.writer.getFailure(message.id)),
        })}
      </Text>
      <View style={styles.wrap}>
        <Button
          {...buttonProps}
          variant="primary"
          label={t('common.retry')}
          onPress={() => actions.writer.retryFailedWrites(message.id).catch(showErrorToast)}
        />
        {message.body !== '' && (
          <Button
            {...buttonProps}
            label={t('common.copy')}
            onPress={() => copyText(message.body)}
          />
        )}
        <Button
          {...buttonProps}
          label={t('common.discard')}
          onPress={() => actions.confirmDiscard(message)}
        />
      </View>
    </>
  )
}

/** Everything of a message below its author's line. */
export function MessageContent(props: Props & { onOpenQuote(quote: Quote): void }) {
  const { message, actions, onOpenQuote } = props
  const { t } = useTranslation()
  const styles = useStyles()
  const { quote, attachments } = message
  if (message.deletedAt) {
    return (
      <Text color="muted" style={styles.deleted}>
        {t('chat.message.deleted')}
      </Text>
    )
  }
  const isGrid = attachments.filter(({ hasThumbnail }) => hasThumbnail).length > 1
  return (
    <>
      {quote && <QuoteLine quote={quote} onPress={() => onOpenQuote(quote)} />}
      {message.body !== '' && <MessageBody message={message} actions={actions} />}
      {attachments.length > 0 && (
        <View style={styles.wrap}>
          {attachments.map((file) => (
            <AttachmentView
              key={file.id}
              file={file}
              isTile={isGrid}
              onLongPress={() => actions.showMessageMenu(message)}
            />
          ))}
        </View>
      )}
      {message.reactions.length > 0 && <ReactionPills message={message} actions={actions} />}
      {message.syncState === 'failed' && <FailureActions message={message} actions={actions} />}
    </>
  )
}

const useStyles = createStyles(({ colors }) => ({
  quote: {
    marginVertical: spacing.xxs,
    paddingLeft: spacing.sm,
    borderLeftWidth: size.underline,
    borderColor: colors.primary,
  },
  button: { paddingHorizontal: spacing.md },
  link: { textDecorationLine: 'underline' },
  mention: { fontFamily: fontFamily.bold },
  deleted: { fontStyle: 'italic' },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.tight, paddingTop: spacing.xs },
}))
