import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { useTheme } from '@/theme/useTheme';

const VIEW_BOX = { width: 176, height: 144 };
const PAGE_OUTLINE_PATH =
  'M57 12h62a12 12 0 0 1 12 12v74l-30 30H57a12 12 0 0 1-12-12V24a12 12 0 0 1 12-12z';

interface PageIllustrationProps {
  width?: number;
  hasBackPages?: boolean;
}

/** The app icon's page in outline, for empty states and the progress ring. */
export function PageIllustration({
  width = VIEW_BOX.width,
  hasBackPages = true,
}: PageIllustrationProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg
        width={width}
        height={(width * VIEW_BOX.height) / VIEW_BOX.width}
        viewBox={`0 0 ${VIEW_BOX.width} ${VIEW_BOX.height}`}
      >
        {hasBackPages && (
          <G fill={colors.primaryTint}>
            <Rect x={18} y={26} width={72} height={98} rx={8} transform="rotate(-10 54 75)" />
            <Rect x={86} y={26} width={72} height={98} rx={8} transform="rotate(10 122 75)" />
          </G>
        )}
        <Path d={PAGE_OUTLINE_PATH} fill={colors.surface} />
        <G stroke={colors.primary} strokeWidth={2.5} strokeLinejoin="round">
          <Path
            d="M57 12h62a12 12 0 0 1 12 12v12H45V24a12 12 0 0 1 12-12z"
            fill={colors.primaryTint}
          />
          <Path d="M131 98h-20a10 10 0 0 0-10 10v20z" fill={colors.primaryTint} />
          <Path d={PAGE_OUTLINE_PATH} fill="none" />
        </G>
        {[60, 70, 80].map((centerX) => (
          <Circle key={centerX} cx={centerX} cy={24.5} r={2.75} fill={colors.primary} />
        ))}
        <G stroke={colors.primary} strokeWidth={5.5} strokeLinecap="round">
          <Path d="M60 55h56" />
          <Path d="M60 71h44M60 87h26" strokeOpacity={0.3} />
        </G>
      </Svg>
    </View>
  );
}
