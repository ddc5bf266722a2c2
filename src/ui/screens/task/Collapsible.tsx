import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Button } from '../../components/Button';

const COLLAPSED_HEIGHT = 130;

/** Shorter content stays whole, since the button would take up most of the space that collapsing saves. */
const MIN_COLLAPSIBLE_HEIGHT = 240;

/** Shows only the beginning of tall content until the user asks for the rest. */
export function Collapsible({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const [isCollapsible, setIsCollapsible] = useState(false);
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      {/* Unlike a View, a ScrollView measures its content without its own maxHeight. */}
      <ScrollView
        scrollEnabled={false}
        onContentSizeChange={(_width, height) => setIsCollapsible(height >= MIN_COLLAPSIBLE_HEIGHT)}
        style={isCollapsible && !isExpanded && styles.collapsed}
      >
        {children}
      </ScrollView>
      {isCollapsible && (
        <Button
          variant="plain"
          icon={isExpanded ? 'chevron-up' : 'chevron-down'}
          label={t(isExpanded ? 'task:showLess' : 'task:showAll')}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ collapsed: { maxHeight: COLLAPSED_HEIGHT } });
