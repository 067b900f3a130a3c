/** Returns the fields of `next` that differ from `previous`, so a PATCH overwrites no others. */
export function pickChangedFields<Fields extends object>(
  previous: { [Name in keyof Fields]?: unknown },
  next: Fields,
): Partial<Fields> {
  const isChanged = ([name, value]: [string, unknown]) =>
    JSON.stringify(value) !== JSON.stringify(previous[name as keyof Fields])
  return Object.fromEntries(Object.entries(next).filter(isChanged)) as Partial<Fields>
}
