// Extracts the limits of request fields from the OpenAPI document, for the app's forms.

/** Returns the limits of one JSON schema, or undefined if it has none. */
function getConstraints(schema) {
  const variants = schema.anyOf ?? [schema]
  const { minLength, maxLength, maxItems, format, items } = variants[0]
  const limits = { minLength, maxLength, maxItems, format: format === 'email' ? format : undefined }
  if (Object.values(limits).every((limit) => limit === undefined)) return undefined
  const isNullable = variants.some(({ type }) => type === 'null') || undefined
  return { ...limits, isNullable, items: items && getConstraints(items) }
}

function mapDefinedValues(object, mapValue) {
  const entries = Object.entries(object).map(([key, value]) => [key, mapValue(value)])
  const definedEntries = entries.filter(([, value]) => value !== undefined)
  return definedEntries.length > 0 ? Object.fromEntries(definedEntries) : undefined
}

/** Returns limits by schema name and field name. */
export function listFieldConstraints(document) {
  return mapDefinedValues(document.components.schemas, ({ properties = {} }) =>
    mapDefinedValues(properties, getConstraints),
  )
}
