import { useMemo } from 'react';
import type { StripState } from '../../instrument/strip';
import type { StripCell } from '../../theory/strip-cells';
import { useServices } from '../services-context';
import { useProxySelector } from '../use-proxy-selector';
import { useDeferredSelector } from './use-deferred-selector';

const selectHeldCellIndices = (state: StripState): readonly number[] => state.describedCellIndices;

/** Returns the strip's held cells, from low to high. */
export function useHeldCells(): StripCell[] {
  const { state } = useServices().instrument.strip;
  const cells = useProxySelector(state, (strip) => strip.cells);
  const heldCellIndices = useDeferredSelector(state, selectHeldCellIndices);
  return useMemo(
    () => cells.filter((_, index) => heldCellIndices.includes(index)),
    [cells, heldCellIndices],
  );
}
