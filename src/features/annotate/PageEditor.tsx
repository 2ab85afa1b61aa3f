import { useQuery } from '@tanstack/react-query';
import { useMemo, type Dispatch, type ReactNode } from 'react';

import { TextPromptSheet } from '@/components/TextPromptSheet';
import { MAX_NOTE_LENGTH } from '@/domain/annotation';
import type { Size } from '@/domain/geometry';
import { useServices } from '@/runtime/RuntimeProvider';
import { toPdfSource, type ToolInput } from '@/services/tools/toolInput';

import type { AnnotationHistory, HistoryAction } from './annotationHistory';
import { LoadState } from './LoadState';
import { PageCanvas } from './PageCanvas';
import { usePageEditing } from './usePageEditing';
import { usePageImage } from '../tools/pages/usePageImage';

/** In points: the page stays sharp up to about two and a half times a phone's width. */
const PAGE_IMAGE_WIDTH = 1000;

interface PageEditorProps {
  background: ToolInput;
  canvasSize: Size;
  history: AnnotationHistory;
  dispatch: Dispatch<HistoryAction>;
}

/** Loads the history's current page and lets the user mark it. */
export function PageEditor({
  background,
  canvasSize,
  history,
  dispatch,
}: PageEditorProps): ReactNode {
  const { engine } = useServices();
  const { pageNumber } = history;
  const annotations = useMemo(
    () => history.annotations.filter(({ page }) => page === pageNumber),
    [history.annotations, pageNumber],
  );
  const pageImage = usePageImage(background, pageNumber, PAGE_IMAGE_WIDTH);
  const textLines = useQuery({
    queryKey: ['textLines', background.uri, pageNumber],
    queryFn: () => engine.runOperation('readTextLines', { ...toPdfSource(background), pageNumber }),
  });
  const { editedNote, submitNoteText, cancelNoteEditing, ...canvasProps } = usePageEditing(
    { pageNumber, annotations, textLines: textLines.data ?? [] },
    dispatch,
  );

  if (!pageImage.data) return <LoadState query={pageImage} errorTitle="Couldn’t show this page" />;
  return (
    <>
      <PageCanvas
        key={`${canvasSize.width}x${canvasSize.height}`}
        canvasSize={canvasSize}
        pageImage={pageImage.data}
        annotations={annotations}
        {...canvasProps}
      />
      <TextPromptSheet
        isOpen={editedNote !== null}
        title={editedNote?.text ? 'Edit note' : 'New note'}
        label="Note text"
        placeholder="Write a note"
        initialValue={editedNote?.text ?? ''}
        maxLength={MAX_NOTE_LENGTH}
        multiline
        submitLabel="Done"
        submitsOnDismiss
        onSubmit={submitNoteText}
        onClose={cancelNoteEditing}
      />
    </>
  );
}
