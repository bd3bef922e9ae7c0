import { getErrorMessage } from '../services/api/errorMessages';
import { useToast } from './useToast';

/** Returns a function that shows why a request failed, for use as `request.catch(showError)`. */
export function useErrorToast(): (error: unknown) => void {
  const showToast = useToast();
  return error => showToast(getErrorMessage(error), 'error');
}
