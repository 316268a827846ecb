import {useNavigation} from '@react-navigation/native';
import {useToast} from '@providers/ToastProvider';

/** Returns a function that shows a success message and closes the screen. */
export function useCloseWithToast() {
  const navigation = useNavigation();
  const showToast = useToast();

  return function closeWithToast(message) {
    showToast(message);
    // If the user left during the request, goBack would close another screen.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  };
}
