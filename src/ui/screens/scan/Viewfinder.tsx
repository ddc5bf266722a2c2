import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { createScanFilter } from '../../../domain/barcode/createScanFilter';
import { IconButton } from '../../components/IconButton';
import { useServices } from '../../hooks/useServices';
import { createStyleHook, SIZES, SPACING } from '../../theme/theme';

/** Leaves room for the scanned line on a small phone. */
const WINDOW_HEIGHT_FRACTION = 0.3;

/** The camera preview with its torch. It calls `onScan` once each time that a code comes into view. */
export function Viewfinder({ onScan }: { onScan: (text: string) => void }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { camera, clock } = useServices();
  const { height } = useWindowDimensions();
  const isFocused = useIsFocused();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [isNewScan] = useState(createScanFilter);

  function handleFrame(text: string): void {
    if (isNewScan(text, clock.getUptime())) onScan(text);
  }

  return (
    <View style={[styles.viewfinder, { height: height * WINDOW_HEIGHT_FRACTION }]}>
      {isFocused && <camera.BarcodeScanner isTorchOn={isTorchOn} onScan={handleFrame} />}
      <View style={styles.target} />
      <View style={styles.torch}>
        <IconButton
          variant="outlined"
          icon={isTorchOn ? 'flashlight-off' : 'flashlight'}
          label={t(isTorchOn ? 'parts:scan.torchOff' : 'parts:scan.torchOn')}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      </View>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  viewfinder: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: SIZES.cornerRadius,
    backgroundColor: colors.header,
  },
  target: {
    width: '60%',
    height: '60%',
    borderWidth: 2,
    borderRadius: SIZES.cornerRadius,
    borderColor: colors.headerText,
    pointerEvents: 'none',
  },
  torch: { position: 'absolute', right: SPACING.sm, bottom: SPACING.sm },
}));
