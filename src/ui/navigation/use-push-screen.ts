import { StackActions, useNavigation } from '@react-navigation/native';

import type { RootStackParamList } from './routes';

type PushScreen = <Name extends keyof RootStackParamList>(
  name: Name,
  params: RootStackParamList[Name],
) => void;

/** `navigate` would replace the params of a current screen that has the same name. */
export function usePushScreen(): PushScreen {
  const navigation = useNavigation();
  return (name, params) => {
    // The first tap of a double tap has already taken the focus from this screen.
    if (navigation.isFocused()) {
      navigation.dispatch(StackActions.push(name, params));
    }
  };
}
