import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { Icon } from './Icon';

export function RadioIcon({ isSelected }: { isSelected: boolean }): ReactNode {
  return isSelected ? (
    <Icon icon={CircleCheck} size={24} />
  ) : (
    <Icon icon={Circle} tone="controlBorder" size={24} />
  );
}
