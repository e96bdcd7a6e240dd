import KeyRound from 'lucide-react-native/icons/key-round';
import Lock from 'lucide-react-native/icons/lock';
import MapPin from 'lucide-react-native/icons/map-pin';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Watch from 'lucide-react-native/icons/watch';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Footnote } from '../../components/settings/Footnote';
import { AppText } from '../../components/shared/AppText';
import { Card } from '../../components/shared/Card';
import { IconTile } from '../../components/shared/IconTile';
import { MessageView } from '../../components/shared/MessageView';
import { ScrollScreen } from '../../components/shared/ScrollScreen';
import { useColors } from '../../hooks/useColors';
import { spacing } from '../../theme/layout';

const TOPICS = [
  { key: 'device', icon: Smartphone },
  { key: 'server', icon: Lock },
  { key: 'key', icon: KeyRound },
  { key: 'location', icon: MapPin },
  { key: 'watch', icon: Watch },
] as const;

export const PrivacyScreen = (): ReactElement => {
  const colors = useColors();
  const { t } = useTranslation();
  return (
    <ScrollScreen title={t('privacy.title')}>
      <View style={styles.intro}>
        <MessageView
          illustration={
            <IconTile
              icon={ShieldCheck}
              accent={colors.success}
              size={72}
              isRound
            />
          }
          title={t('privacy.headline')}
          body={t('privacy.intro')}
        />
      </View>
      <Card>
        {TOPICS.map(({ key, icon }) => (
          <View key={key} style={styles.topic}>
            <IconTile icon={icon} accent={colors.brand} />
            <View style={styles.text}>
              <AppText role="heading" variant="action">
                {t(`privacy.${key}.title`)}
              </AppText>
              <AppText variant="note" isSecondary>
                {t(`privacy.${key}.body`)}
              </AppText>
            </View>
          </View>
        ))}
      </Card>
      <Footnote text={t('privacy.credit')} />
    </ScrollScreen>
  );
};

const styles = StyleSheet.create({
  intro: { paddingBottom: spacing.xl },
  topic: { flexDirection: 'row', gap: spacing.m, padding: spacing.m },
  text: { flex: 1, gap: 2 },
});
