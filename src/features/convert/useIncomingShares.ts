import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useEffect } from 'react';

import type { IncomingShare } from '@/adapters/deviceApis';
import { showToast } from '@/components/toasts';
import type { MainTabParamList, RootStackParamList } from '@/domain/routes';
import { extractUrl } from '@/domain/url';
import { useAdapters } from '@/runtime/RuntimeProvider';

type ConvertParams = MainTabParamList['Convert'];

/** Closing one of these screens loses nothing; the code editor saves its draft as it closes. */
const CLOSABLE_ROUTE_NAMES: (keyof RootStackParamList)[] = [
  'MainTabs',
  'CodeEditor',
  'History',
  'FoldersAndLabels',
  'Viewer',
];

function toConvertParams(share: IncomingShare): ConvertParams {
  if (share.type === 'file') return { file: { uri: share.uri } };
  const sharedUrl = extractUrl(share.text);
  return sharedUrl === null ? undefined : { sharedUrl };
}

/**
 * Opens Convert with each shared link or file. While a screen holds unsaved work, the share is
 * deferred until the user returns to the tabs. Call it in the MainTabs screen.
 */
export function useIncomingShares(): void {
  const { incomingShares } = useAdapters();
  const navigation = useNavigation<NativeStackNavigationProp<RootStackParamList>>();

  useEffect(() => {
    let pendingParams: ConvertParams;

    function openPendingShare(): void {
      const params = pendingParams;
      pendingParams = undefined;
      if (params) navigation.popTo('MainTabs', { screen: 'Convert', params });
    }

    function handleShare(share: IncomingShare): void {
      const params = toConvertParams(share);
      if (!params) {
        showToast('There’s no link in the text you shared.', 'error');
        return;
      }
      pendingParams = params;
      if (navigation.getState().routes.every(({ name }) => CLOSABLE_ROUTE_NAMES.includes(name))) {
        openPendingShare();
      } else {
        const subject = share.type === 'file' ? 'File' : 'Link';
        showToast(`${subject} received. It opens when you’ve finished here.`);
      }
    }

    const unsubscribeFromFocus = navigation.addListener('focus', openPendingShare);
    const unsubscribeFromShares = incomingShares.subscribe(handleShare);
    return () => {
      unsubscribeFromFocus();
      unsubscribeFromShares();
    };
  }, [incomingShares, navigation]);
}
