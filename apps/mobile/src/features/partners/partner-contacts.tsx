import Contact2 from 'lucide-react-native/icons/contact-round'
import Mail from 'lucide-react-native/icons/mail'
import Pencil from 'lucide-react-native/icons/pencil'
import Plus from 'lucide-react-native/icons/plus'
import Trash from 'lucide-react-native/icons/trash'
import UserPlus from 'lucide-react-native/icons/user-plus'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Avatar, Button, CardList, EmptyState, GuestBadge, Row } from '../../components'
import { useIsOwner } from '../../hooks/use-workspace'
import { openLink } from '../../lib/links'
import { useAppNavigation } from '../../lib/navigation'
import { requestConfirmation, showErrorToast, showMenu } from '../../stores/overlays'
import { PartnerInvites } from '../invites/partner-invites'
import { type Contact, type Partner, useContacts, useContactWriter } from './queries'

function ContactRow({ contact, partner }: { contact: Contact; partner: Partner }) {
  const { id, partnerId, name, email } = contact
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const isOwner = useIsOwner()
  const writer = useContactWriter(partnerId)
  const role = contact.userId ? 'guest' : undefined

  async function confirmDeletion() {
    const isConfirmed = await requestConfirmation({
      title: t('partners.contacts.deleteTitle', { name }),
      message: t('partners.contacts.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    })
    if (isConfirmed) await writer.delete(id).catch(showErrorToast)
  }

  function openMenu() {
    showMenu({
      title: name,
      actions: [
        {
          label: t('partners.contacts.invite'),
          icon: UserPlus,
          onPress: () => navigation.navigate('InviteForm', { partner, email }),
          requiresConnection: true,
        },
        {
          label: t('partners.contacts.write'),
          icon: Mail,
          onPress: () => openLink(`mailto:${encodeURIComponent(email).replace('%40', '@')}`),
        },
        {
          label: t('partners.contacts.edit'),
          icon: Pencil,
          onPress: () => navigation.navigate('ContactForm', { partnerId, contact }),
          requiresConnection: true,
        },
        isOwner && {
          label: t('partners.contacts.delete'),
          icon: Trash,
          onPress: confirmDeletion,
          isDestructive: true,
          requiresConnection: true,
        },
      ],
    })
  }

  return (
    <Row
      title={name}
      caption={email}
      leading={<Avatar person={{ displayName: name, avatarUrl: null, role }} />}
      trailing={role && <GuestBadge person={{ role }} />}
      onPress={openMenu}
    />
  )
}

export function PartnerContacts({ partner, header }: { partner: Partner; header: ReactNode }) {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const contacts = useContacts(partner.id)
  // An empty state would push the invites off the screen, so they then come first.
  const invites = <PartnerInvites partnerId={partner.id} />
  const addAction = {
    label: t('partners.contacts.add'),
    onPress: () => navigation.navigate('ContactForm', { partnerId: partner.id }),
    requiresConnection: true,
  }
  return (
    <CardList
      query={contacts}
      items={contacts.data}
      getKey={({ id }) => id}
      renderItem={(contact) => <ContactRow contact={contact} partner={partner} />}
      header={
        <>
          {header}
          {contacts.data?.length === 0 && invites}
        </>
      }
      empty={
        <EmptyState
          icon={Contact2}
          title={t('partners.contacts.emptyTitle')}
          message={t('partners.contacts.emptyMessage')}
          action={addAction}
        />
      }
      footer={
        <>
          {Boolean(contacts.data?.length) && (
            <Button {...addAction} variant="outline" icon={Plus} />
          )}
          {Boolean(contacts.data?.length) && invites}
        </>
      }
    />
  )
}
