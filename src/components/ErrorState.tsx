import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';

import { CenteredPane } from './CenteredPane';
import { StatusMessage } from './StatusMessage';
import { useAnnouncement } from './useAnnouncement';

interface ErrorStateProps {
  icon?: LucideIcon;
  title: string;
  message: string;
  /** Details below the message, for example a Card. */
  children?: ReactNode;
  /** Buttons, stacked at the bottom with the primary one last. */
  actions?: ReactNode;
}

/** Fills the body of a `<Screen isFullWidth>`. */
export function ErrorState({
  icon = CircleAlert,
  title,
  message,
  children,
  actions,
}: ErrorStateProps): ReactNode {
  useAnnouncement(`${title}. ${message}`);
  return (
    <CenteredPane actions={actions}>
      <StatusMessage icon={icon} tone="danger" title={title} message={message} />
      {children}
    </CenteredPane>
  );
}
