import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import type { ConversionJob } from '@/domain/conversionJob';
import { useServices } from '@/runtime/RuntimeProvider';
import { captureSource } from '@/services/conversion/captureSource';
import { failJob } from '@/services/conversion/failJob';
import { importRemotePdf } from '@/services/conversion/importRemotePdf';
import type { PageSource } from '@/services/conversion/loadSource';
import type { PageClient } from '@/services/conversion/PageClient';

import { useDirectoryCleanup } from './useDirectoryCleanup';
import { usePreviewTask, type RunningTask } from './usePreviewTask';

interface PreviewActions {
  runningTask: RunningTask | null;
  /** Captures the page first, because a web view stops running once another screen covers it. */
  openLayout: (job: ConversionJob, page: PageClient) => void;
  /** Opens the PDF at `job.source` in the Viewer, or calls `onPage` if a page is served there. */
  openLinkedPdf: (job: ConversionJob, onPage: () => void) => void;
}

/** The two ways forward from the Preview. */
export function usePreviewActions(source: PageSource): PreviewActions {
  const services = useServices();
  const navigation = useNavigation();
  const { runningTask, runTask } = usePreviewTask();
  const [captureDirectoryUri, setCaptureDirectoryUri] = useState<string>();
  useDirectoryCleanup(captureDirectoryUri);

  function openLayout(job: ConversionJob, page: PageClient): void {
    runTask('Preparing the page', async (task) => {
      try {
        const capture = await captureSource(services, { page, job, source }, task);
        setCaptureDirectoryUri(capture.directoryUri);
        navigation.navigate('Layout', {
          jobId: job.id,
          capture,
          pageRuleLayout: source.pageRuleLayout,
        });
      } catch (error) {
        await failJob(services, job.id, error);
        throw error;
      }
    });
  }

  function openLinkedPdf(job: ConversionJob, onPage: () => void): void {
    runTask('Downloading the PDF', async (task) => {
      const pdfDocument = await importRemotePdf(services, job, task);
      if (!pdfDocument) return onPage();
      await services.jobs.updateJob(job.id, { source: job.source });
      navigation.dispatch(StackActions.replace('Viewer', { documentId: pdfDocument.id }));
    });
  }

  return { runningTask, openLayout, openLinkedPdf };
}
