import { useDebouncedValue } from '../../hooks/useDebouncedValue';

const EDITOR_TRANSITION_MS = 400;

/** Delays a change until the editor has slid away, so that its animation can be seen. */
export function useValueAfterTransition<Value>(value: Value): Value {
  return useDebouncedValue(value, EDITOR_TRANSITION_MS);
}
