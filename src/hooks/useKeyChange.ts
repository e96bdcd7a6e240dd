import { useTranslation } from 'react-i18next';
import { showToast } from '../utils/showToast';

type ChangeKey = (change: () => Promise<void>, onSuccess?: () => void) => void;

/** Returns a function that runs a change of the sync key and reports a failure to the user. */
export const useKeyChange = (): ChangeKey => {
  const { t } = useTranslation();
  return (change, onSuccess) => {
    change().then(onSuccess, () => showToast({ message: t('link.failed') }));
  };
};
