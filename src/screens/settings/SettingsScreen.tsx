import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StaggeredEntrance } from '../../components/animations/StaggeredEntrance';
import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { LinkCard } from '../../components/common/LinkCard';
import { StorageProblemNotice } from '../../components/feedback/StorageProblemNotice';
import { PageHeader } from '../../components/layout/PageHeader';
import { Screen } from '../../components/layout/Screen';
import { ScreenScrollView } from '../../components/layout/ScreenScrollView';
import { APP_VERSION } from '../../constants/app';
import { useTranslation } from '../../store/TranslationContext';
import { useStoredValue } from '../../store/useStoredValue';
import type { StackNavigation } from '../../types/navigation';
import { DatasetCard } from './components/DatasetCard';
import { DeleteAllButton } from './components/DeleteAllButton';
import { PreferencesCard } from './components/PreferencesCard';

export function SettingsScreen(): ReactNode {
  const navigation = useNavigation<StackNavigation>();
  const { common, settings, tags } = useTranslation().strings;
  const tagCount = useStoredValue('tags').length;
  return (
    <Screen>
      <ScreenScrollView>
        <PageHeader title={common.tabs.settings} subtitle={settings.subtitle} />
        <StorageProblemNotice />
        <StaggeredEntrance index={0}>
          <PreferencesCard />
          <LinkCard
            icon="tag-multiple-outline"
            title={tags.title}
            subtitle={tags.tagCount(tagCount)}
            onPress={() => navigation.navigate('tags')}
          />
        </StaggeredEntrance>
        <StaggeredEntrance index={1}>
          <DatasetCard />
          <LinkCard
            icon="book-open-variant-outline"
            title={settings.sourcesTitle}
            onPress={() => navigation.navigate('sources')}
          />
        </StaggeredEntrance>
        <StaggeredEntrance index={2}>
          <Card title={settings.privacyTitle}>
            <AppText>{settings.privacyBody}</AppText>
            <DeleteAllButton />
          </Card>
          <LinkCard
            icon="license"
            title={settings.licensesTitle}
            onPress={() => navigation.navigate('licenses')}
          />
          <AppText variant="caption" color="muted" align="center">
            {settings.appVersion(APP_VERSION)}
          </AppText>
        </StaggeredEntrance>
      </ScreenScrollView>
    </Screen>
  );
}
