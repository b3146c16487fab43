import { normalizeSearchText } from '../utils/searchText';

/** Categories whose names differ only in case, accents or spacing are one category. */
export const getCategoryKey = ({ name }) => normalizeSearchText(name).trim().replace(/\s+/g, ' ');
