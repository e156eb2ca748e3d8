import type { ReactNode } from 'react';
import { getSeriesStyle } from '../../../components/charts/series';
import { SeriesMarker } from '../../../components/charts/SeriesMarker';
import { Column, Row } from '../../../components/layout/Flex';
import { useIsLargeText } from '../../../components/layout/useIsLargeText';
import type { School } from '../../../domain/dataset/types';

interface SchoolColumnsProps {
  schools: School[];
  renderCell(school: School, index: number): ReactNode;
}

/** One cell per school under the column headers. With large text, one line each with its marker. */
export function SchoolColumns({ schools, renderCell }: SchoolColumnsProps): ReactNode {
  const isStacked = useIsLargeText();
  const cells = schools.map((school, index) => (
    <Row key={school.id} fill={!isStacked}>
      {isStacked && <SeriesMarker {...getSeriesStyle(index)} />}
      <Column fill gap="xs">
        {renderCell(school, index)}
      </Column>
    </Row>
  ));
  return isStacked ? (
    <Column gap="xs">{cells}</Column>
  ) : (
    <Row gap="xs" alignTop>
      {cells}
    </Row>
  );
}
