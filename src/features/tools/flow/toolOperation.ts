import type { LibraryDocument } from '@/domain/library';
import type { TaskOptions } from '@/domain/task';
import type { Services } from '@/services/Services';
import type { PngExport } from '@/services/tools/exportPng';
import type { TextExport } from '@/services/tools/exportText';
import type { ZipExport } from '@/services/tools/exportZip';
import type { ToolInput } from '@/services/tools/toolInput';

/** `document` opens in the Viewer, `unchanged` returns to the options, and the rest have a screen. */
export type ToolResult =
  | { type: 'document'; document: LibraryDocument; notices?: string[] }
  | { type: 'unchanged' }
  | { type: 'split'; documents: LibraryDocument[] }
  | { type: 'protected'; document: LibraryDocument; password: string; original: ToolInput }
  | { type: 'text'; output: TextExport }
  | { type: 'noText' }
  | { type: 'png'; output: PngExport; requestedDpi: number }
  | { type: 'zip'; output: ZipExport };

export type ToolOperation = (services: Services, task: TaskOptions) => Promise<ToolResult>;

export interface SingleInputOptionsProps {
  input: ToolInput;
  /** Whether progress, a failure or a result covers the options. */
  isCovered: boolean;
  onChooseInput: () => void;
  onRun: (operation: ToolOperation) => void;
}

export interface MultipleInputOptionsProps {
  inputs: ToolInput[];
  onChooseInput: () => void;
  onInputsChange: (inputs: ToolInput[]) => void;
  onRun: (operation: ToolOperation) => void;
}
