import type { CaptureRequests } from '@/bridge/page/captureOperations';
import type { PageHandlers } from '@/bridge/page/pageApi';

export const captureHandlers: PageHandlers<keyof CaptureRequests> = {};
