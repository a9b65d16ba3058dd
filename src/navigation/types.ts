import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';

export type MainTabParamList = {
  Library: undefined;
  Account: undefined;
};

export type RootStackParamList = {
  SignIn: undefined;
  /** `resendTime` is in milliseconds since the Unix epoch. */
  SignInCode: { email: string; resendTime: number };
  ReadOnlyViewer: { modelId: string };
  Main: NavigatorScreenParams<MainTabParamList> | undefined;
  ModelDetail: { modelId: string };
  Viewer: { modelId: string };
  Credits: undefined;
  Formats: undefined;
};

export type RootNavigation = NativeStackNavigationProp<RootStackParamList>;
export type ScreenProps<Route extends keyof RootStackParamList> = NativeStackScreenProps<RootStackParamList, Route>;
