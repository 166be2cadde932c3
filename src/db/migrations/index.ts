import { CREATE_LOG_TABLES } from './001-log';
import { CREATE_SYNC_TABLES } from './002-sync';

/** Entry N upgrades schema version N to N + 1. Append only: a released migration never changes. */
export const MIGRATIONS: readonly string[] = [CREATE_LOG_TABLES, CREATE_SYNC_TABLES];
