import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useState, type ReactNode } from 'react';

import { Screen } from '@/components/Screen';
import { formatCount } from '@/domain/formatCount';
import type { RootStackParamList } from '@/domain/routes';
import { getOutputPassword } from '@/services/tools/toolInput';

import { FailureStep } from './flow/FailureStep';
import { OptionsStep } from './flow/OptionsStep';
import { ProgressStep } from './flow/ProgressStep';
import { ResultStep } from './flow/ResultStep';
import { StepStack } from './flow/StepStack';
import { ToolNavigationBar } from './flow/ToolNavigationBar';
import { useToolRun } from './flow/useToolRun';
import { InputChooserSheet } from './inputs/InputChooserSheet';
import type { InputSelection } from './inputs/openSelection';
import { RejectedFilesStep } from './inputs/RejectedFilesStep';
import { useToolInputs } from './inputs/useToolInputs';
import { TOOLS } from './toolCatalog';

/** The flow that every tool shares: inputs, passwords, options, progress, and a failure or result. */
export function ToolScreen({
  route,
}: NativeStackScreenProps<RootStackParamList, 'Tool'>): ReactNode {
  const { toolId } = route.params;
  const [isChooserOpen, setIsChooserOpen] = useState(false);
  const { inputs, setInputs, opening } = useToolInputs(route.params);
  const outputPassword = getOutputPassword(inputs);
  const run = useToolRun(outputPassword);

  function openChooser(): void {
    setIsChooserOpen(true);
  }

  function confirmSelection(selection: InputSelection): void {
    setIsChooserOpen(false);
    opening.start(selection);
  }

  function renderOpeningStep(): ReactNode {
    const { state, rejectedFiles, cancel, clearRejectedFiles } = opening;
    if (opening.isReadingFiles) return <ProgressStep title="Opening your PDF" onCancel={cancel} />;
    if (state.status === 'failed') {
      return (
        <FailureStep
          title="Couldn’t open this PDF"
          error={state.error}
          onRetry={state.retry}
          onDismiss={cancel}
        />
      );
    }
    if (rejectedFiles.length === 0) return null;
    return (
      <RejectedFilesStep
        rejectedFiles={rejectedFiles}
        onChooseInput={openChooser}
        onContinue={inputs.length > 0 ? clearRejectedFiles : undefined}
      />
    );
  }

  function renderRunStep(): ReactNode {
    const { state, result, cancel } = run;
    const { progressTitle, failureTitle } = TOOLS[toolId];
    if (result)
      return (
        <ResultStep result={result} outputPassword={outputPassword} onBack={run.clearResult} />
      );
    if (state.status === 'failed') {
      return (
        <FailureStep
          title={failureTitle}
          error={state.error}
          onRetry={state.retry}
          onDismiss={cancel}
        />
      );
    }
    if (state.status === 'idle') return null;
    const subtitle = inputs.length > 1 ? formatCount(inputs.length, 'PDF') : inputs[0]?.title;
    return (
      <ProgressStep
        title={progressTitle}
        subtitle={subtitle}
        fraction={state.fraction}
        onCancel={cancel}
      />
    );
  }

  const overlay = renderOpeningStep() ?? renderRunStep();
  return (
    <StepStack overlay={overlay}>
      {opening.isInitialized ? (
        <OptionsStep
          toolId={toolId}
          inputs={inputs}
          isCovered={overlay !== null}
          onChooseInput={openChooser}
          onInputsChange={setInputs}
          onRun={run.start}
        />
      ) : (
        <Screen header={<ToolNavigationBar />} />
      )}
      <InputChooserSheet
        isOpen={isChooserOpen}
        toolId={toolId}
        currentInputs={inputs}
        onConfirm={confirmSelection}
        onClose={() => setIsChooserOpen(false)}
      />
    </StepStack>
  );
}
