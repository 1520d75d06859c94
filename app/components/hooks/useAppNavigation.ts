import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

import type { StackParams } from '@app/routes';

export function useAppNavigation(): NativeStackNavigationProp<StackParams> {
  return useNavigation();
}

/** The function goes back once, also after a double tap. */
export function useCloseScreen(): () => void {
  const navigation = useAppNavigation();
  return () => {
    if (navigation.isFocused()) navigation.goBack();
  };
}
