import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/metrics';

import { AppText } from './AppText';
import { FadeInView } from './FadeInView';
import { Icon } from './Icon';
import { useAnnouncement } from './useAnnouncement';

export function FieldError({ message }: { message: string }): ReactNode {
  useAnnouncement(message);
  return (
    <FadeInView role="alert" style={styles.error}>
      <View style={styles.icon}>
        <Icon icon={CircleAlert} size={16} color="danger" />
      </View>
      <AppText variant="message" color="danger" style={styles.message}>
        {message}
      </AppText>
    </FadeInView>
  );
}

const styles = StyleSheet.create({
  error: { flexDirection: 'row', gap: 6, marginTop: spacing.sm },
  icon: { paddingTop: 1 },
  message: { flex: 1 },
});
