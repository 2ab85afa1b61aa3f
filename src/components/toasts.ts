import { create } from 'zustand';

import { getUserMessage, hasErrorCode } from '@/domain/errors';

import { playErrorHaptic } from './haptics';

interface Toast {
  message: string;
  tone: 'success' | 'error';
}

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

export function showToast(message: string, tone: Toast['tone'] = 'success'): void {
  useToastStore.setState({ toast: { message, tone } });
}

/** Shows the user-facing text of `error`, unless the user cancelled the action. */
export function showErrorToast(error: unknown): void {
  if (hasErrorCode(error, 'cancelled')) return;
  playErrorHaptic();
  showToast(getUserMessage(error), 'error');
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}
