import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/metrics';

/** Two buttons of equal width, stacked when a label does not fit in half the row. */
export function ButtonRow({ children }: { children: ReactNode }): ReactNode {
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => child && <View style={styles.cell}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignSelf: 'stretch', gap: spacing.md },
  cell: { flexGrow: 1, minWidth: '47%', maxWidth: '100%' },
});
