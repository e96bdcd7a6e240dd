import Pencil from 'lucide-react-native/icons/pencil';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import X from 'lucide-react-native/icons/x';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { CardList } from '../../components/settings/CardList';
import { ActionButton } from '../../components/shared/ActionButton';
import { ConfirmSheet } from '../../components/shared/ConfirmSheet';
import { IconButton } from '../../components/shared/IconButton';
import { ItemTile } from '../../components/shared/ItemTile';
import { MessageView } from '../../components/shared/MessageView';
import { RowContent } from '../../components/shared/RowContent';
import { ScreenLayout } from '../../components/shared/ScreenLayout';
import { TopBar } from '../../components/shared/TopBar';
import { getListedCategories } from '../../domain/itemQueries';
import { getActiveOverrides } from '../../domain/overrides';
import type { UserOverride } from '../../domain/records';
import { useColors } from '../../hooks/useColors';
import { useRuntime } from '../../hooks/useRuntime';
import { showToast } from '../../utils/showToast';

export const CorrectionsScreen = (): ReactElement => {
  const { list, records } = useRuntime();
  const colors = useColors();
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const overrideIndex = useStore(records, state => state.overrides);
  const overrides = useMemo(
    () =>
      getActiveOverrides(overrideIndex).sort((a, b) =>
        a.name.localeCompare(b.name),
      ),
    [overrideIndex],
  );

  const renderOverride = (override: UserOverride): ReactElement => {
    const { name, normName } = override;
    const categories = getListedCategories(override);
    return (
      <RowContent
        leading={<ItemTile category={categories[0]} />}
        title={name}
        detail={categories.map(value => t(`category.${value}`)).join(' · ')}
        trailing={
          <IconButton
            label={t('corrections.remove', { name })}
            icon={X}
            variant="plain"
            onPress={() => {
              list.removeOverrides([normName]);
              showToast({ message: t('toast.correctionRemoved', { name }) });
            }}
          />
        }
      />
    );
  };

  return (
    <ScreenLayout
      header={<TopBar title={t('corrections.title')} />}
      footer={
        overrides.length > 0 && (
          <ActionButton
            label={t('corrections.reset')}
            icon={RotateCcw}
            accent={colors.danger}
            onPress={() => setIsConfirming(true)}
          />
        )
      }
    >
      <CardList
        records={overrides}
        renderRecord={renderOverride}
        emptyMessage={
          <MessageView
            icon={Pencil}
            title={t('corrections.emptyTitle')}
            body={t('corrections.emptyBody')}
          />
        }
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('corrections.resetTitle')}
          body={t('corrections.resetBody')}
          confirmLabel={t('corrections.resetConfirm')}
          isDestructive
          onConfirm={() =>
            list.removeOverrides(overrides.map(override => override.normName))
          }
          onClose={() => setIsConfirming(false)}
        />
      )}
    </ScreenLayout>
  );
};
