import { useEffect, useState } from 'react'
import { formatElapsedTime } from './format'

export function useElapsedTime(startedAt: string): string {
  const [now, setNow] = useState(Date.now)
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), 1000)
    return () => clearInterval(timer)
  }, [])
  return formatElapsedTime(now - Date.parse(startedAt))
}
