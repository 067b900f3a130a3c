import { randomUUID } from 'expo-crypto'
import { useRef, useState } from 'react'
import { pickChangedFields } from '../lib/forms/changes'

export type RowWriter<Fields, Row> = {
  create(fields: Fields & { id: string }): Promise<Row>
  update(id: string, changes: Partial<Fields>): Promise<Row>
}

/**
 * Returns the save function of a form. It creates a row, or sends the changes to `existingRow`.
 *
 * A new row keeps one id across attempts. After a lost response the server answers the next
 * attempt with the row that it stored first, so what was edited since is sent as an update.
 */
export function useSaveRow<Fields extends object, Row extends { id: string }>(
  writer: RowWriter<Fields, Row>,
  existingRow?: Row,
): (fields: Fields) => Promise<Row> {
  // The form shows the row as it was on opening, so changes are relative to that version.
  const [initialRow] = useState(existingRow)
  const [newId] = useState(() => randomUUID())
  const hasAttempted = useRef(false)

  return async (fields) => {
    if (initialRow)
      return writer.update(initialRow.id, pickChangedFields<Fields>(initialRow, fields))
    const isRepeated = hasAttempted.current
    hasAttempted.current = true
    const row = await writer.create({ ...fields, id: newId })
    return isRepeated ? writer.update(newId, fields) : row
  }
}
