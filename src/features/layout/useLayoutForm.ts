import { useReducer } from 'react';

import type { LayoutSettings } from '@/domain/layout';
import { validateLayout, type LayoutError } from '@/domain/layoutValidation';

import { toFormValues, toLayout, type LayoutFormValues } from './layoutFormValues';

interface LayoutFormState {
  values: LayoutFormValues;
  /** Equals `values` whenever the form has no errors. */
  lastValidLayout: LayoutSettings;
}

export interface LayoutForm extends LayoutFormState {
  errors: LayoutError[];
  changeValues: (changes: Partial<LayoutFormValues>) => void;
}

export function createFormState(layout: LayoutSettings): LayoutFormState {
  return { values: toFormValues(layout), lastValidLayout: layout };
}

export function applyChanges(
  state: LayoutFormState,
  changes: Partial<LayoutFormValues>,
): LayoutFormState {
  // A named paper hides the custom size fields, so they must not keep invalid text.
  const { widthMm, heightMm } = toFormValues(state.lastValidLayout);
  const isCustomPaper = (changes.paper ?? state.values.paper) === 'custom';
  const values = { ...state.values, ...(!isCustomPaper && { widthMm, heightMm }), ...changes };
  const layout = toLayout(values);
  const isValid = validateLayout(layout).length === 0;
  return { values, lastValidLayout: isValid ? layout : state.lastValidLayout };
}

export function useLayoutForm(initialLayout: LayoutSettings): LayoutForm {
  const [state, changeValues] = useReducer(applyChanges, initialLayout, createFormState);
  return { ...state, errors: validateLayout(toLayout(state.values)), changeValues };
}
