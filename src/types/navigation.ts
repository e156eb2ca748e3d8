import type { NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

export type TabParamList = {
  calculate: undefined;
  search: undefined;
  list: undefined;
  settings: undefined;
};

export type StackParamList = {
  tabs: NavigatorScreenParams<TabParamList>;
  school: { schoolId: string };
  compare: undefined;
  listCheck: undefined;
  tags: undefined;
  sources: undefined;
  licenses: undefined;
};

export type StackNavigation = NativeStackNavigationProp<StackParamList>;

export type StackScreenProps<Route extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  Route
>;
