import { useState, type ReactNode } from 'react';

import { PageCounter } from '@/components/PageCounter';
import { TextPromptSheet } from '@/components/TextPromptSheet';

interface PageJumpCounterProps {
  pageNumber: number;
  pageCount: number;
  onJump: (pageNumber: number) => void;
}

/** The page counter, which asks for a page number when pressed. */
export function PageJumpCounter({
  pageNumber,
  pageCount,
  onJump,
}: PageJumpCounterProps): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function validatePageNumber(text: string): string | null {
    const isValid = /^\d+$/.test(text) && Number(text) >= 1 && Number(text) <= pageCount;
    return isValid ? null : `Enter a page from 1 to ${pageCount}.`;
  }

  function jumpToPage(text: string): void {
    setIsSheetOpen(false);
    onJump(Number(text));
  }

  return (
    <>
      <PageCounter
        text={`${pageNumber} / ${pageCount}`}
        aria-label={`Page ${pageNumber} of ${pageCount}`}
        onPress={pageCount > 1 ? () => setIsSheetOpen(true) : undefined}
      />
      <TextPromptSheet
        isOpen={isSheetOpen}
        title="Go to page"
        label="Page number"
        placeholder={`1 to ${pageCount}`}
        inputMode="numeric"
        submitLabel="Go"
        validate={validatePageNumber}
        onSubmit={jumpToPage}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
