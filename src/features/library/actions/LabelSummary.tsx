import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { ColorDot } from '@/components/ColorDot';
import type { Label } from '@/domain/library';

/** Shows the first label and the number of others. */
export function LabelSummary({ labels }: { labels: Label[] }): ReactNode {
  const [firstLabel, ...otherLabels] = labels;
  return (
    <View style={styles.summary}>
      {firstLabel && <ColorDot color={firstLabel.color} />}
      <AppText color="textSecondary" numberOfLines={1} style={styles.name}>
        {firstLabel?.name ?? 'None'}
      </AppText>
      {otherLabels.length > 0 && <AppText color="textSecondary">+{otherLabels.length}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { maxWidth: '55%', flexDirection: 'row', alignItems: 'center', gap: 6 },
  name: { flexShrink: 1 },
});
