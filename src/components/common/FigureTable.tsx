import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout';
import { Column, Row } from '../layout/Flex';
import { useIsLargeText } from '../layout/useIsLargeText';
import { AppText } from './AppText';
import { FactRow } from './FactRow';
import { TableRow } from './TableRow';

export interface TableColumn<Item> {
  title: string;
  /** Relative to the other columns. Defaults to 1. */
  weight?: number;
  getText(item: Item): string;
  /** Replaces the text on screen. A screen reader still gets the text. */
  renderCell?(item: Item): ReactNode;
}

interface FigureTableProps<Item> {
  /** The first column names the row, and its text must be unique. */
  columns: [TableColumn<Item>, ...TableColumn<Item>[]];
  items: Item[];
  testID?: string;
}

export function FigureTable<Item>({ columns, items, testID }: FigureTableProps<Item>): ReactNode {
  const isLargeText = useIsLargeText();
  const [nameColumn, ...valueColumns] = columns;
  const getAlignment = (column: TableColumn<Item>): 'right' | undefined =>
    column === nameColumn ? undefined : 'right';

  function renderCell(column: TableColumn<Item>, item: Item): ReactNode {
    const columnStyle = { flex: column.weight ?? 1 };
    return column.renderCell ? (
      <View key={column.title} style={[styles.customCell, columnStyle]}>
        {column.renderCell(item)}
      </View>
    ) : (
      <AppText
        key={column.title}
        variant={column === nameColumn ? 'bodyStrong' : 'body'}
        align={getAlignment(column)}
        tabular
        style={columnStyle}
      >
        {column.getText(item)}
      </AppText>
    );
  }

  if (isLargeText) {
    return (
      <Column gap="lg" testID={testID}>
        {items.map(item => (
          <View key={nameColumn.getText(item)}>
            <AppText variant="cardTitle" role="heading">
              {nameColumn.getText(item)}
            </AppText>
            {valueColumns.map(column => (
              <FactRow key={column.title} label={column.title} value={column.getText(item)} />
            ))}
          </View>
        ))}
      </Column>
    );
  }
  return (
    <View testID={testID}>
      <Row gap="none" aria-hidden style={styles.header}>
        {columns.map(column => (
          <AppText
            key={column.title}
            variant="small"
            color="muted"
            align={getAlignment(column)}
            style={{ flex: column.weight ?? 1 }}
          >
            {column.title}
          </AppText>
        ))}
      </Row>
      {items.map(item => (
        <TableRow
          key={nameColumn.getText(item)}
          aria-label={columns.map(column => `${column.title} ${column.getText(item)}`).join(', ')}
        >
          {columns.map(column => renderCell(column, item))}
        </TableRow>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: SPACING.sm },
  customCell: { alignItems: 'flex-end' },
});
