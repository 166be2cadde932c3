import type { LogRecord, RecordType } from '@/domain/records/logRecord';
import type { RecordVersion } from '@/domain/records/recordVersion';

import type { SqlExecutor } from './database';

/** The current version of a queued record. */
export interface OutboxEntry extends RecordVersion {
  type: RecordType;
  id: string;
}

export function listOutboxEntries(executor: SqlExecutor, limit: number): Promise<OutboxEntry[]> {
  return executor.selectRows<OutboxEntry>(
    `SELECT type, id, updated_at AS updatedAt, payload
     FROM outbox CROSS JOIN records USING (type, id) ORDER BY outbox.type, outbox.id LIMIT ?`,
    [limit],
  );
}

export function convertOutboxEntry({ payload, ...entry }: OutboxEntry): LogRecord {
  return { ...entry, value: payload === null ? null : JSON.parse(payload) };
}

/** Removes exactly these versions: a record that changed during its upload stays queued. */
export function removeOutboxEntries(executor: SqlExecutor, entries: readonly OutboxEntry[]) {
  return executor.runStatement(
    `DELETE FROM outbox WHERE (type, id) IN (
       SELECT records.type, records.id FROM json_each(?) AS pushed
       CROSS JOIN records ON records.type = pushed.value ->> 0 AND records.id = pushed.value ->> 1
       WHERE updated_at = pushed.value ->> 2 AND payload IS pushed.value ->> 3)`,
    [
      JSON.stringify(
        entries.map((entry) => [entry.type, entry.id, entry.updatedAt, entry.payload]),
      ),
    ],
  );
}
