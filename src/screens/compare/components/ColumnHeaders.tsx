import intersection from 'lodash-es/intersection';
import partition from 'lodash-es/partition';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { getSeriesStyle } from '../../../components/charts/series';
import { SeriesMarker } from '../../../components/charts/SeriesMarker';
import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { IconButton } from '../../../components/common/IconButton';
import { RowPressable } from '../../../components/common/RowPressable';
import { Column, Row } from '../../../components/layout/Flex';
import { useSchoolActions } from '../../../components/schools/useSchoolActions';
import { RADII, SPACING } from '../../../constants/layout';
import type { School } from '../../../domain/dataset/types';
import { getFullSchoolName, getProgrammeDetails, joinDetails } from '../../../i18n/descriptions';
import { useServices } from '../../../store/ServicesContext';
import { useTheme } from '../../../store/ThemeContext';
import { useTranslation } from '../../../store/TranslationContext';

interface ColumnHeadersProps {
  schools: School[];
  /** Lists the schools one below the other, with their text in full. */
  isStacked?: boolean;
}

/** Side by side, the text is truncated to leave room below. The chart legend has it in full. */
export function ColumnHeaders({ schools, isStacked }: ColumnHeadersProps): ReactNode {
  const { comparisonStore } = useServices();
  const { colors } = useTheme();
  const { strings } = useTranslation();
  const { openSchool } = useSchoolActions();
  const limitLines = (lineCount: number): number | undefined => (isStacked ? undefined : lineCount);

  /** Details that another programme of the same school shares go last, where truncation cuts. */
  function describeProgramme(school: School): string {
    const namesakes = schools.filter(other => other.name === school.name);
    const sharedDetails = intersection(
      ...namesakes.map(other => getProgrammeDetails(other, strings)),
    );
    return joinDetails(
      partition(
        getProgrammeDetails(school, strings),
        detail => !sharedDetails.includes(detail),
      ).flat(),
    );
  }

  return (
    <Column gap="xs" style={!isStacked && styles.row}>
      {schools.map((school, index) => {
        const seriesStyle = getSeriesStyle(index);
        const fullName = getFullSchoolName(school, strings);
        return (
          <Card
            key={school.id}
            testID={`compare-${school.id}`}
            padding="none"
            gap="none"
            style={[
              styles.card,
              !isStacked && styles.column,
              { borderTopColor: colors[seriesStyle.color] },
            ]}
          >
            <Row gap="none" spaceBetween style={styles.controls}>
              <SeriesMarker {...seriesStyle} />
              <IconButton
                icon="close"
                label={strings.compare.remove(fullName)}
                onPress={() => comparisonStore.removeSchool(school.id)}
              />
            </Row>
            <RowPressable
              aria-label={fullName}
              onPress={() => openSchool(school)}
              style={styles.identity}
            >
              <AppText variant="smallStrong" numberOfLines={limitLines(4)}>
                {school.name}
              </AppText>
              <AppText variant="small" color="muted" numberOfLines={limitLines(1)}>
                {school.district}
              </AppText>
              <AppText variant="small" color="muted" numberOfLines={limitLines(1)}>
                {school.cityName}
              </AppText>
              <AppText variant="small" color="muted" numberOfLines={limitLines(2)}>
                {describeProgramme(school)}
              </AppText>
            </RowPressable>
          </Card>
        );
      })}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingHorizontal: SPACING.sm, paddingBottom: SPACING.sm },
  column: { flex: 1 },
  card: { borderTopWidth: 3, borderRadius: RADII.control },
  controls: { paddingLeft: SPACING.xs, marginVertical: -SPACING.xs },
  identity: { flexGrow: 1, paddingLeft: 6, paddingRight: SPACING.xxs, paddingBottom: SPACING.sm },
});
