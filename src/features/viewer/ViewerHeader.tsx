import { useNavigation } from '@react-navigation/native';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import type { ReactNode } from 'react';

import { NavigationBar } from '@/components/NavigationBar';
import { formatDocumentSummary } from '@/domain/formatDocument';
import type { LibraryDocument } from '@/domain/library';

export function ViewerHeader({ document }: { document?: LibraryDocument }): ReactNode {
  const navigation = useNavigation();
  return (
    <NavigationBar
      title={document?.title}
      subtitle={document && formatDocumentSummary(document)}
      subtitleIcon={document?.encrypted ? LockKeyhole : undefined}
      onBack={() => navigation.goBack()}
    />
  );
}
