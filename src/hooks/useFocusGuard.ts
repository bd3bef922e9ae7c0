import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/**
 * Returns a function that runs `callback` only if the caller's screen is focused. Use it to navigate
 * after a request: `goBack` and `replace` act on the top screen, even once the caller has closed.
 */
export function useFocusGuard(): (callback: () => void) => void {
  const navigation = useNavigation();
  return useCallback(
    callback => {
      if (navigation.isFocused()) {
        callback();
      }
    },
    [navigation],
  );
}
