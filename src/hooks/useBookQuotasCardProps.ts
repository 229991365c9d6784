import { useNavigation } from '@react-navigation/native';
import { useToday } from '../context/TodayContext';
import { useCoverLookup } from './useCoverLookup';

/** Returns the props that connect a `BookQuotasCard` to the store and the navigator. */
export function useBookQuotasCardProps() {
  const navigation = useNavigation();

  return {
    today: useToday(),
    getCover: useCoverLookup(),
    onOpen: (bookId: string) => navigation.navigate('BookDetail', { bookId }),
    onLog: (bookId: string) => navigation.navigate('LogProgress', { bookId }),
  };
}
