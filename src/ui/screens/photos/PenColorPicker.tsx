import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { createStyleHook, SIZES } from '../../theme/theme';

/** They become part of the photo, so they do not follow the theme. */
export const PEN_COLORS = [
  { name: 'red', value: '#FF3B30' },
  { name: 'yellow', value: '#FFE600' },
  { name: 'blue', value: '#2F9BFF' },
  { name: 'white', value: '#FFFFFF' },
] as const;

export function PenColorPicker({
  color,
  onChange,
}: {
  color: string;
  onChange: (color: string) => void;
}): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <Row role="radiogroup" aria-label={t('photos:drawing.color')}>
      {PEN_COLORS.map(({ name, value }) => (
        <Pressable
          key={name}
          role="radio"
          aria-label={t(`photos:drawing.colors.${name}`)}
          aria-checked={value === color}
          onPress={() => onChange(value)}
          style={({ pressed }) => [styles.swatch, { backgroundColor: value }, pressed && styles.pressed]}
        >
          {value === color && <Icon name="check-bold" color="primaryText" />}
        </Pressable>
      ))}
    </Row>
  );
}

const useStyles = createStyleHook((colors) => ({
  swatch: {
    alignItems: 'center',
    justifyContent: 'center',
    width: SIZES.target,
    height: SIZES.target,
    borderRadius: SIZES.cornerRadius,
    borderWidth: 1,
    borderBottomWidth: SIZES.buttonEdge,
    borderColor: colors.outline,
  },
  pressed: { borderBottomWidth: 1 },
}));
