import { useMemo } from 'react';

import { createFormatter, type Formatter } from '../../domain/createFormatter';
import { useServices } from './useServices';

export function useFormatter(): Formatter {
  const { locale } = useServices();
  return useMemo(() => createFormatter(locale), [locale]);
}
