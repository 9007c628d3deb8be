import { useNavigation } from '@react-navigation/native';
import type { TabRoutes } from '../navigation/routes';

/** Returns a function that closes the inner screens and shows a tab. */
export function useOpenTab(): (screen: keyof TabRoutes) => void {
  const navigation = useNavigation();
  return screen => navigation.navigate('Tabs', { screen }, { pop: true });
}
