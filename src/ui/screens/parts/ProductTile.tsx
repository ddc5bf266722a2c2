import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Product } from '../../../domain/product';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { Tile } from '../../components/Tile';

export function ProductTile({ product, onPress }: { product: Product; onPress: () => void }): ReactElement {
  const codes = compact([product.internalReference, product.barcode]);

  return (
    <Tile onPress={onPress}>
      <Row>
        <View style={styles.texts}>
          <Text variant="heading">{product.name}</Text>
          {codes.length > 0 && (
            <Text variant="caption" color="secondaryText">
              {codes.join(' · ')}
            </Text>
          )}
        </View>
        <Icon name="plus" color="link" />
      </Row>
    </Tile>
  );
}

const styles = StyleSheet.create({ texts: { flex: 1 } });
