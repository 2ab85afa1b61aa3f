import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FadeInView } from '@/components/FadeInView';

interface StepStackProps {
  /** The step that covers `children`, or null. */
  overlay: ReactNode;
  children: ReactNode;
}

/** Keeps `children` mounted below `overlay`, so that their state and scroll position survive it. */
export function StepStack({ overlay, children }: StepStackProps): ReactNode {
  const isCovered = overlay !== null;
  return (
    <View style={styles.fill}>
      <View
        collapsable={false}
        aria-hidden={isCovered}
        style={[styles.fill, isCovered && styles.covered]}
      >
        {children}
      </View>
      {isCovered && <FadeInView style={StyleSheet.absoluteFill}>{overlay}</FadeInView>}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // Android's gesture handlers receive touches through a sibling view that has no handler.
  covered: { pointerEvents: 'none' },
});
