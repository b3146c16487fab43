export const PDF_MESSAGES = { en: {}, id: {} };
