import { useNavigation, useRoute, type RouteProp } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { NavigationBar } from '@/components/NavigationBar';
import type { RootStackParamList } from '@/domain/routes';

import { TOOLS } from '../toolCatalog';

interface ToolNavigationBarProps {
  subtitle?: string;
  trailing?: ReactNode;
  onBack?: () => void;
}

export function ToolNavigationBar({ onBack, ...barProps }: ToolNavigationBarProps): ReactNode {
  const navigation = useNavigation();
  const { toolId } = useRoute<RouteProp<RootStackParamList, 'Tool'>>().params;
  return (
    <NavigationBar
      {...barProps}
      title={TOOLS[toolId].title}
      onBack={onBack ?? (() => navigation.goBack())}
    />
  );
}
