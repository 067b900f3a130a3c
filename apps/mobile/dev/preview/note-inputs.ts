// On a phone a multiline input grows with its text. A browser's needs this rule to do so.
const style = document.createElement('style')
style.textContent =
  'textarea:is([aria-label="Title"], [aria-label="Note"]) { field-sizing: content }'
document.head.append(style)
