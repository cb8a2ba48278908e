export const BACKUP_FORMAT = 'tessera-backup';
export const BACKUP_VERSION = 1;
export const MAX_BACKUP_BYTES = 100_000_000;
