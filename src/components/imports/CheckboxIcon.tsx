import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';

import { Icon } from '@/components/ui/Icon';

export function CheckboxIcon({ isSelected }: { isSelected: boolean }) {
  return (
    <Icon
      icon={isSelected ? SquareCheck : Square}
      color={isSelected ? 'primary' : 'outline'}
      size={24}
    />
  );
}
