import { useNavigation } from '@react-navigation/native';

/** Returns a function that opens `screenName`, and resolves when the calling screen is focused again. */
export function useOpenScreen() {
  const navigation = useNavigation();

  return (screenName: 'Purchase' | 'SubjectEditor') =>
    new Promise<void>(resolve => {
      const unsubscribe = navigation.addListener('focus', () => {
        unsubscribe();
        resolve();
      });
      navigation.navigate(screenName);
    });
}
