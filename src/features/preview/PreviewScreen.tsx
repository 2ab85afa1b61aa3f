import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useEffect, useState, type ReactNode } from 'react';

import { NavigationBar } from '@/components/NavigationBar';
import { Screen } from '@/components/Screen';
import { formatJobSource } from '@/domain/conversionHistory';
import type { ConversionJob } from '@/domain/conversionJob';
import type { RootStackParamList } from '@/domain/routes';
import { useStorageQuery } from '@/runtime/useStorageQuery';

import { LoadFailureView } from './loading/LoadFailureView';
import { SourceLoadingView } from './loading/SourceLoadingView';
import { useJobSource } from './loading/useJobSource';
import { PagePreview } from './PagePreview';
import { PreviewHeader } from './PreviewHeader';

type PreviewScreenProps = NativeStackScreenProps<RootStackParamList, 'Preview'>;

interface JobPreviewProps extends Pick<PreviewScreenProps, 'navigation'> {
  job: ConversionJob;
}

function JobPreview({ job, navigation }: JobPreviewProps): ReactNode {
  const { source, error, fraction, retryLoad } = useJobSource(job);
  const [mode, setMode] = useState(job.mode);
  const closePreview = (): void => navigation.goBack();

  useEffect(() => {
    if (source?.type === 'pdf') navigation.replace('Viewer', { documentId: source.document.id });
  }, [navigation, source]);

  if (source?.type === 'page') {
    return (
      <PagePreview
        job={job}
        source={source}
        mode={mode}
        onModeChange={setMode}
        onRetry={retryLoad}
        onClose={closePreview}
      />
    );
  }

  const modePicker = error ? undefined : { value: mode, onChange: setMode };
  return (
    <Screen
      isFullWidth
      header={
        <PreviewHeader
          sourceName={formatJobSource(job)}
          modePicker={modePicker}
          onBack={closePreview}
        />
      }
    >
      {error ? (
        <LoadFailureView job={job} error={error} onRetry={retryLoad} />
      ) : (
        <SourceLoadingView
          sourceType={job.sourceType}
          fraction={fraction}
          onCancel={closePreview}
        />
      )}
    </Screen>
  );
}

export function PreviewScreen({ navigation, route }: PreviewScreenProps): ReactNode {
  const { jobId } = route.params;
  const { data: job } = useStorageQuery(['job', jobId], ({ jobs }) => jobs.getJob(jobId));
  if (job) return <JobPreview key={job.id} job={job} navigation={navigation} />;
  return <Screen header={<NavigationBar title="Preview" onBack={() => navigation.goBack()} />} />;
}
