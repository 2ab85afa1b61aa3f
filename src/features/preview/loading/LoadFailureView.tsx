import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import CodeXml from 'lucide-react-native/icons/code-xml';
import FileCode from 'lucide-react-native/icons/file-code';
import FileUp from 'lucide-react-native/icons/file-up';
import Globe from 'lucide-react-native/icons/globe';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { Card } from '@/components/Card';
import { FailureState } from '@/components/FailureState';
import { ListRow } from '@/components/ListRow';
import { TextButton } from '@/components/TextButton';
import { formatJobTitle } from '@/domain/conversionHistory';
import type { ConversionJob } from '@/domain/conversionJob';
import type { AppError } from '@/domain/errors';
import type { RootStackParamList } from '@/domain/routes';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { radii, spacing } from '@/theme/metrics';

const SOURCE_APPEARANCES = {
  url: { icon: Globe, title: 'Couldn’t load this page' },
  file: { icon: FileCode, title: 'Couldn’t open this file' },
  code: { icon: CodeXml, title: 'Couldn’t show your HTML' },
} as const;

interface LoadFailureViewProps {
  job: ConversionJob;
  error: AppError;
  onRetry: () => void;
  /** Set if the failed response has a page of its own. */
  onShowPage?: () => void;
}

export function LoadFailureView({
  job,
  error,
  onRetry,
  onShowPage,
}: LoadFailureViewProps): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation<NativeStackNavigationProp<RootStackParamList>>();
  const { icon, title } = SOURCE_APPEARANCES[job.sourceType];

  function importFile(): void {
    navigation.popTo('MainTabs', { screen: 'Convert', params: { opensFilePicker: true } });
  }

  const actions = job.sourceType === 'url' && (
    <ButtonRow>
      <Button
        label="Import file"
        icon={FileUp}
        variant="outlined"
        onPress={importFile}
        style={styles.alternative}
      />
      <Button
        label="Code editor"
        icon={CodeXml}
        variant="outlined"
        onPress={() => navigation.replace('CodeEditor')}
        style={styles.alternative}
      />
    </ButtonRow>
  );

  return (
    <View style={styles.cover}>
      <FailureState title={title} error={error} actions={actions} onRetry={onRetry}>
        <Card>
          <ListRow
            icon={icon}
            iconColor="textSecondary"
            title={formatJobTitle(job)}
            titleLineCount={1}
            subtitle="Kept in Recent to retry"
            trailing={
              <View style={styles.badge}>
                <AppText variant="small" color="danger">
                  Failed
                </AppText>
              </View>
            }
          />
        </Card>
        {onShowPage && (
          <TextButton label="Show the page anyway" onPress={onShowPage} style={styles.link} />
        )}
      </FailureState>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  cover: { position: 'absolute', inset: 0, backgroundColor: colors.background },
  link: { marginVertical: -spacing.md },
  alternative: { paddingHorizontal: spacing.sm },
  badge: {
    paddingVertical: spacing.xs,
    paddingHorizontal: 10,
    borderRadius: radii.pill,
    backgroundColor: colors.dangerTint,
  },
}));
