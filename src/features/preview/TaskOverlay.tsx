import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { FadeInView } from '@/components/FadeInView';
import { ProgressView } from '@/components/ProgressView';
import { Screen } from '@/components/Screen';
import { useAnnouncement } from '@/components/useAnnouncement';
import { useBackHandler } from '@/components/useBackHandler';

import type { RunningTask } from './usePreviewTask';

/** Covers the Preview from within its own screen, so that the web view stays attached and running. */
export function TaskOverlay({
  task,
  sourceName,
}: {
  task: RunningTask;
  sourceName: string;
}): ReactNode {
  useBackHandler(true, task.cancel);
  useAnnouncement(task.title);
  return (
    <FadeInView aria-modal style={StyleSheet.absoluteFill}>
      <Screen isFullWidth>
        <ProgressView
          title={task.title}
          subtitle={sourceName}
          fraction={task.fraction}
          onCancel={task.cancel}
        />
      </Screen>
    </FadeInView>
  );
}
