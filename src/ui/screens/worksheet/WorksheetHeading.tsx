import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { WorksheetItem } from '../../../domain/worksheet/evaluateSection';
import { SectionHeading } from '../../components/SectionHeading';
import { Text } from '../../components/Text';
import { createStyleHook, SPACING } from '../../theme/theme';

/** A section without a title gets a line, so that its fields do not seem to belong to the previous one. */
export function WorksheetHeading({ heading }: { heading: Extract<WorksheetItem, { kind: 'heading' }> }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const title = heading.isAdded ? t('worksheet:addedSection') : heading.title;
  if (title === null) return <View style={styles.divider} />;
  return (
    <View>
      {heading.parentTitles.length > 0 && (
        <Text variant="label" color="secondaryText" style={styles.parentTitles}>
          {heading.parentTitles.join(' / ')}
        </Text>
      )}
      <SectionHeading title={title} />
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  divider: { height: 1, marginVertical: SPACING.xs, backgroundColor: colors.divider },
  parentTitles: { marginTop: SPACING.sm, marginBottom: -SPACING.sm },
}));
