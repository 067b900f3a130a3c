import { fieldConstraints } from '../../lib/api'

const LIST_MARKER = /^\s*(?:[-*•]\s+|\d+[.)]\s+)?(?:\[[ x]?\]\s*)?/i
const MAX_TITLE_LENGTH = fieldConstraints.TaskCreate.title.maxLength

/** The line of `text` that holds the UTF-16 offset `cursorIndex`, without its list marker. */
export function getLineAtCursor(text: string, cursorIndex: number): string {
  const start = text.slice(0, cursorIndex).lastIndexOf('\n') + 1
  const end = text.indexOf('\n', start)
  return text
    .slice(start, end === -1 ? undefined : end)
    .replace(LIST_MARKER, '')
    .trim()
}

/** A line that is too long for a title is kept whole as the description. */
export function buildTaskText(line: string): { title: string; description?: string } {
  const codePoints = Array.from(line)
  if (codePoints.length <= MAX_TITLE_LENGTH) return { title: line }
  return { title: `${codePoints.slice(0, MAX_TITLE_LENGTH - 1).join('')}…`, description: line }
}

function countCommonLines(first: string[], second: string[]): number {
  const index = first.findIndex((line, lineIndex) => line !== second[lineIndex])
  return index === -1 ? first.length : index
}

/** Keeps every line of both texts. The lines that both start and end with appear once. */
export function mergeTexts(theirs: string, mine: string): string {
  const [theirLines, myLines] = [theirs.split('\n'), mine.split('\n')]
  const prefixCount = countCommonLines(theirLines, myLines)
  const [theirRest, myRest] = [theirLines.slice(prefixCount), myLines.slice(prefixCount)]
  const suffixCount = countCommonLines([...theirRest].reverse(), [...myRest].reverse())
  return [...theirLines.slice(0, theirLines.length - suffixCount), ...myRest].join('\n')
}
