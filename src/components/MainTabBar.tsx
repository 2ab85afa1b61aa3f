import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { COMPACT_MAX_FONT_SCALE } from '@/theme/metrics';

import { AppText } from './AppText';
import { FloatingBar } from './FloatingBar';
import { GradientFill } from './GradientFill';
import { BAR_ICON_SIZE, Icon } from './Icon';
import { SlidingIndicator } from './SlidingIndicator';
import { SpringPressable } from './SpringPressable';

const TAB_HEIGHT = 52;

interface MainTabBarProps {
  tabs: readonly { label: string; icon: LucideIcon; onPress: () => void }[];
  activeIndex: number;
}

export function MainTabBar({ tabs, activeIndex }: MainTabBarProps): ReactNode {
  return (
    <FloatingBar role="tablist">
      <SlidingIndicator selectedIndex={activeIndex} itemCount={tabs.length}>
        <GradientFill gradient="action" borderRadius={TAB_HEIGHT / 2} />
      </SlidingIndicator>
      {tabs.map(({ label, icon, onPress }, index) => {
        const isActive = index === activeIndex;
        const color = isActive ? 'onGradient' : 'textSecondary';
        return (
          <SpringPressable
            key={label}
            role="tab"
            aria-label={label}
            aria-selected={isActive}
            onPress={onPress}
            style={styles.tab}
          >
            <Icon icon={icon} size={BAR_ICON_SIZE} color={color} />
            <AppText
              variant={isActive ? 'smallStrong' : 'small'}
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            >
              {label}
            </AppText>
          </SpringPressable>
        );
      })}
    </FloatingBar>
  );
}

const styles = StyleSheet.create({
  tab: { flex: 1, height: TAB_HEIGHT, alignItems: 'center', justifyContent: 'center', gap: 2 },
});
