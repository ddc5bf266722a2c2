import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { addProduct, addReference, type AddPartLineResult } from '../../../actions/addPartLine';
import { MAX_SEARCH_RESULT_COUNT, searchProducts } from '../../../database/productSearch';
import { getPartLineName } from '../../../domain/partLine';
import type { Product } from '../../../domain/product';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { Text } from '../../components/Text';
import { useAction } from '../../hooks/useAction';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { useTaskName } from '../../hooks/useTaskName';
import { useToast } from '../../hooks/useToast';
import type { ScreenProps } from '../../navigation/routes';
import { ProductTile } from './ProductTile';

export function CatalogueScreen({ route, navigation }: ScreenProps<'Catalogue'>): ReactElement {
  const { taskId } = route.params;
  const { t } = useTranslation();
  const showToast = useToast();
  const taskName = useTaskName(taskId);
  const [typedText, setTypedText] = useState('');
  const [searchText, setSearchText] = useState('');
  const productsQuery = useDatabaseQuery(
    ['searchProducts', searchText],
    (database) => searchProducts(database, searchText),
    { keepsPreviousData: true },
  );
  // One search runs at a time, so fast typing does not queue up scans of a large catalogue.
  if (!productsQuery.isFetching && searchText !== typedText.trim()) setSearchText(typedText.trim());

  function showParts({ outcome, line }: AddPartLineResult): void {
    showToast(t(`parts:outcome.${outcome}`, { name: getPartLineName(line) }), outcome === 'added' ? 'success' : 'info');
    navigation.popTo('Parts', { taskId });
  }
  const addFoundProduct = useAction(addProduct, { onSuccess: showParts });
  const addTypedReference = useAction(addReference, { onSuccess: showParts });

  function renderProducts(products: Product[]): ReactElement {
    return (
      <>
        {products.map((product) => (
          <ProductTile
            key={product.id}
            product={product}
            onPress={() => !addFoundProduct.isPending && addFoundProduct.run(taskId, product)}
          />
        ))}
        {products.length === 0 && <Text color="secondaryText">{t('parts:catalogue.noMatches')}</Text>}
        {products.length >= MAX_SEARCH_RESULT_COUNT && (
          <Text color="secondaryText">{t('parts:catalogue.moreMatches')}</Text>
        )}
        <Button
          icon="plus"
          label={t('parts:catalogue.addAsTyped', { text: searchText })}
          isBusy={addTypedReference.isPending}
          onPress={() => addTypedReference.run(taskId, searchText)}
        />
      </>
    );
  }

  return (
    <Screen title={t('parts:catalogue.title')} subtitle={taskName}>
      <SearchField autoFocus label={t('parts:catalogue.searchLabel')} value={typedText} onChangeText={setTypedText} />
      {searchText === '' ? (
        <EmptyState
          icon="magnify"
          title={t('parts:catalogue.hint.title')}
          message={t('parts:catalogue.hint.message')}
        />
      ) : (
        <QueryView query={productsQuery}>{renderProducts}</QueryView>
      )}
    </Screen>
  );
}
