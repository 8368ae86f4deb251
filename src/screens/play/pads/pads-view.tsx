import { Fragment, memo, useCallback, useState, type ReactElement } from 'react';
import { getElement } from '../../../base/get-element';
import type { Degree } from '../../../theory/scales';
import { PAD_KEY_CODES } from '../../keyboard/key-bindings';
import { useKeyLabels } from '../../keyboard/use-key-labels';
import { useServices } from '../../services-context';
import { useProxySelector } from '../../use-proxy-selector';
import type { PlayLayout } from '../layout/play-layout';
import { LAYERS } from '../surface/pointer-tracker';
import { useHitRegion } from '../surface/surface-context';
import { ChordPadView } from './chord-pad-view';
import { InversionControl } from './inversion-control';
import { startPadGesture } from './pad-gesture';
import { QualityButton } from './quality-button';
import { QualitySelector } from './quality-selector';
import { VoicingButton } from './voicing-button';

export const PadsView = memo(function PadsView({ layout }: { layout: PlayLayout }): ReactElement {
  const { instrument } = useServices();
  const chords = useProxySelector(instrument.padChords.state, (state) => state.chords);
  const getKeyLabel = useKeyLabels();
  const [selectorDegree, setSelectorDegree] = useState<Degree | null>(null);
  const closeSelector = useCallback(() => setSelectorDegree(null), []);

  useHitRegion({
    rect: layout.pads.bounds,
    layer: LAYERS.instrument,
    startGesture: (start) => startPadGesture(instrument, layout.pads, start),
  });

  return (
    <>
      {chords.map((chord, index) => {
        const { degree } = chord.specification;
        const { pad, qualityButton } = getElement(layout.pads.pads, index);
        const isOpen = degree === selectorDegree;
        // The selector follows its button, so that it is next in the focus order.
        return (
          <Fragment key={degree}>
            <ChordPadView chord={chord} rect={pad} keyLabel={getKeyLabel(PAD_KEY_CODES[index])} />
            <QualityButton
              chord={chord}
              rect={qualityButton}
              isOpen={isOpen}
              onPress={() => setSelectorDegree(isOpen ? null : degree)}
            />
            {isOpen && <QualitySelector chord={chord} layout={layout} onClose={closeSelector} />}
          </Fragment>
        );
      })}
      <InversionControl rect={layout.pads.inversion} />
      <VoicingButton rect={layout.pads.voicing} />
    </>
  );
});
