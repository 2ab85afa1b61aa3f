import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactNode } from 'react';

import { IconButton } from './IconButton';
import { TextField, type TextFieldProps } from './TextField';

export function PasswordField(
  fieldProps: Omit<TextFieldProps, 'trailing' | 'isClearable' | 'secureTextEntry'>,
): ReactNode {
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <TextField
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      {...fieldProps}
      secureTextEntry={!isRevealed}
      trailing={
        <IconButton
          icon={isRevealed ? EyeOff : Eye}
          iconSize={20}
          color="textSecondary"
          label={isRevealed ? 'Hide password' : 'Show password'}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
    />
  );
}
