import { useNavigation } from '@react-navigation/native';
import Moon from 'lucide-react-native/icons/moon';
import PanelsTopLeft from 'lucide-react-native/icons/panels-top-left';
import Ruler from 'lucide-react-native/icons/ruler';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Sun from 'lucide-react-native/icons/sun';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import TextCursorInput from 'lucide-react-native/icons/text-cursor-input';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/Card';
import { GroupHeading } from '@/components/GroupHeading';
import { IconBadge } from '@/components/IconBadge';
import { InlineNotice } from '@/components/InlineNotice';
import { ListRow } from '@/components/ListRow';
import { MODE_LABELS } from '@/components/modeOptions';
import { Screen } from '@/components/Screen';
import { SegmentedPicker, type SegmentOption } from '@/components/SegmentedPicker';
import { TabHeader } from '@/components/TabHeader';
import { showErrorToast } from '@/components/toasts';
import { formatMargins, formatPaper } from '@/domain/formatLayout';
import type { Settings } from '@/domain/settings';
import { useServices } from '@/runtime/RuntimeProvider';
import { useSettings } from '@/runtime/useSettings';
import { spacing } from '@/theme/metrics';

import { ClearHistorySheet } from './ClearHistorySheet';
import { DefaultModeSheet } from './DefaultModeSheet';
import { FileNamePatternSheet } from './FileNamePatternSheet';
import { StorageUsageSummary } from './StorageUsageSummary';
import appConfig from '../../../app.json';

const APPEARANCE_OPTIONS: readonly SegmentOption<Settings['appearance']>[] = [
  { value: 'system', label: 'System', icon: SunMoon },
  { value: 'light', label: 'Light', icon: Sun },
  { value: 'dark', label: 'Dark', icon: Moon },
];

type SheetName = 'defaultMode' | 'fileNamePattern' | 'clearHistory';

export function SettingsScreen(): ReactNode {
  const navigation = useNavigation();
  const { settings } = useServices();
  const { defaultLayout, defaultMode, fileNamePattern, appearance } = useSettings();
  const [openSheetName, setOpenSheetName] = useState<SheetName | null>(null);
  const closeSheet = (): void => setOpenSheetName(null);

  return (
    <Screen isScrollable hasTabBar>
      <TabHeader title="Settings" subtitle={`Pagefold ${appConfig.expo.version}`} />

      <GroupHeading title="New conversions" />
      <Card>
        <ListRow
          leading={<IconBadge icon={Ruler} />}
          title="Default layout"
          subtitle={`${formatPaper(defaultLayout)} · ${formatMargins(defaultLayout.margins)}`}
          hasChevron
          onPress={() => navigation.navigate('DefaultLayout')}
        />
        <ListRow
          leading={<IconBadge icon={PanelsTopLeft} />}
          title="Default mode"
          subtitle={MODE_LABELS[defaultMode]}
          hasChevron
          hasSeparator
          onPress={() => setOpenSheetName('defaultMode')}
        />
        <ListRow
          leading={<IconBadge icon={TextCursorInput} />}
          title="File name pattern"
          subtitle={fileNamePattern}
          hasChevron
          hasSeparator
          onPress={() => setOpenSheetName('fileNamePattern')}
        />
      </Card>

      <GroupHeading title="Appearance" />
      <SegmentedPicker
        label="Appearance"
        options={APPEARANCE_OPTIONS}
        value={appearance}
        onChange={(value) =>
          void settings.updateSettings({ appearance: value }).catch(showErrorToast)
        }
      />

      <GroupHeading title="Storage" />
      <Card>
        <StorageUsageSummary />
        <ListRow
          icon={Trash2}
          title="Clear history"
          isDestructive
          onPress={() => setOpenSheetName('clearHistory')}
        />
      </Card>

      <InlineNotice
        icon={ShieldCheck}
        message="No account and no analytics. The network is used only to load the pages you ask for."
        style={styles.privacyNotice}
      />

      <DefaultModeSheet isOpen={openSheetName === 'defaultMode'} onClose={closeSheet} />
      <FileNamePatternSheet isOpen={openSheetName === 'fileNamePattern'} onClose={closeSheet} />
      <ClearHistorySheet isOpen={openSheetName === 'clearHistory'} onClose={closeSheet} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  privacyNotice: { marginTop: spacing.lg },
});
