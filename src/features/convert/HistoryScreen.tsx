import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { CenteredPane } from '@/components/CenteredPane';
import { FailureState } from '@/components/FailureState';
import { NavigationBar } from '@/components/NavigationBar';
import { Screen } from '@/components/Screen';
import { SkeletonRows } from '@/components/SkeletonRows';
import { StatusMessage } from '@/components/StatusMessage';
import { hasOutcome } from '@/domain/conversionHistory';
import type { RootStackParamList } from '@/domain/routes';
import { useStorageQuery } from '@/runtime/useStorageQuery';
import { contentColumnStyle, MIN_TARGET_SIZE, spacing } from '@/theme/metrics';

import { HistoryList } from './HistoryList';

const PAGE_SIZE = 100;

export function HistoryScreen({
  navigation,
}: NativeStackScreenProps<RootStackParamList, 'History'>): ReactNode {
  const [limit, setLimit] = useState(PAGE_SIZE);
  const query = useStorageQuery(['jobs', limit], (services) => services.jobs.listJobs(limit));
  const jobs = useMemo(() => query.data?.filter(hasOutcome), [query.data]);

  function loadNextPage(): void {
    if (query.data?.length === limit) setLimit(limit + PAGE_SIZE);
  }

  function renderContent(): ReactNode {
    if (query.isError) {
      return (
        <FailureState
          title="Couldn’t load your history"
          error={query.error}
          onRetry={() => void query.refetch()}
        />
      );
    }
    if (!jobs) {
      return (
        <Card style={styles.skeleton}>
          <SkeletonRows shape="recent" rowCount={5} />
        </Card>
      );
    }
    if (jobs.length > 0) return <HistoryList jobs={jobs} onEndReached={loadNextPage} />;
    return (
      <CenteredPane>
        <StatusMessage
          title="Nothing converted yet"
          message={'Every page and file you convert\nis listed here.'}
          action={<Button label="Convert a page" icon={Plus} onPress={() => navigation.goBack()} />}
        />
      </CenteredPane>
    );
  }

  return (
    <Screen
      isFullWidth
      header={<NavigationBar title="History" onBack={() => navigation.goBack()} />}
      contentStyle={contentColumnStyle}
    >
      {renderContent()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  skeleton: { marginTop: MIN_TARGET_SIZE, marginHorizontal: spacing.gutter },
});
