/** A label stores its colour, so the values are the same in both themes. */
export const LABEL_COLORS = [
  { name: 'Blue', color: '#2563EB' },
  { name: 'Amber', color: '#D97706' },
  { name: 'Green', color: '#059669' },
  { name: 'Pink', color: '#DB2777' },
] as const;
