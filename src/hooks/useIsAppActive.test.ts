import { renderHook } from '@testing-library/react-native';
import { useLayoutEffect } from 'react';

import { emitAppState } from '../../test/emitAppState';
import { useIsAppActive } from './useIsAppActive';

test('an activation between the first render and the subscription is not missed', () => {
  emitAppState('inactive');

  const { result } = renderHook(() => {
    useLayoutEffect(() => emitAppState('active'), []);
    return useIsAppActive();
  });

  expect(result.current).toBe(true);
});
