import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';

import { getUserMessage, toAppError } from '@/domain/errors';

import { Button } from './Button';
import { getErrorIcon } from './errorIcons';
import { ErrorState } from './ErrorState';
import { InlineNotice } from './InlineNotice';

interface FailureStateProps {
  /** Names the operation, for example "Couldn’t load this page". */
  title: string;
  error: unknown;
  /** Details below the message. */
  children?: ReactNode;
  /** Buttons above Retry. */
  actions?: ReactNode;
  onRetry?: () => void;
}

/** An ErrorState whose icon and message are those of `error`. */
export function FailureState({
  title,
  error,
  children,
  actions,
  onRetry,
}: FailureStateProps): ReactNode {
  const { code } = toAppError(error);
  return (
    <ErrorState
      icon={getErrorIcon(code)}
      title={title}
      message={getUserMessage(error)}
      actions={
        <>
          {actions}
          {onRetry && <Button label="Retry" icon={RotateCw} onPress={onRetry} />}
        </>
      }
    >
      {code === 'storageFull' && (
        <InlineNotice message="Free up some storage on this device, then try again. Your saved documents are safe." />
      )}
      {children}
    </ErrorState>
  );
}
