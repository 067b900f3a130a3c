import type { Screens } from '../../lib/navigation'
import { ContactFormScreen } from './contact-form-screen'
import { PartnerDetailScreen } from './partner-detail-screen'
import { PartnerFormScreen } from './partner-form-screen'
import type { Contact, Partner } from './queries'

declare module '../../lib/navigation' {
  interface RouteParams {
    PartnerDetail: { partnerId: string }
    PartnerForm: { partner?: Partner; isEditingNotes?: boolean }
    ContactForm: { partnerId: string; contact?: Contact }
  }
}

export const partnerScreens: Screens = {
  PartnerDetail: PartnerDetailScreen,
  PartnerForm: PartnerFormScreen,
  ContactForm: ContactFormScreen,
}
