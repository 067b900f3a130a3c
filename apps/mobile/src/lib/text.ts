/** Counts Unicode code points, as the server does. `String.length` counts UTF-16 units. */
export function countCodePoints(text: string): number {
  return Array.from(text).length
}

export function getInitials(name: string, maxCount: number): string {
  return name
    .trim()
    .split(/\s+/)
    .slice(0, maxCount)
    .map((word) => Array.from(word)[0])
    .join('')
    .toUpperCase()
}

/** Joins the parts of a caption, leaving out those that are absent. */
export function joinCaption(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ')
}
