import { buildTaskText, getLineAtCursor, mergeTexts } from './lines'

it.each([
  ['One\nTwo', 0, 'One'],
  ['One\nTwo', 3, 'One'],
  ['One\nTwo', 4, 'Two'],
  ['\nTwo', 0, ''],
  ['  - [ ] Order posters', 5, 'Order posters'],
  ['2) Order posters', 5, 'Order posters'],
  ['3.5% discount', 0, '3.5% discount'],
])('takes from %j at %i the line %j', (text, cursorIndex, expected) => {
  expect(getLineAtCursor(text, cursorIndex)).toBe(expected)
})

it('keeps a line that is too long for a title as the description', () => {
  const line = '😀'.repeat(121)
  expect(buildTaskText(line)).toEqual({ title: `${'😀'.repeat(119)}…`, description: line })
})

it.each([
  ['A\nB', 'A\nC', 'A\nB\nC'],
  ['A\nB\nZ', 'A\nC\nZ', 'A\nB\nC\nZ'],
  ['A', 'A\nB', 'A\nB'],
  ['A\nB', 'A', 'A\nB'],
  ['A', 'A', 'A'],
])('merges %j and %j into %j', (theirs, mine, expected) => {
  expect(mergeTexts(theirs, mine)).toBe(expected)
})
