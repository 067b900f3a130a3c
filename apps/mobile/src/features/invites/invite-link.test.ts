import { parseInviteLink } from './invite-link'

it.each([
  ['liaise://invite?server=https%3A%2F%2Fa.test%2F&token=a-b_', 'https://a.test'],
  ['https://a.test/invite?token=a-b_', 'https://a.test'],
  ['https://A.test:8443/liaise/invite/?token=a-b_#top', 'https://a.test:8443/liaise'],
  ['Join Acme on Liaise: <https://a.test/invite?token=a-b_>. See you!', 'https://a.test'],
  ['Open https://a.test/invite?token=a-b_.', 'https://a.test'],
  ['https://a.test/invite?token=a-b_&server=https://b.test', 'https://a.test'],
])('parses %s', (text, serverUrl) => {
  expect(parseInviteLink(text)).toEqual({ serverUrl, token: 'a-b_' })
})

it.each([
  '',
  'https://a.test/invite',
  'https://a.test/reset-password?token=abc',
  'https://a.test/disinvite?token=abc',
  'liaise://invite?token=abc',
  'liaise://invite?server=ftp://a.test&token=abc',
])('returns null for "%s"', (text) => {
  expect(parseInviteLink(text)).toBeNull()
})
