import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { getNoteCenter, type Annotation } from '@/domain/annotation';
import { NOTE_MARKER } from '@/domain/noteMarker';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { radii, spacing } from '@/theme/metrics';

import type { Viewport, ViewportBounds } from './viewport';

const BUBBLE_WIDTH = 188;
const MAX_TEXT_HEIGHT = 128;
const MARKER_RADIUS = NOTE_MARKER.size / 2;
const GAP = spacing.xs;

export interface NoteBubbleProps {
  note: Annotation;
  onEdit: () => void;
  onDelete: () => void;
}

/** A note's text, below its marker or, where there is no room, above it. */
export function NoteBubble({
  note,
  onEdit,
  onDelete,
  viewport,
  bounds: { canvasSize, pageSize },
}: NoteBubbleProps & { viewport: SharedValue<Viewport>; bounds: ViewportBounds }): ReactNode {
  const styles = useStyles();
  const height = useSharedValue(0);
  const [x, y] = getNoteCenter(note);

  const positionStyle = useAnimatedStyle(() => {
    const page = viewport.get();
    const markerRight = page.x + x * pageSize.width * page.scale + MARKER_RADIUS;
    const markerY = page.y + y * pageSize.height * page.scale;
    const topIfBelow = markerY + MARKER_RADIUS + GAP;
    const topIfAbove = Math.max(GAP, markerY - MARKER_RADIUS - GAP - height.get());
    return {
      opacity: height.get() > 0 ? 1 : 0,
      left: clamp(markerRight - BUBBLE_WIDTH, GAP, canvasSize.width - BUBBLE_WIDTH - GAP),
      top: topIfBelow + height.get() <= canvasSize.height ? topIfBelow : topIfAbove,
    };
  });

  return (
    <Animated.View
      style={[styles.bubble, positionStyle]}
      onLayout={({ nativeEvent }) => height.set(nativeEvent.layout.height)}
    >
      <ScrollView style={styles.textArea} contentContainerStyle={styles.text}>
        <AppText variant="caption" color="noteText">
          {note.text}
        </AppText>
      </ScrollView>
      <View style={styles.actions}>
        <IconButton
          icon={Pencil}
          iconSize={18}
          color="noteText"
          label="Edit note"
          onPress={onEdit}
        />
        <IconButton
          icon={Trash2}
          iconSize={18}
          color="noteText"
          label="Delete note"
          onPress={onDelete}
        />
      </View>
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  bubble: {
    position: 'absolute',
    width: BUBBLE_WIDTH,
    borderRadius: radii.control,
    backgroundColor: colors.noteBubble,
    boxShadow: shadows.floating,
  },
  textArea: { maxHeight: MAX_TEXT_HEIGHT },
  text: { paddingTop: 10, paddingHorizontal: spacing.md },
  actions: { flexDirection: 'row', justifyContent: 'flex-end' },
}));
