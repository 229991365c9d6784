import { useState } from 'react';
import { View } from 'react-native';
import { applyOpacity, createThemedStyles, radii } from '../../theme';
import { Touchable } from '../atoms/Touchable';

interface TouchColumn {
  /** Unique in its chart. */
  key: string;
  /** The accessibility label, which carries the column's values. */
  label: string;
  /** The column's share of the width, relative to the others. Defaults to 1. */
  flex?: number;
}

export interface ColumnSelection {
  selectedKey?: string;
  /** Selects the column `key`, or clears the selection if that column is selected. */
  toggleColumn(key: string): void;
}

export function useColumnSelection(): ColumnSelection {
  const [selectedKey, setSelectedKey] = useState<string>();
  return {
    selectedKey,
    toggleColumn: key => setSelectedKey(key === selectedKey ? undefined : key),
  };
}

interface TouchColumnsProps {
  columns: readonly TouchColumn[];
  selection: ColumnSelection;
  /** Outlines the selected column, for a drawing whose shades a tint would alter. */
  hasOutline?: boolean;
}

/** Covers its parent with one full-height touch target per column. */
export function TouchColumns({ columns, selection, hasOutline }: TouchColumnsProps) {
  const styles = useStyles();
  const selectedStyle = hasOutline ? styles.outline : styles.tint;

  return (
    <View style={styles.row}>
      {columns.map(({ key, label, flex = 1 }) => (
        <Touchable
          key={key}
          aria-label={label}
          aria-expanded={key === selection.selectedKey}
          onPress={() => selection.toggleColumn(key)}
          style={[{ flex }, key === selection.selectedKey && selectedStyle]}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: { position: 'absolute', inset: 0, flexDirection: 'row' },
  outline: {
    borderRadius: 3,
    outlineWidth: 1.5,
    outlineStyle: 'solid',
    outlineColor: colors.selected,
  },
  // Translucent, because a column lies over the drawing.
  tint: { borderRadius: radii.sm, backgroundColor: applyOpacity(colors.text, 0.08) },
}));
