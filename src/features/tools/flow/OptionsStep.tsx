import type { ReactNode } from 'react';

import type { ToolId } from '@/domain/routes';
import { isInputLocked } from '@/services/tools/toolInput';

import type { MultipleInputOptionsProps } from './toolOperation';
import { CompressOptions } from '../compress/CompressOptions';
import { PngOptions } from '../export/PngOptions';
import { TextOptions } from '../export/TextOptions';
import { ZipOptions } from '../export/ZipOptions';
import { NoInputStep } from '../inputs/NoInputStep';
import { UnlockStep } from '../inputs/UnlockStep';
import { MergeOptions } from '../merge/MergeOptions';
import { ProtectOptions } from '../protect/ProtectOptions';
import { ReorderOptions } from '../reorder/ReorderOptions';
import { RotateCropOptions } from '../rotateCrop/RotateCropOptions';
import { SplitOptions } from '../split/SplitOptions';

const SINGLE_INPUT_OPTIONS = {
  split: SplitOptions,
  reorder: ReorderOptions,
  rotateCrop: RotateCropOptions,
  compress: CompressOptions,
  protect: ProtectOptions,
  exportText: TextOptions,
  exportPng: PngOptions,
};

interface OptionsStepProps extends MultipleInputOptionsProps {
  toolId: ToolId;
  isCovered: boolean;
}

/** Shows the tool's options, once there is an input and every password that it needs is known. */
export function OptionsStep({ toolId, isCovered, ...optionsProps }: OptionsStepProps): ReactNode {
  const { inputs, onInputsChange, onChooseInput, onRun } = optionsProps;
  const [input] = inputs;
  if (!input) return <NoInputStep toolId={toolId} onChooseInput={onChooseInput} />;
  // A ZIP stores encrypted PDFs unchanged, so it needs no password.
  if (toolId === 'zip') return <ZipOptions {...optionsProps} />;

  const lockedInput = inputs.find(isInputLocked);
  if (lockedInput) {
    // The password field takes the focus when it mounts, which would open the keyboard.
    if (isCovered) return null;
    return (
      <UnlockStep
        key={lockedInput.uri}
        lockedInput={lockedInput}
        inputs={inputs}
        onInputsChange={onInputsChange}
      />
    );
  }
  if (toolId === 'merge') return <MergeOptions {...optionsProps} />;

  const Options = SINGLE_INPUT_OPTIONS[toolId];
  return (
    <Options
      key={input.uri}
      input={input}
      isCovered={isCovered}
      onChooseInput={onChooseInput}
      onRun={onRun}
    />
  );
}
