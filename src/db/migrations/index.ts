import { CREATE_LOG_TABLES } from './001-log';

/** Entry N upgrades schema version N to N + 1. Append only: a released migration never changes. */
export const MIGRATIONS: readonly string[] = [CREATE_LOG_TABLES];
