import { mapValues } from 'es-toolkit';

import type { FieldValue, FieldValues } from '../field';
import { isStoredFile } from '../storedFile';
import { keepAnsweredZeros } from './keepAnsweredZeros';

/** The server may not keep a file's name, whose extension is part of the path on the phone, nor its signer. */
function keepFileDetails(storedValue: FieldValue, serverValue: FieldValue): FieldValue {
  if (!isStoredFile(storedValue) || !isStoredFile(serverValue)) return serverValue;
  if (storedValue.checksum !== serverValue.checksum) return serverValue;
  return { ...storedValue, downloadSource: serverValue.downloadSource };
}

/** Returns the values to store after a pull. Answers to fields that the server no longer has are kept. */
export function mergePulledValues(storedValues: FieldValues, serverValues: FieldValues): FieldValues {
  const values = keepAnsweredZeros(storedValues, serverValues);
  return { ...storedValues, ...mapValues(values, (value, key) => keepFileDetails(storedValues[key] ?? null, value)) };
}
