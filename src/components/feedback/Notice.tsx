import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { TONES, type Tone } from '../../constants/colors';
import { RADII, SPACING } from '../../constants/layout';
import { useTheme } from '../../store/ThemeContext';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Column, Row } from '../layout/Flex';

interface NoticeProps {
  message: string;
  title?: string;
  tone?: Extract<Tone, 'primary' | 'caution' | 'negative'>;
}

export function Notice({
  message,
  title,
  tone = 'primary',
  children,
}: PropsWithChildren<NoticeProps>): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  const textColor = tone === 'primary' ? 'text' : foreground;
  return (
    <Row alignTop style={[styles.notice, { backgroundColor: colors[background] }]}>
      <Icon
        name={tone === 'primary' ? 'information-outline' : 'alert-outline'}
        size="medium"
        color={foreground}
      />
      <Column fill gap="xs">
        {title !== undefined && (
          <AppText variant="captionStrong" color={textColor}>
            {title}
          </AppText>
        )}
        <AppText variant="caption" color={textColor}>
          {message}
        </AppText>
        {children}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { padding: SPACING.md, borderRadius: RADII.control },
});
