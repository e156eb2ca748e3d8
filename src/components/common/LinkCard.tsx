import type { ReactNode } from 'react';
import { joinDetails } from '../../i18n/descriptions';
import { SpringPressable } from '../animations/SpringPressable';
import { Column, Row } from '../layout/Flex';
import { AppText } from './AppText';
import { Card } from './Card';
import { Hint } from './Hint';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';

interface LinkCardProps {
  icon: IconName;
  title: string;
  subtitle?: string;
  onPress(): void;
  testID?: string;
}

export function LinkCard({ icon, title, subtitle, onPress, testID }: LinkCardProps): ReactNode {
  return (
    <SpringPressable
      aria-label={joinDetails([title, subtitle])}
      onPress={() => onPress()}
      testID={testID}
    >
      <Card padding="md">
        <Row gap="md">
          <IconTile icon={icon} />
          <Column fill gap="xxs">
            <AppText variant="cardTitle">{title}</AppText>
            <Hint>{subtitle}</Hint>
          </Column>
          <Icon name="chevron-right" />
        </Row>
      </Card>
    </SpringPressable>
  );
}
