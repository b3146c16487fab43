export const FILE_TYPE_ICONS = { pdf: 'file-pdf-box', excel: 'file-table-outline' };
