import { useState, type ReactNode } from 'react';
import { Platform } from 'react-native';

import { Button } from '@/components/Button';
import { GroupHeading } from '@/components/GroupHeading';
import { TextField } from '@/components/TextField';
import { getUserMessage } from '@/domain/errors';
import { formatPageRanges, listAllPageNumbers, validatePageRanges } from '@/domain/pageRanges';

import { trimIncompleteRange } from './rangeText';

// Android's number pads may lack the comma or the dash; its password layout has a row of digits.
const KEYBOARD_TYPE = Platform.OS === 'android' ? 'visible-password' : 'numbers-and-punctuation';

/** A button in the empty field that fills it with `text`. */
export interface RangePreset {
  label: string;
  text: string;
}

export function createAllPagesPreset(pageCount: number): RangePreset {
  return { label: 'All pages', text: formatPageRanges(listAllPageNumbers(pageCount)) };
}

interface PageRangeFieldProps {
  text: string;
  pageCount: number;
  preset: RangePreset;
  onChangeText: (text: string) => void;
}

export function PageRangeField({
  text,
  pageCount,
  preset,
  onChangeText,
}: PageRangeFieldProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false);
  const { error } = validatePageRanges(isFocused ? trimIncompleteRange(text) : text, pageCount);

  return (
    <>
      <GroupHeading title="Page ranges" caption="For example 1-3,5,8-10" />
      <TextField
        label="Page ranges"
        placeholder={pageCount === 1 ? 'Page 1' : `Pages 1 to ${pageCount}`}
        keyboardType={KEYBOARD_TYPE}
        enterKeyHint="done"
        autoComplete="off"
        autoCorrect={false}
        isClearable
        trailing={
          <Button
            label={preset.label}
            variant="raised"
            size="compact"
            onPress={() => onChangeText(preset.text)}
          />
        }
        value={text}
        error={error && getUserMessage(error)}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
      />
    </>
  );
}
