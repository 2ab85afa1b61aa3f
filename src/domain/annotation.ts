/** Fractions (0 to 1) of the page as displayed, from its top left corner. */
export type PagePoint = [x: number, y: number];

export interface Annotation {
  /** Unique within a document, and equal in every version that holds this annotation. */
  id: string;
  /** Numbered from 1. */
  page: number;
  kind: 'ink' | 'highlight' | 'note';
  /** A stroke's vertices, a highlight's opposite corners (one pair a line), or a note's centre. */
  points: PagePoint[];
  color: string;
  text: string | null;
  /** The width of an ink stroke in PDF points. */
  strokeWidth: number | null;
}
