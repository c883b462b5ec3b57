import {
  memo,
  useCallback,
  useContext,
  useMemo,
  type ReactElement,
} from 'react';
import { ScrollView, View } from 'react-native';
import {
  MEASURED_LINE_COUNT,
  measureColumns,
  splitTableRow,
  type TableColumn,
} from '../../services/markdown/tableCells';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { RADII, SPACING } from '../../theme/tokens';
import { useFontScale } from '../../theme/useFontScale';
import { AppText } from '../shared/AppText';
import { AppearanceContext } from './appearance';
import { GroupedList } from './GroupedList';
import { InlineText } from './InlineText';

const CHARACTER_WIDTH = 8.5;
const MIN_COLUMN_CHARACTERS = 4;
const MAX_COLUMN_CHARACTERS = 22;
const CELL_PADDING = 10;
const DELIMITER_LINE_INDEX = 1;

interface TableRowProps {
  line: string;
  columns: TableColumn[];
  isHeader: boolean;
}

const TableRow = memo(function TableRow({
  line,
  columns,
  isHeader,
}: TableRowProps): ReactElement {
  const styles = useStyles();
  const { tone } = useContext(AppearanceContext);
  const fontScale = useFontScale();
  const cells = splitTableRow(line);
  return (
    <View
      role="row"
      style={[styles.row, isHeader ? styles.header : styles.bodyRow]}
    >
      {columns.map(({ alignment, characterCount }, index) => {
        const shownCount = Math.min(
          Math.max(characterCount, MIN_COLUMN_CHARACTERS),
          MAX_COLUMN_CHARACTERS,
        );
        const width =
          shownCount * CHARACTER_WIDTH * fontScale + 2 * CELL_PADDING;
        return (
          <View
            key={index}
            role={isHeader ? 'columnheader' : 'cell'}
            style={[styles.cell, { width }]}
          >
            <AppText
              variant={isHeader ? 'button' : 'body'}
              tone={tone}
              selectable
              style={{ textAlign: alignment }}
            >
              <InlineText source={cells[index] ?? ''} />
            </AppText>
          </View>
        );
      })}
    </View>
  );
});

/** `lines` are the header, the delimiter row and the body rows. */
export function TableBlock({ lines }: { lines: string[] }): ReactElement {
  const styles = useStyles();
  const measuredSource = lines.slice(0, MEASURED_LINE_COUNT).join('\n');
  // Passing through JSON keeps the identity of `columns` until a width changes.
  const columnsJson = useMemo(
    () => JSON.stringify(measureColumns(measuredSource.split('\n'))),
    [measuredSource],
  );
  const columns = useMemo<TableColumn[]>(
    () => JSON.parse(columnsJson),
    [columnsJson],
  );
  const renderRow = useCallback(
    (line: string, index: number) =>
      index !== DELIMITER_LINE_INDEX && (
        <TableRow line={line} columns={columns} isHeader={index === 0} />
      ),
    [columns],
  );
  return (
    <View style={styles.frame}>
      <ScrollView horizontal contentContainerStyle={styles.fill}>
        <View role="table" style={styles.fill}>
          <GroupedList items={lines} renderItem={renderRow} />
        </View>
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    borderRadius: RADII.button,
    borderWidth: 1,
    borderColor: colors.border,
    overflow: 'hidden',
  },
  fill: { flexGrow: 1 },
  row: { flexDirection: 'row' },
  header: { backgroundColor: colors.code },
  bodyRow: { borderTopWidth: 1, borderTopColor: colors.border },
  cell: {
    flexGrow: 1,
    paddingHorizontal: CELL_PADDING,
    paddingVertical: SPACING.sm,
  },
}));
