import { StackActions, useNavigation, useRoute } from '@react-navigation/native';

/** Returns a function that closes the caller's own screen. `goBack` would close the top one. */
export function useCloseRoute(): () => void {
  const navigation = useNavigation();
  const { key } = useRoute();
  return () =>
    navigation.dispatch(state => ({ ...StackActions.pop(), source: key, target: state.key }));
}
