import { type NavigatorScreenParams, useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { RootParamList, TabName, TabParamList } from './param-lists';

export function useAppNavigation(): NativeStackNavigationProp<RootParamList> {
  return useNavigation();
}

/** Returns a function that closes any open detail screens and shows a tab with the given parameters. */
export function useOpenTab(): <Name extends TabName>(
  screen: Name,
  params?: TabParamList[Name],
) => void {
  const navigation = useAppNavigation();
  return (screen, params) =>
    navigation.navigate('Tabs', { screen, params } as NavigatorScreenParams<TabParamList>, {
      pop: true,
    });
}
