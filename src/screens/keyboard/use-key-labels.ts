import { useEffect, useState } from 'react';
import { useServices } from '../services-context';

const ARROW_LABELS: Record<string, string> = {
  ArrowUp: '↑',
  ArrowDown: '↓',
  ArrowLeft: '←',
  ArrowRight: '→',
};

/** Returns what is printed on the key with `code`, or `undefined` without a keyboard or a code. */
export type KeyLabelLookup = (code: string | undefined) => string | undefined;

export function useKeyLabels(): KeyLabelLookup {
  const { keyboard } = useServices().platform;
  const [layout, setLayout] = useState<ReadonlyMap<string, string>>();
  useEffect(() => {
    void keyboard?.getLayout().then(setLayout);
  }, [keyboard]);

  return (code) => {
    if (!keyboard || code === undefined) return undefined;
    if (!code.startsWith('Key')) return ARROW_LABELS[code] ?? code;
    return (layout?.get(code) ?? code.slice('Key'.length)).toUpperCase();
  };
}
