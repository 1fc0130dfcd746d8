import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ListCard } from '../components/Card';
import { ListRow } from '../components/ListRow';
import { Screen, ScreenScrollView } from '../components/Screen';
import { ScreenHeader } from '../components/ScreenHeader';
import { Section } from '../components/Section';
import { Text } from '../components/Text';
import { AppIcon } from '../features/settings/AppIcon';
import { TmdbAttribution } from '../features/settings/TmdbAttribution';
import type { SettingsRoutes } from '../navigation/routes';
import { useServices } from '../state/hooks';

const FONT_NAMES = ['Space Grotesk', 'Geist', 'Geist Mono'];

export function AboutScreen({
  navigation,
}: NativeStackScreenProps<SettingsRoutes, 'About'>): ReactElement {
  const { t } = useTranslation();
  const { device } = useServices();
  return (
    <Screen>
      <ScreenHeader title={t('settings.about.label')} onBack={navigation.goBack} isCentered />
      <ScreenScrollView tabIndex={0}>
        <View style={styles.identity}>
          <AppIcon />
          <Text variant="title">{t('settings.about.appName')}</Text>
          <Text color="textSecondary" align="center">
            {t('settings.about.tagline')}
          </Text>
          <Text selectable variant="caption" color="textSecondary">
            {t('settings.about.version', { version: device.appVersion })}
          </Text>
        </View>
        <Section title={t('settings.about.catalog')}>
          <TmdbAttribution />
        </Section>
        <Section title={t('settings.about.credits')}>
          <ListCard>
            {FONT_NAMES.map((name) => (
              <ListRow key={name} label={name} value={t('settings.about.fontLicense')} />
            ))}
            <ListRow label="Lucide" value={t('settings.about.iconLicense')} />
          </ListCard>
        </Section>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: 6, paddingVertical: 12 },
});
