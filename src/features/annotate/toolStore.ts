import { create } from 'zustand';

import { INK_COLORS, STROKE_WIDTHS } from '@/domain/annotation';

type AnnotationTool = 'pen' | 'highlighter' | 'note' | 'eraser';

export interface ToolSettings {
  tool: AnnotationTool;
  penColor: string;
  highlighterColor: string;
  strokeWidth: number;
}

/** Colours and stroke width persist until the app closes. */
export const useToolStore = create<ToolSettings>(() => ({
  tool: 'pen',
  penColor: INK_COLORS.Red,
  highlighterColor: INK_COLORS.Yellow,
  strokeWidth: STROKE_WIDTHS.Medium,
}));
