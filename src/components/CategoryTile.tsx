import type { LucideIcon } from 'lucide-react-native';
import BatteryFull from 'lucide-react-native/icons/battery-full';
import Droplet from 'lucide-react-native/icons/droplet';
import Package from 'lucide-react-native/icons/package';
import Soup from 'lucide-react-native/icons/soup';
import Toilet from 'lucide-react-native/icons/toilet';
import Wheat from 'lucide-react-native/icons/wheat';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Category } from '@/domain/item';
import type { ColorToken } from '@/shared/colors';
import { radius, size, useColors } from '@/shared/theme';
import { Icon } from './Icon';

interface CategoryStyle {
  icon: LucideIcon;
  tone: ColorToken;
  container: ColorToken;
}

export const CATEGORY_STYLES: Record<Category, CategoryStyle> = {
  water: { icon: Droplet, tone: 'categoryWater', container: 'categoryWaterContainer' },
  staple: { icon: Wheat, tone: 'categoryStaple', container: 'categoryStapleContainer' },
  side: { icon: Soup, tone: 'categorySide', container: 'categorySideContainer' },
  toilet: { icon: Toilet, tone: 'categoryToilet', container: 'categoryToiletContainer' },
  battery: { icon: BatteryFull, tone: 'categoryBattery', container: 'categoryBatteryContainer' },
  other: { icon: Package, tone: 'categoryOther', container: 'categoryOtherContainer' },
};

export interface CategoryTileProps {
  category: Category;
  /** `plain` is for a tinted row, and `inactive` for a used-up item. */
  appearance?: 'tinted' | 'plain' | 'inactive';
  isLarge?: boolean;
}

export function CategoryTile({
  category,
  appearance = 'tinted',
  isLarge,
}: CategoryTileProps): ReactNode {
  const colors = useColors();
  const { icon, tone, container } = CATEGORY_STYLES[category];
  const backgroundColor = colors[appearance === 'tinted' ? container : 'surface'];
  return (
    <View style={[styles.tile, isLarge && styles.large, { backgroundColor }]}>
      <Icon
        icon={icon}
        tone={appearance === 'inactive' ? 'textSecondary' : tone}
        size={isLarge ? 32 : 22}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: size.tile,
    height: size.tile,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.tile,
  },
  large: { width: size.row, height: size.row, borderRadius: radius.control },
});
