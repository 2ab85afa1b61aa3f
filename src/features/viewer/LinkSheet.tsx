import { setStringAsync } from 'expo-clipboard';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { Card } from '@/components/Card';
import { ModalSheet } from '@/components/ModalSheet';
import { showToast } from '@/components/toasts';
import { useAsyncAction } from '@/components/useAsyncAction';
import { getSiteName } from '@/domain/url';

/** Other schemes can address files or start actions in other apps. */
const OPENABLE_SCHEME_PATTERN = /^(https?|mailto|tel):/i;

interface LinkSheetProps {
  /** The sheet is open while this is not null. */
  url: string | null;
  onClose: () => void;
}

/** Shows where a link in a PDF leads before anything outside the app opens it. */
export function LinkSheet({ url, onClose }: LinkSheetProps): ReactNode {
  const address = url ?? '';
  const siteName = getSiteName(address);
  const isOpenable = OPENABLE_SCHEME_PATTERN.test(address);

  const copyLink = useAsyncAction(async () => {
    await setStringAsync(address);
    showToast('Link copied');
    onClose();
  });
  const openLink = useAsyncAction(
    async () => {
      await Linking.openURL(address);
      onClose();
    },
    () => showToast('No app on this device can open this link.', 'error'),
  );

  return (
    <ModalSheet
      isOpen={url !== null}
      title={isOpenable ? 'Open this link?' : 'This link can’t be opened'}
      subtitle={
        isOpenable ? 'It opens outside Pagefold.' : 'Pagefold opens web, email and phone links.'
      }
      onClose={onClose}
    >
      <Card isPadded>
        {siteName !== '' && <AppText variant="strong">{siteName}</AppText>}
        <AppText color="textSecondary" numberOfLines={4}>
          {address}
        </AppText>
      </Card>
      <ButtonRow>
        <Button label="Copy link" variant="outlined" onPress={copyLink.run} />
        {isOpenable && <Button label="Open" onPress={openLink.run} />}
      </ButtonRow>
    </ModalSheet>
  );
}
