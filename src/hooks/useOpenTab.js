import {StackActions, useNavigation} from '@react-navigation/native';
import {ROUTES} from '@constants/routes';

/** Returns a function that opens an admin tab from any admin screen. */
export function useOpenTab() {
  const navigation = useNavigation();
  return (screen, params) =>
    navigation.dispatch(StackActions.popTo(ROUTES.adminTabs, {screen, params}));
}
