import { CommonActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { Keyboard } from 'react-native';
import type { StackParamList } from '../types/navigation';
import { useRuntime } from './useRuntime';

type OpenScreen = <Name extends keyof StackParamList>(
  name: Name,
  params?: StackParamList[Name],
) => void;

/**
 * Returns a function that shows a screen directly above the List, in place of
 * any other. A replaced screen with unsaved changes asks first.
 */
export const useOpenScreen = (): OpenScreen => {
  const navigation = useNavigation();
  const { listView } = useRuntime();
  return useCallback(
    (name, params) => {
      if (name !== 'List') {
        Keyboard.dismiss();
        listView.getState().setEditing(false);
      }
      navigation.dispatch(state => {
        const [listRoute] = state.routes;
        const routes =
          name === 'List' ? [listRoute] : [listRoute, { name, params }];
        return CommonActions.reset({
          ...state,
          routes,
          index: routes.length - 1,
        });
      });
    },
    [navigation, listView],
  );
};
