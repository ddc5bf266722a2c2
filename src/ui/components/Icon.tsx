import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement } from 'react';

import { SIZES, useColors, type ColorName } from '../theme/theme';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface IconProps {
  name: IconName;
  color?: ColorName;
  size?: number;
}

/** Screen readers skip an icon: the text or the control around it carries the meaning. */
export function Icon({ name, color = 'text', size = SIZES.icon }: IconProps): ReactElement {
  return <MaterialCommunityIcons aria-hidden name={name} color={useColors()[color]} size={size} />;
}
