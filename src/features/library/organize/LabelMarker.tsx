import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ColorDot } from '@/components/ColorDot';

/** A label's colour, as wide as a row's icon so that label and folder names align. */
export function LabelMarker({ color }: { color: string }): ReactNode {
  return (
    <View style={styles.marker}>
      <ColorDot color={color} size={12} />
    </View>
  );
}

const styles = StyleSheet.create({
  marker: { width: 20, alignItems: 'center' },
});
