import { useRef, useState, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import type { PdfViewHandle } from '@/adapters/views';
import { Screen } from '@/components/Screen';
import type { DocumentListItem } from '@/domain/libraryQuery';
import { useAdapters, useServices } from '@/runtime/RuntimeProvider';
import { spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/useTheme';

import { LinkSheet } from './LinkSheet';
import { PageJumpCounter } from './PageJumpCounter';
import { ViewerHeader } from './ViewerHeader';
import { ViewerNotices } from './ViewerNotices';
import { ViewerToolbar } from './ViewerToolbar';

interface DocumentPagesProps {
  document: DocumentListItem;
  password: string | undefined;
  notices: string[];
  onError: () => void;
}

export function DocumentPages({
  document,
  password,
  notices,
  onError,
}: DocumentPagesProps): ReactNode {
  const { colors } = useTheme();
  const { files } = useServices();
  const { PdfView } = useAdapters();
  const pdfViewRef = useRef<PdfViewHandle>(null);
  const [pageCount, setPageCount] = useState<number | null>(null);
  const [pageNumber, setPageNumber] = useState(1);
  const [pressedUrl, setPressedUrl] = useState<string | null>(null);

  function goToPage(targetPageNumber: number): void {
    pdfViewRef.current?.goToPage(targetPageNumber);
  }

  return (
    <Screen
      isFullWidth
      background="canvas"
      header={<ViewerHeader document={document} />}
      footer={
        <ViewerToolbar
          document={document}
          password={password}
          pageNumber={pageNumber}
          onSelectPage={goToPage}
        />
      }
    >
      <ViewerNotices notices={notices} />
      <View style={styles.pages}>
        <PdfView
          ref={pdfViewRef}
          uri={files.getDocumentUri(document)}
          password={password}
          backgroundColor={colors.canvas}
          onLoad={setPageCount}
          onPageChange={setPageNumber}
          onLinkPress={setPressedUrl}
          onError={onError}
        />
        {pageCount === null ? (
          <ActivityIndicator
            aria-label="Opening the document"
            color={colors.primary}
            style={StyleSheet.absoluteFill}
          />
        ) : (
          <PageJumpCounter pageNumber={pageNumber} pageCount={pageCount} onJump={goToPage} />
        )}
      </View>
      <LinkSheet url={pressedUrl} onClose={() => setPressedUrl(null)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  // react-native-pdf has no option for a gutter around the pages.
  pages: { flex: 1, paddingTop: spacing.md, paddingHorizontal: spacing.md },
});
