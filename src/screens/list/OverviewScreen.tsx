import Store from 'lucide-react-native/icons/store';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CategoryPicker } from '../../components/nearby/CategoryPicker';
import { MessageView } from '../../components/shared/MessageView';
import { ScreenLayout } from '../../components/shared/ScreenLayout';
import { ScrollContent } from '../../components/shared/ScrollContent';
import { StatusBarSpacer } from '../../components/shared/StatusBarSpacer';
import { useOpenScreen } from '../../hooks/useOpenScreen';

/** Fills the detail pane of a wide window while nothing is selected. */
export const OverviewScreen = (): ReactElement => {
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  return (
    <ScreenLayout
      header={<StatusBarSpacer />}
      footer={
        <CategoryPicker
          onSelect={category => openScreen('Nearby', { category })}
        />
      }
    >
      <ScrollContent>
        <MessageView
          icon={Store}
          title={t('list.overviewTitle')}
          body={t('list.overviewBody')}
        />
      </ScrollContent>
    </ScreenLayout>
  );
};
