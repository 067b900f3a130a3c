import { buildMessage, buildPerson } from '../../../dev/testing/chat-rows'
import { listEntries } from './list-entries'
import { completeMention, findMentionQuery, splitSegments } from './message-text'

const listTexts = (kind, body, mentions = []) =>
  splitSegments(body, mentions).flatMap((segment) => (segment.kind === kind ? segment.text : []))

it.each([
  ['See https://example.com/a?b=1.', ['https://example.com/a?b=1']],
  ['(at http://example.com/a)', ['http://example.com/a']],
  ['https://example.com/Go_(game), yes', ['https://example.com/Go_(game)']],
  ['(see (https://example.com/a_(b)).)!', ['https://example.com/a_(b)']],
  ['javascript:alert(1) and file:///notes', []],
])('finds the links of %s', (body, expected) => {
  expect(listTexts('link', body)).toEqual(expected)
})

it('prefers the longest mentioned name, and reads names as text', () => {
  const mentions = ['Ada', 'Ada (Ops)'].map((displayName) => buildPerson({ displayName }))
  expect(listTexts('mention', '@Ada (Ops) and @Ada', mentions)).toEqual(['@Ada (Ops)', '@Ada'])
})

it.each([
  ['Hi @', ''],
  ['Hi @Ada L', 'Ada L'],
  ['ada@acme', undefined],
  ['Hi @Ada Lind ', undefined],
])('finds the mention query of "%s"', (body, expected) => {
  expect(findMentionQuery(body, body.length)).toBe(expected)
})

it('completes a mention in the middle of a text', () => {
  expect(completeMention('Ask @ad today', 7, 'Ada Lind')).toBe('Ask @Ada Lind today')
})

it('groups one author’s messages within 5 minutes', () => {
  const messages = ['12:00', '12:05', '12:11'].map((time) =>
    buildMessage({ createdAt: `2026-01-05T${time}:00` }),
  )
  expect(listEntries(messages).map((entry) => entry.isFirstOfGroup)).toEqual([true, false, true])
})
