import type { Person } from '../people/queries'

/** `start` is the segment's offset in the text. */
export type Segment = { kind: 'text' | 'link' | 'mention'; text: string; start: number }

const LINK_PATTERN = '[hH][tT][tT][pP][sS]?://[^\\s<>"“”、。，\\u202A-\\u202E\\u2066-\\u2069]+'
const TRAILING_PUNCTUATION = new Set(".,;:!?'’]")
const MENTION_QUERY_PATTERN = /(?:^|\s)@((?:[^\s@]{1,30}(?: [^\s@]{0,30})?)?)$/

const escapePattern = (text: string) => text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')
const countCharacter = (text: string, character: string) => text.split(character).length - 1

/** Drops the sentence's punctuation after a link, and a parenthesis that the link did not open. */
function trimLink(link: string): string {
  let extraParenthesisCount = countCharacter(link, ')') - countCharacter(link, '(')
  for (let end = link.length; ; end -= 1) {
    const character = link.charAt(end - 1)
    if (character === ')' && extraParenthesisCount > 0) extraParenthesisCount -= 1
    else if (!TRAILING_PUNCTUATION.has(character)) return link.slice(0, end)
  }
}

/** Splits a body into plain text, http(s) links and mentions. */
export function splitSegments(body: string, mentions: Person[]): Segment[] {
  const mentionPatterns = mentions
    .map(({ displayName }) => `@${escapePattern(displayName)}`)
    .sort((first, second) => second.length - first.length)
  const segments: Segment[] = []
  let offset = 0

  function addSegment(kind: Segment['kind'], text: string) {
    if (text) segments.push({ kind, text, start: offset })
    offset += text.length
  }

  for (const match of body.matchAll(
    new RegExp([LINK_PATTERN, ...mentionPatterns].join('|'), 'g'),
  )) {
    addSegment('text', body.slice(offset, match.index))
    if (match[0].startsWith('@')) addSegment('mention', match[0])
    else addSegment('link', trimLink(match[0]))
  }
  addSegment('text', body.slice(offset))
  return segments
}

/** The partial name between an `@` and the cursor, or undefined if no mention is being typed. */
export function findMentionQuery(body: string, cursorIndex: number): string | undefined {
  return MENTION_QUERY_PATTERN.exec(body.slice(0, cursorIndex))?.[1]
}

/** Replaces the partial name before the cursor with `displayName`. */
export function completeMention(body: string, cursorIndex: number, displayName: string): string {
  const nameIndex = body.slice(0, cursorIndex).lastIndexOf('@') + 1
  return `${body.slice(0, nameIndex)}${displayName} ${body.slice(cursorIndex).replace(/^ /, '')}`
}
