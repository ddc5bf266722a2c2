import { useCallback, useState } from 'react';

import type { WorksheetContextValue } from './WorksheetContext';

interface UnsavedInputs extends Pick<WorksheetContextValue, 'addUnsavedInput'> {
  unsavedFieldKeys: string[];
}

export function useUnsavedInputs(): UnsavedInputs {
  // The cells of a table share one fieldKey, so each input is an object with its own identity.
  const [inputs, setInputs] = useState<{ fieldKey: string }[]>([]);
  const addUnsavedInput = useCallback((fieldKey: string) => {
    const input = { fieldKey };
    setInputs((current) => [...current, input]);
    return () => setInputs((current) => current.filter((other) => other !== input));
  }, []);
  return { unsavedFieldKeys: inputs.map((input) => input.fieldKey), addUnsavedInput };
}
