export const BACKUP_MESSAGES = { en: {}, id: {} };
