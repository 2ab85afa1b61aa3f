import type { PageHandlers } from '@/bridge/page/pageApi';
import type { SelectionRequests } from '@/bridge/page/selectionOperations';

import { setSelectionPreview } from './selectionPreview';
import { SelectionSession } from './SelectionSession';

let activeSession: SelectionSession | null = null;

function getActiveSession(): SelectionSession {
  if (!activeSession) throw new Error('startSelection has not been called in this document');
  return activeSession;
}

export const selectionHandlers: PageHandlers<keyof SelectionRequests> = {
  startSelection(request, emitEvent) {
    const session = new SelectionSession(request, (status) =>
      emitEvent('selectionChanged', status),
    );
    activeSession = session;
    setSelectionPreview(() => session.attachToPage());
  },
  stopSelection() {
    activeSession = null;
    setSelectionPreview(null);
  },
  selectParent: () => getActiveSession().selectParent(),
  createSelectionRule: ({ action }) => getActiveSession().createRule(action),
};
