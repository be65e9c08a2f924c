import type { Tone } from '@/constants/theme';
import type { ControlCategory } from '@shared/domain/circuits/control';
import type { ReactElement } from 'react';
import type { IconName } from './Icon';
import { IconContainer } from './IconContainer';

const CATEGORY_ICONS: Record<ControlCategory, IconName> = {
  pool: 'material:pump',
  spa: 'material:hot-tub',
  jets: 'material:chart-bubble',
  light: 'material:lightbulb-on-outline',
  cleaner: 'material:robot-vacuum',
  waterFeature: 'material:waterfall',
  generic: 'material:power-plug-outline',
};

export const CATEGORY_TONES: Record<ControlCategory, Tone> = {
  pool: 'primary',
  spa: 'heat',
  jets: 'water',
  light: 'light',
  cleaner: 'water',
  waterFeature: 'water',
  generic: 'primary',
};

interface ControlIconProps {
  category: ControlCategory;
  /** False draws the icon in grey. */
  isActive?: boolean;
  /** Fills the container with the category's colour, for equipment that is on. */
  isSolid?: boolean;
  size?: 'small' | 'regular';
}

export function ControlIcon({ category, isActive = true, isSolid, size }: ControlIconProps): ReactElement {
  return (
    <IconContainer
      icon={CATEGORY_ICONS[category]}
      tone={isActive ? CATEGORY_TONES[category] : 'neutral'}
      isSolid={isSolid}
      size={size}
    />
  );
}
