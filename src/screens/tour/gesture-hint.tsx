import type { ReactElement } from 'react';
import { getElement } from '../../base/get-element';
import type { PlayLayout } from '../play/layout/play-layout';
import type { Point } from '../play/layout/rect';
import { PressHint } from './press-hint';
import { SlideHint } from './slide-hint';
import type { TourPhase } from './use-tour-phase';

interface GestureHintProps {
  phase: TourPhase;
  layout: PlayLayout;
}

/** Shows the gesture that `phase` asks for. */
export function GestureHint({ phase, layout }: GestureHintProps): ReactElement | null {
  const { strip, pads, topBar } = layout;
  const getStripPoint = (xRatio: number, yRatio: number): Point => ({
    x: Math.round(strip.x + strip.width * xRatio),
    y: Math.round(strip.y + strip.height * yRatio),
  });
  switch (phase) {
    case 'slide':
      return <SlideHint start={getStripPoint(0.15, 0.45)} end={getStripPoint(0.85, 0.45)} />;
    case 'modulation':
      return <SlideHint start={getStripPoint(0.5, 0.8)} end={getStripPoint(0.5, 0.12)} />;
    case 'chord':
    case 'arpeggioOn':
      return <PressHint rect={getElement(pads.pads, 0).pad} />;
    case 'arpeggio':
      return <PressHint rect={topBar.arpeggiator} />;
    case 'record':
      return <PressHint rect={topBar.record} />;
    case 'playback':
      return <PressHint rect={topBar.recordings} />;
    case 'recording':
      return null;
  }
}
