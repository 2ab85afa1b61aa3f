import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import Share from 'lucide-react-native/icons/share';
import { useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { FooterBar } from '@/components/FooterBar';
import { IconBadge } from '@/components/IconBadge';
import { Screen } from '@/components/Screen';
import { TextButton } from '@/components/TextButton';
import { useAnnouncement } from '@/components/useAnnouncement';
import { useAsyncAction } from '@/components/useAsyncAction';
import { useBackHandler } from '@/components/useBackHandler';
import { formatSize } from '@/domain/formatSize';
import { useAdapters, useServices } from '@/runtime/RuntimeProvider';
import { runBestEffort } from '@/services/documents/cleanup';
import type { ExportResult } from '@/services/tools/exportedFile';
import { contentColumnStyle, spacing } from '@/theme/metrics';

import { ToolNavigationBar } from '../flow/ToolNavigationBar';

interface ExportResultScreenProps {
  output: ExportResult;
  icon: LucideIcon;
  /** What the file holds, such as "3 images". */
  summary: string;
  /** A list that previews the file's content. */
  children: ReactNode;
  onBack: () => void;
}

/** Offers an exported file for sharing, and deletes it on leaving unless it was shared. */
export function ExportResultScreen({
  output: { file, directoryUri },
  icon,
  summary,
  children,
  onBack,
}: ExportResultScreenProps): ReactNode {
  const navigation = useNavigation();
  const { sharing } = useAdapters();
  const { fileSystem } = useServices();
  useBackHandler(true, onBack);
  useAnnouncement(`${file.name} is ready to share`);

  // A recipient can read the file after the share sheet closes, so the next launch deletes it.
  const isSharedRef = useRef(false);
  const fileSharing = useAsyncAction(() => {
    isSharedRef.current = true;
    return sharing.shareFile(file.uri, file.mimeType);
  });
  useEffect(
    () => () => {
      if (!isSharedRef.current) void runBestEffort(() => fileSystem.deleteDirectory(directoryUri));
    },
    [directoryUri, fileSystem],
  );

  const header = (
    <ToolNavigationBar
      onBack={onBack}
      trailing={<TextButton label="Done" size="bar" onPress={() => navigation.goBack()} />}
    />
  );
  const footer = (
    <FooterBar>
      <View accessible style={styles.file}>
        <IconBadge icon={icon} tone="warning" />
        <View style={styles.fileText}>
          <AppText variant="strong" numberOfLines={1} ellipsizeMode="middle">
            {file.name}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {`${summary} · ${formatSize(file.sizeBytes)}`}
          </AppText>
        </View>
      </View>
      <Button
        label="Share"
        icon={Share}
        isLoading={fileSharing.isRunning}
        onPress={fileSharing.run}
      />
    </FooterBar>
  );

  return (
    <Screen
      isFullWidth
      background="canvas"
      header={header}
      footer={footer}
      contentStyle={contentColumnStyle}
    >
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  file: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fileText: { flex: 1 },
});
