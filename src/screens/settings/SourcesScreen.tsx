import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { Hint } from '../../components/common/Hint';
import { TableRow } from '../../components/common/TableRow';
import { Notice } from '../../components/feedback/Notice';
import { Column } from '../../components/layout/Flex';
import { StackPage } from '../../components/layout/StackPage';
import { DATA_SOURCES } from '../../constants/dataSources';
import { useServices } from '../../store/ServicesContext';
import { useTranslation } from '../../store/TranslationContext';

export function SourcesScreen(): ReactNode {
  const { interpolatedYears } = useServices().catalog.meta;
  const { settings } = useTranslation().strings;
  return (
    <StackPage title={settings.sourcesTitle}>
      <Notice message={settings.sourcesIntro} />
      <Card title={settings.limitsTitle}>
        {settings.limits.map(limit => (
          <AppText key={limit}>{limit}</AppText>
        ))}
        {interpolatedYears.length > 0 && (
          <AppText>{settings.interpolatedYears(interpolatedYears.join(', '))}</AppText>
        )}
      </Card>
      <Card title={settings.creditsTitle} gap="sm">
        <Hint>{settings.creditsHint}</Hint>
        <View>
          {DATA_SOURCES.map(({ content, name, license }) => (
            <TableRow key={name}>
              <Column fill gap="xxs">
                <AppText variant="bodyStrong" selectable>
                  {name}
                </AppText>
                <Hint>{settings.sourceContents[content]}</Hint>
                {license !== null && (
                  <AppText variant="caption" selectable>
                    {license}
                  </AppText>
                )}
              </Column>
            </TableRow>
          ))}
        </View>
      </Card>
    </StackPage>
  );
}
