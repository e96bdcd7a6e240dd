import MapPin from 'lucide-react-native/icons/map-pin';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyList } from '../../components/list/EmptyList';
import { GroupedList } from '../../components/list/GroupedList';
import { ListHeader } from '../../components/list/ListHeader';
import { SuggestionBar } from '../../components/list/SuggestionBar';
import { ActionButton } from '../../components/shared/ActionButton';
import { ScreenLayout } from '../../components/shared/ScreenLayout';
import { buildListRows } from '../../domain/listRows';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { useSettledItems } from '../../hooks/useSettledItems';

export const ListScreen = (): ReactElement => {
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  const items = useSettledItems();
  const rows = useMemo(() => buildListRows(items), [items]);
  const openCount = items.filter(item => item.status === 'open').length;

  return (
    <ScreenLayout
      hasColoredHeader
      header={<ListHeader openCount={openCount} />}
      footer={
        <>
          <SuggestionBar items={items} />
          <ActionButton
            label={t('nearby.title')}
            icon={MapPin}
            onPress={() => openScreen('Nearby')}
          />
        </>
      }
    >
      {rows.length === 0 ? <EmptyList /> : <GroupedList rows={rows} />}
    </ScreenLayout>
  );
};
