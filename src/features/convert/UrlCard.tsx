import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Globe from 'lucide-react-native/icons/globe';
import { useRef, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type TextInput } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { TextField } from '@/components/TextField';
import { spacing } from '@/theme/metrics';

import type { UrlForm } from './useUrlForm';

/** In a narrower window the Paste button would clip a placeholder that has the scheme. */
const FULL_PLACEHOLDER_MIN_WIDTH = 350;

export function UrlCard({ form }: { form: UrlForm }): ReactNode {
  const inputRef = useRef<TextInput>(null);
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < FULL_PLACEHOLDER_MIN_WIDTH;

  function handleSubmit(): void {
    if (form.text.trim() === '') inputRef.current?.focus();
    else form.submitUrl();
  }

  return (
    <Card isPadded style={styles.card}>
      <View style={styles.heading}>
        <Icon icon={Globe} color="primary" />
        <AppText role="heading" variant="heading">
          Web page URL
        </AppText>
      </View>
      <TextField
        ref={inputRef}
        label="Web page URL"
        placeholder={isNarrow ? 'example.com' : 'https://example.com'}
        value={form.text}
        error={form.errorMessage}
        onChangeText={form.changeText}
        onSubmitEditing={handleSubmit}
        inputMode="url"
        enterKeyHint="go"
        submitBehavior="submit"
        textContentType="URL"
        autoCapitalize="none"
        autoCorrect={false}
        isClearable
        trailing={
          <Button
            label="Paste"
            variant="raised"
            size="compact"
            icon={ClipboardPaste}
            onPress={form.pasteText}
          />
        }
      />
      <Button label="Preview" disabled={form.errorMessage !== null} onPress={handleSubmit} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
