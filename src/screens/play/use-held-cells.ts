import { useMemo } from 'react';
import type { StripCell } from '../../theory/strip-cells';
import { useServices } from '../services-context';
import { useProxySelector } from '../use-proxy-selector';

/** Returns the strip's held cells, from low to high. */
export function useHeldCells(): StripCell[] {
  const { state } = useServices().instrument.strip;
  const cells = useProxySelector(state, (strip) => strip.cells);
  const heldCellIndices = useProxySelector(state, (strip) => strip.heldCellIndices);
  return useMemo(
    () => cells.filter((_, index) => heldCellIndices.includes(index)),
    [cells, heldCellIndices],
  );
}
