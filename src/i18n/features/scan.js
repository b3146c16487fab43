export const SCAN_MESSAGES = { en: {}, id: {} };
