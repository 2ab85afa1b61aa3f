import { useState, type ReactNode } from 'react';

import { PasswordPrompt } from '@/components/PasswordPrompt';
import { Screen } from '@/components/Screen';
import { TextButton } from '@/components/TextButton';
import { useAsyncAction } from '@/components/useAsyncAction';
import { getUserMessage } from '@/domain/errors';
import { useServices } from '@/runtime/RuntimeProvider';
import { unlockInput, type ToolInput } from '@/services/tools/toolInput';

import { ToolNavigationBar } from '../flow/ToolNavigationBar';

interface UnlockStepProps {
  lockedInput: ToolInput;
  inputs: ToolInput[];
  onInputsChange: (inputs: ToolInput[]) => void;
}

export function UnlockStep({ lockedInput, inputs, onInputsChange }: UnlockStepProps): ReactNode {
  const services = useServices();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const unlocking = useAsyncAction(
    async (password: string) => {
      const unlockedInput = await unlockInput(services, lockedInput, password);
      onInputsChange(inputs.map((input) => (input === lockedInput ? unlockedInput : input)));
    },
    (error) => setErrorMessage(getUserMessage(error)),
  );
  const skipButton = inputs.length > 1 && (
    <TextButton
      label="Skip"
      aria-label={`Skip ${lockedInput.title}`}
      size="bar"
      disabled={unlocking.isRunning}
      onPress={() => onInputsChange(inputs.filter((input) => input !== lockedInput))}
    />
  );

  return (
    <Screen isFullWidth header={<ToolNavigationBar trailing={skipButton} />}>
      <PasswordPrompt
        message={`Enter the password of “${lockedInput.title}”.`}
        submitLabel="Unlock"
        error={errorMessage}
        isSubmitting={unlocking.isRunning}
        onSubmit={unlocking.run}
      />
    </Screen>
  );
}
