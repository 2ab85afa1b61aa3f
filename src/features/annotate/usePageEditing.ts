import { useState, type Dispatch } from 'react';

import { playSelectionHaptic } from '@/components/haptics';
import { INK_COLORS, type Annotation, type TextLine } from '@/domain/annotation';
import { useServices } from '@/runtime/RuntimeProvider';

import type { HistoryAction } from './annotationHistory';
import { findTouchedAnnotations } from './hitTest';
import type { NoteBubbleProps } from './NoteBubble';
import { containsPoint, scalePoint } from './polyline';
import { snapHighlight } from './snapHighlight';
import { useToolStore } from './toolStore';
import type { Stroke, StrokeHandlers } from './useCanvasGesture';

/** In screen points. */
const MAX_TAP_MOVEMENT = 8;

interface EditedPage {
  pageNumber: number;
  annotations: Annotation[];
  textLines: TextLine[];
}

interface PageEditing extends StrokeHandlers {
  noteBubble: NoteBubbleProps | null;
  /** The note whose text is being typed. A new one has no text yet. */
  editedNote: Annotation | null;
  submitNoteText: (text: string) => void;
  cancelNoteEditing: () => void;
}

function isTap({ points, screenUnit }: Stroke): boolean {
  const [start] = points;
  const tolerance = scalePoint(screenUnit, MAX_TAP_MOVEMENT);
  return (
    start !== undefined && points.every((point) => containsPoint([start, start], point, tolerance))
  );
}

/** Turns the strokes on one page into history actions, according to the selected tool. */
export function usePageEditing(
  { pageNumber, annotations, textLines }: EditedPage,
  dispatch: Dispatch<HistoryAction>,
): PageEditing {
  const { createId } = useServices();
  const { tool, penColor, highlighterColor, strokeWidth } = useToolStore();
  const [openNoteId, setOpenNoteId] = useState<string>();
  const [editedNote, setEditedNote] = useState<Annotation | null>(null);
  const notes = annotations.filter(({ kind }) => kind === 'note');
  const openNote = notes.find(({ id }) => id === openNoteId);

  function createAnnotation(content: Pick<Annotation, 'kind' | 'points' | 'color'>): Annotation {
    return { id: createId(), page: pageNumber, text: null, strokeWidth: null, ...content };
  }

  function applyTool(stroke: Stroke): void {
    if (tool === 'pen') {
      const ink = createAnnotation({ kind: 'ink', points: stroke.points, color: penColor });
      dispatch({ type: 'add', annotation: { ...ink, strokeWidth } });
    } else if (tool === 'highlighter' && !isTap(stroke)) {
      const points = snapHighlight(stroke.points, textLines, stroke.screenUnit).flat();
      const annotation = createAnnotation({ kind: 'highlight', points, color: highlighterColor });
      if (points.length > 0) dispatch({ type: 'add', annotation });
    } else if (tool === 'note' && isTap(stroke)) {
      const points = stroke.points.slice(0, 1);
      setEditedNote(createAnnotation({ kind: 'note', points, color: INK_COLORS.Yellow }));
    }
  }

  function handleStrokeEnd(stroke: Stroke): void {
    const tappedNote = isTap(stroke)
      ? findTouchedAnnotations(notes, stroke.points, stroke.screenUnit).at(-1)
      : undefined;
    setOpenNoteId(tappedNote === openNote ? undefined : tappedNote?.id);
    const togglesNote = isTap(stroke) && (tappedNote ?? openNote) !== undefined;
    if (!togglesNote) applyTool(stroke);
  }

  function eraseAlongSegment({ points, screenUnit }: Stroke): void {
    const ids = findTouchedAnnotations(annotations, points, screenUnit).map(({ id }) => id);
    if (ids.length === 0) return;
    playSelectionHaptic();
    dispatch({ type: 'remove', ids });
  }

  function submitNoteText(text: string): void {
    if (!editedNote) return;
    const type = editedNote.text === null ? 'add' : 'replace';
    dispatch({ type, annotation: { ...editedNote, text } });
    setEditedNote(null);
  }

  return {
    onStrokeEnd: handleStrokeEnd,
    onStrokeSegment: tool === 'eraser' ? eraseAlongSegment : undefined,
    noteBubble: openNote
      ? {
          note: openNote,
          onEdit: () => setEditedNote(openNote),
          onDelete: () => dispatch({ type: 'remove', ids: [openNote.id] }),
        }
      : null,
    editedNote,
    submitNoteText,
    cancelNoteEditing: () => setEditedNote(null),
  };
}
