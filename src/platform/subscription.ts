/** Removes the listener that a subscription added. */
export type Unsubscribe = () => void;
