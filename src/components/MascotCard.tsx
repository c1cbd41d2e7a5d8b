import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useHasLargeText } from '@/shared/text-scale';
import { radius, spacing, useColors } from '@/shared/theme';
import { Mascot, type MascotMood } from './artwork/Mascot';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

interface MascotCardProps {
  mood: MascotMood;
  title: string;
  message: string;
  onPress?: () => void;
}

export function MascotCard({ mood, title, message, onPress }: MascotCardProps): ReactNode {
  const colors = useColors();
  const mascotSize = useHasLargeText() ? 40 : 60;
  const cardStyle = [styles.card, { backgroundColor: colors.primaryContainer }];
  const content = (
    <>
      <Mascot mood={mood} size={mascotSize} />
      <View style={[styles.bubbleTail, { backgroundColor: colors.surface }]} />
      <View style={[styles.bubble, { backgroundColor: colors.surface }]}>
        <View style={styles.text}>
          <Typography variant="smallBold">{title}</Typography>
          <Typography variant="small" tone="textSecondary">
            {message}
          </Typography>
        </View>
        {onPress && <Icon icon={ChevronRight} tone="textSecondary" size={18} />}
      </View>
    </>
  );

  return onPress ? (
    <Touchable role="button" onPress={onPress} style={cardStyle}>
      {content}
    </Touchable>
  ) : (
    <View accessible style={cardStyle}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
  },
  bubbleTail: {
    width: spacing.md,
    height: spacing.md,
    marginLeft: spacing.xs,
    marginRight: -spacing.sm,
    transform: [{ rotate: '45deg' }],
  },
  bubble: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.sm,
    paddingLeft: spacing.md,
    borderRadius: radius.control,
  },
  text: { flex: 1 },
});
