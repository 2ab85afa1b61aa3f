import type { SelectionRequests } from '@/bridge/page/selectionOperations';
import type { PageHandlers } from '@/bridge/page/pageApi';

export const selectionHandlers: PageHandlers<keyof SelectionRequests> = {};
