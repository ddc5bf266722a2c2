import { createContext, use } from 'react';

import type { Tone } from '../components/Notice';

export type ShowToast = (message: string, tone?: Tone) => void;

export const ShowToastContext = createContext<ShowToast | null>(null);

/** Returns a function that shows a message above the action bar until the next touch. Only an `error` outlasts it. */
export function useToast(): ShowToast {
  const showToast = use(ShowToastContext);
  if (!showToast) throw new Error('useToast requires a ToastProvider');
  return showToast;
}
