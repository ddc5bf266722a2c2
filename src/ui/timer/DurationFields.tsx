import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { DurationText } from '../../domain/durationText';
import { FieldMessages } from '../components/FieldFrame';
import { Row } from '../components/Row';
import { TextField } from '../components/TextField';
import { SPACING } from '../theme/theme';

const MAX_PART_LENGTH = 5;

interface DurationFieldsProps {
  value: DurationText;
  error?: string;
  onChange: (value: DurationText) => void;
}

export function DurationFields({ value, error, onChange }: DurationFieldsProps): ReactElement {
  const { t } = useTranslation();

  return (
    <View style={styles.fields}>
      <Row>
        {(['hours', 'minutes'] as const).map((unit) => (
          <View key={unit} style={styles.field}>
            <TextField
              selectTextOnFocus
              label={t(`time:${unit}`)}
              inputMode={unit === 'hours' ? 'decimal' : 'numeric'}
              maxLength={MAX_PART_LENGTH}
              placeholder="0"
              value={value[unit]}
              onChangeText={(text) => onChange({ ...value, [unit]: text })}
            />
          </View>
        ))}
      </Row>
      <FieldMessages error={error} />
    </View>
  );
}

const styles = StyleSheet.create({ fields: { gap: SPACING.xs }, field: { flex: 1 } });
