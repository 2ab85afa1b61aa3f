import { useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';

import { Screen } from '@/components/Screen';
import type { DocumentListItem } from '@/domain/libraryQuery';
import { useServices } from '@/runtime/RuntimeProvider';

import { DocumentPages } from './DocumentPages';
import { LockedDocument } from './LockedDocument';
import { UnavailableDocument } from './UnavailableDocument';
import { ViewerHeader } from './ViewerHeader';

interface DocumentViewerProps {
  document: DocumentListItem;
  /** A password that an earlier screen verified. */
  initialPassword: string | undefined;
  notices: string[];
}

/** Chooses between the pages, the password prompt and the failure states of one document. */
export function DocumentViewer({
  document,
  initialPassword,
  notices,
}: DocumentViewerProps): ReactNode {
  const { files, fileSystem } = useServices();
  const [password, setPassword] = useState(document.encrypted ? initialPassword : undefined);
  const [isUnreadable, setIsUnreadable] = useState(false);
  const fileSize = useQuery({
    queryKey: ['documentFileSize', document.id],
    queryFn: () => fileSystem.getFileSize(files.getDocumentUri(document)),
  });

  function retryOpening(): void {
    setIsUnreadable(false);
    void fileSize.refetch();
  }

  if (fileSize.isPending) {
    return <Screen background="canvas" header={<ViewerHeader document={document} />} />;
  }
  if (fileSize.data === null) {
    return <UnavailableDocument document={document} reason="missing" onRetry={retryOpening} />;
  }
  if (isUnreadable || fileSize.isError) {
    return <UnavailableDocument document={document} reason="unreadable" onRetry={retryOpening} />;
  }
  if (document.encrypted && password === undefined) {
    return <LockedDocument document={document} onUnlock={setPassword} />;
  }
  return (
    <DocumentPages
      document={document}
      password={password}
      notices={notices}
      onError={() => setIsUnreadable(true)}
    />
  );
}
