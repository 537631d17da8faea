import { createNavigationContainerRef } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';

import type { RootParamList } from './types';

export const Stack = createNativeStackNavigator<RootParamList>();

/** For code outside the screens, such as the handler of a tapped push. */
export const navigationRef = createNavigationContainerRef<RootParamList>();

/** For a route that renders a `SheetPanel` over the screen beneath it. */
export const sheetScreenOptions: NativeStackNavigationOptions = {
  presentation: 'transparentModal',
  animation: 'fade',
  headerShown: false,
  contentStyle: { backgroundColor: 'transparent' },
};
