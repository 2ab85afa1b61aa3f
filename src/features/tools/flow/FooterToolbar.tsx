import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/metrics';

/** A row of ToolbarItems above the buttons of a FooterBar. */
export function FooterToolbar({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.toolbar}>{children}</View>;
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', marginVertical: -6, marginHorizontal: -spacing.sm },
});
