// A multiline TextInput grows with its text on a phone. A <textarea> needs this rule to do so.
const style = document.createElement('style')
style.textContent = 'textarea { field-sizing: content; }'
document.head.append(style)
