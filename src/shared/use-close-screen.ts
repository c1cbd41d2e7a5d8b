import { useNavigation } from 'expo-router';

/** Returns a function that closes the current screen. A repeated call closes no further screen. */
export function useCloseScreen(): () => void {
  const navigation = useNavigation();
  return () => {
    if (navigation.isFocused()) navigation.goBack();
  };
}
