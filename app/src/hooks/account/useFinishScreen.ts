import { useNavigation } from '@react-navigation/native';
import { useShowToast } from '../../context/ToastContext';

/** The returned function shows `message` and closes the screen, unless the user left it during the request. */
export function useFinishScreen(): (message: string) => void {
  const navigation = useNavigation();
  const showToast = useShowToast();
  return (message) => {
    showToast({ message });
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  };
}
