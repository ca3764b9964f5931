import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { type StackNavigationProp, createStackNavigator } from '@react-navigation/stack';

import type { RootStackParamList, TabParamList } from './types';

export const Stack = createStackNavigator<RootStackParamList>();
export const Tab = createBottomTabNavigator<TabParamList>();

/** A tab passes stack actions to its parent, so this type holds in every screen. */
export function useRootNavigation() {
  return useNavigation<StackNavigationProp<RootStackParamList>>();
}
