import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { FailureState } from '@/components/FailureState';
import { ProgressView } from '@/components/ProgressView';
import { Screen } from '@/components/Screen';
import { useBackHandler } from '@/components/useBackHandler';
import type { RootStackParamList } from '@/domain/routes';
import { useStorageQuery } from '@/runtime/useStorageQuery';
import type { ConversionResult } from '@/services/conversion/renderCapture';

import { getStageLabels, STAGE_INDICES } from './conversionStages';
import { useConversion } from './useConversion';

export function ProgressScreen({
  navigation,
  route,
}: NativeStackScreenProps<RootStackParamList, 'Progress'>): ReactNode {
  const { jobId, capture } = route.params;
  const { data: job } = useStorageQuery(['layoutJob', jobId], ({ jobs }) => jobs.getJob(jobId));

  // Back from the Viewer leads to the tabs, not into the finished conversion.
  function openViewer({ document, notices }: ConversionResult): void {
    navigation.popToTop();
    navigation.navigate('Viewer', { documentId: document.id, notices });
  }

  const { state, cancelConversion, retryConversion } = useConversion(route.params, {
    onSuccess: openViewer,
    onCancelled: () => navigation.goBack(),
  });
  useBackHandler(state.status === 'running', cancelConversion);

  return (
    <Screen isFullWidth>
      {state.status === 'running' ? (
        <ProgressView
          title="Creating your PDF"
          subtitle={job?.layout.metaTitle.trim() || capture.title.trim() || undefined}
          stages={job ? getStageLabels(job, state.stage) : []}
          activeStageIndex={STAGE_INDICES[state.stage]}
          onCancel={cancelConversion}
        />
      ) : (
        <FailureState
          title="Couldn’t create your PDF"
          error={state.error}
          actions={
            <ButtonRow>
              <Button
                label="Change mode"
                variant="outlined"
                onPress={() => navigation.popTo('Preview', { jobId })}
              />
              <Button
                label="Change layout"
                variant="outlined"
                onPress={() => navigation.goBack()}
              />
            </ButtonRow>
          }
          onRetry={retryConversion}
        />
      )}
    </Screen>
  );
}
