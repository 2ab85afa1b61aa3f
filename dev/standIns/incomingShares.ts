import type { IncomingShares } from '@/adapters/deviceApis';

import { callServer } from './callServer';

/** As on a phone, shares wait on the device, and the app reads them at launch and when notified. */
export const incomingShares: IncomingShares = {
  subscribe(listener, onError) {
    function deliverShares(): void {
      callServer('takePendingShares')
        .then((shares) => shares.forEach((share) => listener(share)))
        .catch(onError);
    }

    deliverShares();
    window.addEventListener('incomingshare', deliverShares);
    return () => window.removeEventListener('incomingshare', deliverShares);
  },
};
