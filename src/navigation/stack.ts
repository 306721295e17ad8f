import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { MainStackParamList } from './types';

/** The signed-in stack. Each file in groups/ declares one area's routes and screens. */
export const Stack = createNativeStackNavigator<MainStackParamList>();

/** Screens draw their own headers. */
export const STACK_OPTIONS = { headerShown: false };
