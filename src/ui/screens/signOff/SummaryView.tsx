import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';

import { isBitmapType } from '../../../domain/photo';
import type { SummaryLine, WorkSummary } from '../../../domain/report/workSummary';
import type { TaskId } from '../../../domain/task';
import { Readout } from '../../components/Readout';
import { Row } from '../../components/Row';
import { SectionHeading } from '../../components/SectionHeading';
import { TaskImage } from '../../components/TaskImage';
import { Text } from '../../components/Text';
import { Tile } from '../../components/Tile';
import { createStyleHook, SPACING } from '../../theme/theme';

const IMAGE_HEIGHT = 120;
/** A value up to this length stays beside its label, and the label wraps instead. */
const MAX_INLINE_VALUE_LENGTH = 7;

export function SummaryView({ taskId, summary }: { taskId: TaskId; summary: WorkSummary }): ReactElement {
  return (
    <>
      <SummaryLines taskId={taskId} lines={summary.headerLines} />
      {summary.sections.map(({ title, lines }, index) => (
        <Fragment key={index}>
          <SectionHeading title={title} />
          <SummaryLines taskId={taskId} lines={lines} />
        </Fragment>
      ))}
    </>
  );
}

function SummaryLines({ taskId, lines }: { taskId: TaskId; lines: SummaryLine[] }): ReactElement {
  const styles = useStyles();
  return (
    <Tile>
      {lines.map(({ label, detail, value, file, isTotal }, index) => (
        <View key={index} accessible style={[styles.line, index > 0 && styles.divided]}>
          <Row isJustified wraps={value.length > MAX_INLINE_VALUE_LENGTH}>
            {isTotal ? <Text variant="heading">{label}</Text> : <Text color="secondaryText">{label}</Text>}
            {isTotal ? <Readout isCompact value={value} /> : <Text style={styles.value}>{value}</Text>}
          </Row>
          {!!detail && (
            <Text variant="caption" color="secondaryText">
              {detail}
            </Text>
          )}
          {file && isBitmapType(file.mimeType) && (
            <TaskImage
              taskId={taskId}
              file={file}
              accessibilityLabel={label}
              contentFit="contain"
              contentPosition="left"
              style={styles.image}
            />
          )}
        </View>
      ))}
    </Tile>
  );
}

const useStyles = createStyleHook((colors) => ({
  line: { gap: SPACING.xs },
  divided: { paddingTop: SPACING.sm, borderTopWidth: 1, borderColor: colors.divider },
  value: { flexShrink: 0, maxWidth: '100%', fontWeight: '600' },
  image: { height: IMAGE_HEIGHT },
}));
