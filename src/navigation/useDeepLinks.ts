import { getStateFromPath } from '@react-navigation/native';
import { useEffect } from 'react';
import { useOpenScreen } from '../hooks/useOpenScreen';
import { useRuntime } from '../hooks/useRuntime';

const URL_PREFIX = /^hereabouts:\/\//i;
const LINK_PATHS = { screens: { here: 'here', add: 'add', link: 'link' } };

/** Any app can open these links, so none of them changes the list without a tap. */
export const useDeepLinks = (): void => {
  const { services, listView } = useRuntime();
  const openScreen = useOpenScreen();

  useEffect(
    () =>
      services.system.subscribeToLinks(url => {
        const path = url.replace(URL_PREFIX, '');
        const route = getStateFromPath(path, LINK_PATHS)?.routes[0];
        const { text, code } = (route?.params ?? {}) as Record<string, unknown>;

        if (route?.name === 'here') {
          openScreen('Nearby');
        } else if (route?.name === 'link') {
          openScreen('LinkDevice', { code: String(code ?? '') });
        } else if (route?.name === 'add') {
          openScreen('List');
          const { draftText, setDraftText, setEditing } = listView.getState();
          setDraftText([draftText, text].filter(Boolean).join(', '));
          setEditing(true);
        }
      }),
    [services, listView, openScreen],
  );
};
