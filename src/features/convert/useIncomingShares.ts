import { useNavigation, type NavigationState } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useEffect } from 'react';

import type { IncomingShare } from '@/adapters/deviceApis';
import { showErrorToast, showToast } from '@/components/toasts';
import type { MainTabParamList, RootStackParamList } from '@/domain/routes';
import { findAddress } from '@/domain/urlInput';
import { useAdapters, useServices } from '@/runtime/RuntimeProvider';
import type { Services } from '@/services/Services';

type ConvertParams = MainTabParamList['Convert'];

/** Closing one of these screens loses nothing; the code editor saves its draft as it closes. */
const CLOSABLE_ROUTE_NAMES: (keyof RootStackParamList)[] = [
  'MainTabs',
  'CodeEditor',
  'History',
  'FoldersAndLabels',
  'Viewer',
];

async function hasUnsavedWork(
  { jobs }: Services,
  { routes }: NavigationState<RootStackParamList>,
): Promise<boolean> {
  const route = routes.findLast(({ name }) => !CLOSABLE_ROUTE_NAMES.includes(name));
  if (route?.name === 'Preview' && route.params && 'jobId' in route.params) {
    const job = await jobs.getJob(route.params.jobId);
    return job !== null && job.selectionRules.length > 0;
  }
  return route !== undefined;
}

function toConvertParams(share: IncomingShare): ConvertParams {
  if (share.type === 'file') return { sharedFileUri: share.uri };
  const sharedUrl = findAddress(share.text);
  return sharedUrl === null ? undefined : { sharedUrl };
}

/**
 * Opens Convert with each shared link or file. While a screen holds unsaved work, the share is
 * deferred until the user returns to the tabs. Call it in the MainTabs screen.
 */
export function useIncomingShares(): void {
  const services = useServices();
  const { incomingShares } = useAdapters();
  const navigation = useNavigation<NativeStackNavigationProp<RootStackParamList>>();

  useEffect(() => {
    let pendingParams: ConvertParams;

    function openPendingShare(): void {
      const params = pendingParams;
      pendingParams = undefined;
      if (params) navigation.popTo('MainTabs', { screen: 'Convert', params });
    }

    async function handleShare(share: IncomingShare): Promise<void> {
      const params = toConvertParams(share);
      if (!params) {
        showToast('There’s no link in the text you shared.', 'error');
        return;
      }
      pendingParams = params;
      if (await hasUnsavedWork(services, navigation.getState())) {
        const subject = share.type === 'file' ? 'File' : 'Link';
        showToast(`${subject} received. It opens when you’ve finished here.`);
      } else {
        openPendingShare();
      }
    }

    const unsubscribeFromFocus = navigation.addListener('focus', openPendingShare);
    const unsubscribeFromShares = incomingShares.subscribe(
      (share) => void handleShare(share).catch(showErrorToast),
      showErrorToast,
    );
    return () => {
      unsubscribeFromFocus();
      unsubscribeFromShares();
    };
  }, [incomingShares, navigation, services]);
}
