import { useState } from 'react'

/** Keeps returning the last value after it becomes null, so a sheet has content while it closes. */
export function useLastDefinedValue<Value extends object>(value: Value | null): Value | null {
  const [lastValue, setLastValue] = useState(value)
  if (value !== null && value !== lastValue) setLastValue(value)
  return value ?? lastValue
}
