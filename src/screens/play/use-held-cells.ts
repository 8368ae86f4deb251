import { useMemo } from 'react';
import type { StripState } from '../../instrument/strip';
import type { StripCell } from '../../theory/strip-cells';
import { useServices } from '../services-context';
import { useProxySelector } from '../use-proxy-selector';
import { useDeferredSelector } from './use-deferred-selector';

const selectCellIndices = (state: StripState): readonly number[] => state.throttledCellIndices;

/** Returns the strip's held cells, from low to high. */
export function useHeldCells(): StripCell[] {
  const { state } = useServices().instrument.strip;
  const cells = useProxySelector(state, (strip) => strip.cells);
  const cellIndices = useDeferredSelector(state, selectCellIndices);
  return useMemo(
    () => cells.filter((_, index) => cellIndices.includes(index)),
    [cells, cellIndices],
  );
}
