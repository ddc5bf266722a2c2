import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Choice } from '../../domain/field';
import { createSearchMatcher } from '../../domain/normalizeSearchText';
import { SPACING } from '../theme/theme';
import { Button } from './Button';
import { ChoiceOption } from './ChoiceOption';
import { Dialog } from './Dialog';
import { SearchField } from './SearchField';
import { Text } from './Text';

const MAX_OPTION_COUNT_WITHOUT_SEARCH = 7;

interface ChoiceDialogProps {
  title: string;
  /** Shown below the search field. */
  note?: string;
  options: readonly Choice[];
  selectedChoices: readonly Choice[];
  isMultiple?: boolean;
  onPressOption: (option: Choice) => void;
  onClose: () => void;
}

/** Lists `options`, with a search field when there are many. It is open while it is mounted. */
export function ChoiceDialog({
  title,
  note,
  options,
  selectedChoices,
  isMultiple = false,
  onPressOption,
  onClose,
}: ChoiceDialogProps): ReactElement {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const hasSearch = options.length > MAX_OPTION_COUNT_WITHOUT_SEARCH;
  const matchesSearch = createSearchMatcher(searchText);

  function renderOption(option: Choice): ReactElement {
    return (
      <ChoiceOption
        role={isMultiple ? 'checkbox' : 'radio'}
        label={option.name}
        isSelected={selectedChoices.some(({ id }) => id === option.id)}
        onPress={() => onPressOption(option)}
      />
    );
  }

  return (
    <Dialog
      title={title}
      isScrollable={!hasSearch}
      onClose={onClose}
      actions={
        <Button
          isLarge
          variant={isMultiple ? 'primary' : 'secondary'}
          label={t(isMultiple ? 'common:done' : 'common:cancel')}
          onPress={onClose}
        />
      }
    >
      {options.length === 0 && <Text color="secondaryText">{t('common:noOptions')}</Text>}
      {hasSearch ? (
        <>
          <View style={styles.search}>
            <SearchField label={t('common:search')} help={note} value={searchText} onChangeText={setSearchText} />
          </View>
          <FlashList
            data={options.filter((option) => matchesSearch(option.name))}
            keyExtractor={(option) => String(option.id)}
            renderItem={({ item }) => <View style={styles.listItem}>{renderOption(item)}</View>}
            keyboardShouldPersistTaps="handled"
            maintainVisibleContentPosition={{ disabled: true }}
            ListEmptyComponent={
              <Text color="secondaryText" style={styles.listItem}>
                {t('common:noMatches')}
              </Text>
            }
          />
        </>
      ) : (
        options.map((option) => <View key={option.id}>{renderOption(option)}</View>)
      )}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  search: { padding: SPACING.lg },
  listItem: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
});
