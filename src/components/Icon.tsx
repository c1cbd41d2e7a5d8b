import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ColorToken } from '@/shared/colors';
import { useColors } from '@/shared/theme';

interface IconProps {
  icon: LucideIcon;
  tone?: ColorToken;
  size?: number;
}

export function Icon({ icon: Glyph, tone = 'primary', size = 22 }: IconProps): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Glyph color={colors[tone]} size={size} strokeWidth={2.2} />
    </View>
  );
}
