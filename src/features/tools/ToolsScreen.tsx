import { useNavigation } from '@react-navigation/native';
import { Fragment, useState, type ReactNode } from 'react';

import { GroupHeading } from '@/components/GroupHeading';
import { Screen } from '@/components/Screen';
import { TabHeader } from '@/components/TabHeader';
import type { ToolId } from '@/domain/routes';

import { InputChooserSheet } from './inputs/InputChooserSheet';
import type { InputSelection } from './inputs/openSelection';
import { ToolCardRows } from './ToolCardRows';

const TOOL_GROUPS: { title: string; rows: ToolId[][] }[] = [
  {
    title: 'Organise pages',
    rows: [
      ['merge', 'split'],
      ['reorder', 'rotateCrop'],
    ],
  },
  { title: 'Size and security', rows: [['compress', 'protect']] },
  { title: 'Export', rows: [['exportText', 'exportPng', 'zip']] },
];

export function ToolsScreen(): ReactNode {
  const navigation = useNavigation();
  const [chooser, setChooser] = useState<{ toolId: ToolId; isOpen: boolean } | null>(null);

  function openTool(toolId: ToolId, selection: InputSelection): void {
    setChooser({ toolId, isOpen: false });
    navigation.navigate('Tool', { toolId, ...selection });
  }

  return (
    <Screen isScrollable hasTabBar>
      <TabHeader title="Tools" subtitle="Each tool makes a copy and keeps the original" />
      {TOOL_GROUPS.map(({ title, rows }) => (
        <Fragment key={title}>
          <GroupHeading title={title} />
          <ToolCardRows rows={rows} onSelect={(toolId) => setChooser({ toolId, isOpen: true })} />
        </Fragment>
      ))}
      {chooser && (
        <InputChooserSheet
          {...chooser}
          onConfirm={(selection) => openTool(chooser.toolId, selection)}
          onClose={() => setChooser({ ...chooser, isOpen: false })}
        />
      )}
    </Screen>
  );
}
