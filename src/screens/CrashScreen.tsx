import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar } from 'react-native';
import { ActionButton } from '../components/shared/ActionButton';
import { BottomBar } from '../components/shared/BottomBar';
import { MessageView } from '../components/shared/MessageView';
import { ScrollContent } from '../components/shared/ScrollContent';
import { StatusBarSpacer } from '../components/shared/StatusBarSpacer';
import { useColors } from '../hooks/useColors';

interface CrashScreenProps {
  /** `load`: device storage could not be read. `render`: a screen threw an error. */
  cause: 'load' | 'render';
  onRetry: () => void;
}

/** Needs neither the runtime nor the navigator, since either may be what failed. */
export const CrashScreen = ({
  cause,
  onRetry,
}: CrashScreenProps): ReactElement => {
  const colors = useColors();
  const { t } = useTranslation();
  return (
    <>
      <StatusBar barStyle={colors.isDark ? 'light-content' : 'dark-content'} />
      <StatusBarSpacer />
      <ScrollContent>
        <MessageView
          icon={LifeBuoy}
          title={t(`crash.${cause}.title`)}
          body={t(`crash.${cause}.body`)}
        />
      </ScrollContent>
      <BottomBar>
        <ActionButton
          label={t('common.tryAgain')}
          icon={RotateCw}
          onPress={onRetry}
        />
      </BottomBar>
    </>
  );
};
