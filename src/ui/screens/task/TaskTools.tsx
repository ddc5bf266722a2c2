import { useNavigation } from '@react-navigation/native';
import { compact } from 'es-toolkit';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { TaskDetails } from '../../../database/taskDetails';
import type { TaskId } from '../../../domain/task';
import type { WorksheetState } from '../../../domain/worksheet/worksheetState';
import { Icon, type IconName } from '../../components/Icon';
import { ReadoutFrame } from '../../components/Readout';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { Tile } from '../../components/Tile';
import { SPACING, useHasLargeText } from '../../theme/theme';

function describeWorksheet({ worksheetId, template, progress }: WorksheetState, t: TFunction): string {
  if (worksheetId === null) return t('task:tool.noWorksheet');
  if (!template || template.loadError !== null) return t('task:tool.worksheetUnavailable');
  return t('task:tool.worksheetProgress', progress);
}

function describeSignature({ isLocked, needsSignature }: WorksheetState, t: TFunction): string {
  if (isLocked) return t('task:tool.signed');
  return t(needsSignature ? 'task:tool.signatureNeeded' : 'task:tool.signatureOptional');
}

export function TaskTools({ details: { task, worksheet, counts } }: { details: TaskDetails }): ReactElement {
  const { t } = useTranslation();
  const noteTexts = compact([
    counts.notes > 0 && t('task:tool.noteCount', { count: counts.notes }),
    counts.documents > 0 && t('task:tool.documentCount', { count: counts.documents }),
  ]);
  const tools: Tool[] = [
    {
      routeName: 'Worksheet',
      icon: 'clipboard-text-outline',
      stateText: describeWorksheet(worksheet, t),
      hasContent: worksheet.progress.answeredCount > 0,
    },
    {
      routeName: 'Photos',
      icon: 'camera-outline',
      stateText: t('task:tool.photoCount', { count: counts.photos }),
      hasContent: counts.photos > 0,
    },
    { routeName: 'Scan', icon: 'barcode-scan', stateText: t('task:tool.scanHint') },
    {
      routeName: 'Parts',
      icon: 'nut',
      stateText: t('task:tool.partCount', { count: counts.partLines }),
      hasContent: counts.partLines > 0,
    },
    {
      routeName: 'Notes',
      icon: 'message-text-outline',
      stateText: noteTexts.join(', ') || t('task:tool.noNotes'),
      hasContent: noteTexts.length > 0,
    },
    {
      routeName: 'History',
      icon: 'history',
      stateText: t('task:tool.historyCount', { count: counts.historyEntries }),
      hasContent: counts.historyEntries > 0,
    },
    { routeName: 'Time', icon: 'timer-edit-outline', stateText: t('task:tool.timeHint') },
    {
      routeName: 'SignOff',
      icon: 'draw',
      stateText: describeSignature(worksheet, t),
      hasContent: worksheet.isLocked,
    },
  ];
  return (
    <View style={styles.grid}>
      {tools.map((tool) => (
        <ToolTile key={tool.routeName} {...tool} taskId={task.id} />
      ))}
    </View>
  );
}

interface Tool {
  routeName: 'Worksheet' | 'Photos' | 'Scan' | 'Parts' | 'Notes' | 'History' | 'Time' | 'SignOff';
  icon: IconName;
  stateText: string;
  /** Shows `stateText` as a readout. */
  hasContent?: boolean;
}

function ToolTile({ routeName, icon, stateText, hasContent, taskId }: Tool & { taskId: TaskId }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasLargeText = useHasLargeText();
  const name = t(`task:tool.name.${routeName}`);
  return (
    <Tile
      hasChamfer
      accessibilityLabel={`${name}, ${stateText}`}
      onPress={() => navigation.navigate(routeName, { taskId })}
      style={[styles.tool, { flexBasis: hasLargeText ? '100%' : '40%' }]}
    >
      <Row>
        <Icon name={icon} />
        <Text variant="fieldLabel">{name}</Text>
      </Row>
      {hasContent ? (
        <ReadoutFrame style={styles.state}>
          <Text variant="label" color="readoutText">
            {stateText}
          </Text>
        </ReadoutFrame>
      ) : (
        <Text variant="caption" color="secondaryText">
          {stateText}
        </Text>
      )}
    </Tile>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  state: { alignSelf: 'flex-start', paddingHorizontal: SPACING.xs, paddingVertical: 0 },
  tool: { flexGrow: 1, gap: SPACING.xs },
});
