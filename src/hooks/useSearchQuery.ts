import { limits } from '../services/api/limits.generated';
import { countCodePoints } from '../utils/text';
import { useDebouncedValue } from './useDebouncedValue';

/** Returns the query for a search field's `text`: debounced, trimmed, and empty if over the limit. */
export function useSearchQuery(text: string): string {
  const query = useDebouncedValue(text.trim());
  return countCodePoints(query) <= limits.searchQuery.maxLength ? query : '';
}
