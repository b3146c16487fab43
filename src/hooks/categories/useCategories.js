import { useServices } from '../../contexts/ServicesContext';
import { useQuery } from '../common/useQuery';

/** Returns the query of all categories, archived ones included. `options` are those of `useQuery`. */
export function useCategories(options) {
  return useQuery(useServices().categoryService.listCategories, options);
}
