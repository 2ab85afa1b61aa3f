import { useEffect, useState } from 'react';

import type { SelectionStatus } from '@/bridge/page/selectionOperations';
import { playSelectionHaptic } from '@/components/haptics';
import { showErrorToast } from '@/components/toasts';
import { useAsyncAction } from '@/components/useAsyncAction';
import type { SelectionRule } from '@/domain/conversionJob';
import { useTheme } from '@/theme/useTheme';

import type { PageView } from '../loading/usePageView';

const NO_RULES: SelectionRule[] = [];
const INITIAL_STATUS: SelectionStatus = { target: null, unmatchedSelectors: [] };

export interface Selection extends SelectionStatus {
  rules: SelectionRule[];
  canUndo: boolean;
  addRule: (action: SelectionRule['action']) => void;
  removeRule: (rule: SelectionRule) => void;
  selectParent: () => void;
  undoChange: () => void;
}

interface SelectionOptions {
  isActive: boolean;
  sourceUri: string;
  /** The rules that an earlier attempt stored for the page at `sourceUri`. */
  storedRules: SelectionRule[];
}

/** Holds the rules of each visited page, and shows those of the current page while `isActive`. */
export function useSelection(
  page: PageView,
  { isActive, sourceUri, storedRules }: SelectionOptions,
): Selection {
  const { client } = page;
  const documentId = page.error ? undefined : page.document?.id;
  const isFailedLink = page.error !== null && page.hasPreviousPage;
  const pageKey = isFailedLink ? page.url : (page.document?.pageKey ?? sourceUri);
  const { pageAccent, onGradient } = useTheme().colors;
  const [status, setStatus] = useState(INITIAL_STATUS);
  // A history lists every state of a page's rules, oldest first.
  const [historiesByPageKey, setHistoriesByPageKey] = useState(() => ({
    [sourceUri]: storedRules.map((_, index) => storedRules.slice(0, index + 1)),
  }));
  const history = historiesByPageKey[pageKey] ?? [];
  const rules = history.at(-1) ?? NO_RULES;

  useEffect(() => client.subscribeToEvent('selectionChanged', setStatus), [client]);

  useEffect(() => {
    if (documentId === undefined) return undefined;
    const controller = new AbortController();
    const options = { signal: controller.signal };
    const colors = { accent: pageAccent, text: onGradient };
    const operation = isActive
      ? client.runOperation('startSelection', { rules, colors }, options)
      : client.runOperation('stopSelection', null, options);
    operation.catch(showErrorToast);
    return () => controller.abort();
  }, [client, documentId, isActive, rules, pageAccent, onGradient]);

  function setHistory(nextHistory: SelectionRule[][]): void {
    playSelectionHaptic();
    setHistoriesByPageKey((histories) => ({ ...histories, [pageKey]: nextHistory }));
  }

  const addAction = useAsyncAction(async (action: SelectionRule['action']) => {
    setHistory([...history, await client.runOperation('createSelectionRule', { action })]);
  });

  return {
    ...status,
    rules,
    canUndo: history.length > 0,
    addRule: addAction.run,
    removeRule: (removedRule) =>
      setHistory([...history, rules.filter((rule) => rule !== removedRule)]),
    selectParent: () => void client.runOperation('selectParent', null).catch(showErrorToast),
    undoChange: () => setHistory(history.slice(0, -1)),
  };
}
