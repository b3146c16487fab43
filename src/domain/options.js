export const TEMPLATE_IDS = ['classic', 'table', 'compact'];
export const REPORT_STATUSES = ['draft', 'final'];
export const ATTACHMENT_KINDS = ['photo', 'pdf'];
export const NOTE_SOURCES = ['typed', 'voice', 'scan'];
export const ABSENCE_KINDS = ['sick', 'leave', 'permission', 'holiday'];
export const PAPER_SIZE_IDS = ['a4', 'f4', 'letter'];
export const THEME_MODES = ['system', 'light', 'dark'];
export const LANGUAGE_SETTINGS = ['system', 'en', 'id'];
export const ISO_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

/** Decimal megabytes, the stricter reading of a portal's limit. null means no limit. */
export const MAX_PDF_BYTES_OPTIONS = [10_000_000, 5_000_000, 2_000_000, null];
export const EXPORT_FILE_TYPES = ['pdf', 'excel'];
export const PHOTO_PLACEMENTS = ['withDay', 'appendix', 'none'];
export const LETTERHEAD_KINDS = ['none', 'text', 'image'];
export const SIGNER_SIDES = ['right', 'left'];
