import { range } from 'es-toolkit';

import { createScanFilter, RESCAN_GAP_MS } from './createScanFilter';

const FRAME_TIMES = range(90).map((frameIndex) => (frameIndex * 1000) / 30);

test('I3: a code that stays in view for three seconds counts once', () => {
  const isNewScan = createScanFilter();

  expect(FRAME_TIMES.filter((time) => isNewScan('PV-100', time))).toEqual([0]);
});

test('two codes that are in view together count once each', () => {
  const isNewScan = createScanFilter();

  expect(FRAME_TIMES.filter((time, index) => isNewScan(`PV-${index % 2}`, time))).toHaveLength(2);
});

test('one symbol counts once when it is decoded as UPC-A and as EAN-13', () => {
  const isNewScan = createScanFilter();
  isNewScan('884912129741', 0);

  expect(isNewScan('0884912129741', 33)).toBe(false);
});

test('a code counts again after it was out of view', () => {
  const isNewScan = createScanFilter();
  isNewScan('PV-100', 0);

  expect(isNewScan('PV-100', RESCAN_GAP_MS)).toBe(true);
});
