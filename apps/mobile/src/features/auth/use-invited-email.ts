import { useEffect } from 'react'
import { useLinkedInvite } from '../invites/queries'

type EmailForm = {
  getValues(name: 'email'): string
  setValue(name: 'email', value: string): void
}

/** Fills an empty email field with the address of the invite whose link was opened. */
export function useInvitedEmail({ getValues, setValue }: EmailForm): void {
  const email = useLinkedInvite().data?.email
  useEffect(() => {
    if (email && !getValues('email')) setValue('email', email)
  }, [email, getValues, setValue])
}
