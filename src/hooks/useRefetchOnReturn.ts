import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/** Refetches when the screen is focused again. It stays mounted in another tab or under a screen. */
export function useRefetchOnReturn(refetch: () => unknown): void {
  const navigation = useNavigation();
  useEffect(() => navigation.addListener('focus', () => refetch()), [navigation, refetch]);
}
