import { useTheme } from '@/hooks/useTheme';
import Feather from '@expo/vector-icons/Feather';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement } from 'react';

const MATERIAL_PREFIX = 'material:';

type FeatherName = keyof typeof Feather.glyphMap;
type MaterialName = keyof typeof MaterialCommunityIcons.glyphMap;

/** Feather draws navigation and actions; MaterialCommunityIcons draws equipment. */
export type IconName = FeatherName | `${typeof MATERIAL_PREFIX}${MaterialName}`;

export const ICON_FONTS = { ...Feather.font, ...MaterialCommunityIcons.font };

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

/** Decorative: screen readers skip it. */
export function Icon({ name, size = 20, color }: IconProps): ReactElement {
  const { colors } = useTheme();
  const glyphProps = { size, color: color ?? colors.secondaryText, 'aria-hidden': true };
  return name.startsWith(MATERIAL_PREFIX) ? (
    <MaterialCommunityIcons name={name.slice(MATERIAL_PREFIX.length) as MaterialName} {...glyphProps} />
  ) : (
    <Feather name={name as FeatherName} {...glyphProps} />
  );
}
