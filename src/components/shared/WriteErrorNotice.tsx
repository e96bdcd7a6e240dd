import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useColors } from '../../hooks/useColors';
import { useRuntime } from '../../hooks/useRuntime';
import { NoticeBanner } from './NoticeBanner';

export const WriteErrorNotice = (): ReactElement | null => {
  const { writeStatus } = useRuntime().persistence;
  const hasWriteError = useStore(writeStatus, state => state.hasWriteError);
  const colors = useColors();
  const { t } = useTranslation();
  return hasWriteError ? (
    <NoticeBanner
      icon={TriangleAlert}
      accent={colors.danger}
      title={t('notice.writeErrorTitle')}
      body={t('notice.writeErrorBody')}
    />
  ) : null;
};
