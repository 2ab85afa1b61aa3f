import type { NavigatorScreenParams } from '@react-navigation/native';

import type { StoredCapture } from './capture';
import type { PageRuleLayout } from './layout';

export type ToolId =
  | 'merge'
  | 'split'
  | 'reorder'
  | 'rotateCrop'
  | 'compress'
  | 'protect'
  | 'exportText'
  | 'exportPng'
  | 'zip';

export type MainTabParamList = {
  /** `sharedUrl` fills the URL field; `sharedFileUri` starts an import. */
  Convert: { sharedUrl?: string; sharedFileUri?: string; opensFilePicker?: boolean } | undefined;
  Library: undefined;
  Tools: undefined;
  Settings: undefined;
};

// Navigation state is never persisted, so a password in a route stays in memory.
export type RootStackParamList = {
  MainTabs: NavigatorScreenParams<MainTabParamList> | undefined;
  CodeEditor: undefined;
  Preview: { jobId: string };
  /** `pageRuleLayout` is set when the source has its own `@page` rule. */
  Layout: { jobId: string; capture: StoredCapture; pageRuleLayout?: PageRuleLayout };
  Progress: { jobId: string; capture: StoredCapture };
  /** `notices` are shown above the pages, in the user's words. */
  Viewer: { documentId: string; notices?: string[]; password?: string };
  Annotate: { documentId: string; pageNumber?: number; password?: string };
  Tool: {
    toolId: ToolId;
    documentIds?: string[];
    pickedFiles?: { uri: string; name: string }[];
    password?: string;
  };
  History: undefined;
  FoldersAndLabels: undefined;
  DefaultLayout: undefined;
};
