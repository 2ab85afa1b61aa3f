import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useEffect, useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { ErrorState } from '@/components/ErrorState';
import { MODE_LABELS } from '@/components/modeOptions';
import { NavigationBar } from '@/components/NavigationBar';
import { Screen } from '@/components/Screen';
import { showErrorToast } from '@/components/toasts';
import { useAsyncAction } from '@/components/useAsyncAction';
import type { ConversionJob } from '@/domain/conversionJob';
import type { PageRuleLayout } from '@/domain/layout';
import type { RootStackParamList } from '@/domain/routes';
import { useServices } from '@/runtime/RuntimeProvider';
import { useSettings } from '@/runtime/useSettings';
import { useStorageQuery } from '@/runtime/useStorageQuery';
import { describeDocument } from '@/services/conversion/describeDocument';

import { LayoutFormScreen } from './LayoutFormScreen';
import { matchesLayout } from './layoutFormValues';
import { useLayoutForm, type LayoutForm } from './useLayoutForm';

type LayoutScreenProps = NativeStackScreenProps<RootStackParamList, 'Layout'>;

export function LayoutScreen({ navigation, route }: LayoutScreenProps): ReactNode {
  const { jobId } = route.params;
  const jobQuery = useStorageQuery(['layoutJob', jobId], ({ jobs }) => jobs.getJob(jobId));
  if (jobQuery.data)
    return <JobLayoutForm navigation={navigation} route={route} job={jobQuery.data} />;

  return (
    <Screen
      isFullWidth
      header={<NavigationBar title="Layout" onBack={() => navigation.goBack()} />}
    >
      {!jobQuery.isPending && (
        <ErrorState title="Couldn’t open this conversion" message="Go back and try again." />
      )}
    </Screen>
  );
}

function JobLayoutForm({
  navigation,
  route,
  job,
}: LayoutScreenProps & { job: ConversionJob }): ReactNode {
  const { jobId, capture, pageRuleLayout } = route.params;
  const { jobs } = useServices();
  const { defaultLayout, fileNamePattern } = useSettings();
  const form = useLayoutForm(job.layout);
  const layout = form.lastValidLayout;
  const [date] = useState(() => new Date());
  const { stampValues } = describeDocument({ ...job, layout }, capture, { fileNamePattern, date });

  // The edits are still there after a return to the Preview for another mode or selection.
  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        if (navigation.isFocused()) jobs.updateJob(jobId, { layout }).catch(showErrorToast);
      }),
    [navigation, jobs, jobId, layout],
  );

  const conversionStart = useAsyncAction(async () => {
    Keyboard.dismiss();
    await jobs.updateJob(jobId, { layout });
    navigation.navigate('Progress', { jobId, capture });
  });

  return (
    <LayoutFormScreen
      title="Layout"
      subtitle={`${MODE_LABELS[job.mode]} mode`}
      form={form}
      defaultLayout={{ ...defaultLayout, ...pageRuleLayout }}
      stampValues={stampValues}
      notice={pageRuleLayout && describePageRule(pageRuleLayout, form)}
      submitLabel="Convert"
      onSubmit={conversionStart.run}
      onBack={() => navigation.goBack()}
    />
  );
}

function describePageRule(
  pageRuleLayout: PageRuleLayout,
  { values, lastValidLayout }: LayoutForm,
): string {
  const paperSettingName = pageRuleLayout.paper
    ? 'paper size'
    : pageRuleLayout.orientation && 'orientation';
  const settingNames = [paperSettingName, pageRuleLayout.margins && 'margins']
    .filter(Boolean)
    .join(' and ');
  return matchesLayout(values, { ...lastValidLayout, ...pageRuleLayout })
    ? `This file’s own @page rule set the ${settingNames}. You can still make changes.`
    : `Your changes replace the ${settingNames} of this file’s own @page rule.`;
}
