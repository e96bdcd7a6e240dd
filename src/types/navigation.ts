import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { StoreCategory } from '../domain/category';

export type StackParamList = {
  List: undefined;
  Item: { itemId: string };
  /** With `category`, the screen opens on that kind of store and takes no position. */
  Nearby: { category: StoreCategory } | undefined;
  Settings: undefined;
  Language: undefined;
  Corrections: undefined;
  RecentlyDeleted: undefined;
  LinkDevice: { code: string } | undefined;
  Privacy: undefined;
};

export type ScreenProps<Name extends keyof StackParamList> =
  NativeStackScreenProps<StackParamList, Name>;
