import { usePathname } from 'expo-router';
import { useCallback, useEffect, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SheetBackdrop } from '../../ui/sheet-backdrop';
import { getSheetWidth } from '../../ui/sheet-layout';
import { createKeyHandlers } from '../keyboard/key-handlers';
import { openSheet } from '../open-sheet';
import { useServices } from '../services-context';
import { getLitRects } from '../tour/tour-layout';
import { TourOverlay } from '../tour/tour-overlay';
import { useTourPhase } from '../tour/use-tour-phase';
import { useProxySelector } from '../use-proxy-selector';
import { GuideBar } from './accompaniment/guide-bar';
import { PlayAlongBar } from './accompaniment/play-along-bar';
import { computePlayLayout, fitPanelsBesideSheet } from './layout/play-layout';
import { LiveTheoryPanel } from './live-theory-panel';
import { PadsView } from './pads/pads-view';
import { StripView } from './strip/strip-view';
import { TouchSurface } from './surface/touch-surface';
import { TopBar } from './top-bar/top-bar';

export function PlayScreen(): ReactElement {
  const services = useServices();
  const { platform, instrument, recordings } = services;
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const isSheetOpen = usePathname() !== '/';
  const progression = useProxySelector(instrument.guide.state, (state) => state.progression);
  const isPlayingAlong = useProxySelector(recordings.player.state, (state) => state.isPlayingAlong);
  const tourPhase = useTourPhase();
  const [isTheoryPanelOpen, setTheoryPanelOpen] = useState(false);
  const toggleTheoryPanel = useCallback(() => setTheoryPanelOpen((isOpen) => !isOpen), []);

  const hasAccompanimentBar = isPlayingAlong || progression !== null;
  const layout = useMemo(
    () =>
      computePlayLayout({
        width,
        height,
        insets,
        edgeGestureWidth: platform.edgeGestureWidth,
        hasKeyboard: platform.keyboard !== null,
        hasAccompanimentBar,
        isTheoryPanelOpen: isTheoryPanelOpen && !tourPhase,
      }),
    [width, height, insets, platform, hasAccompanimentBar, isTheoryPanelOpen, tourPhase],
  );
  const litRects = useMemo(() => tourPhase && getLitRects(tourPhase, layout), [tourPhase, layout]);
  const coveredX = isSheetOpen ? width - getSheetWidth({ width, height }, insets) : Infinity;
  const fittedLayout = useMemo(() => fitPanelsBesideSheet(layout, coveredX), [layout, coveredX]);
  const { accompanimentBar, theoryPanel } = fittedLayout;

  useEffect(() => platform.acquireWakeLock(), [platform]);
  useEffect(
    () =>
      platform.keyboard?.subscribeToKeys(
        createKeyHandlers(services, () => openSheet('/shortcuts')),
      ),
    [platform, services],
  );
  // A rotation or a resized window moves every control from under its finger.
  useEffect(() => instrument.releaseHeldNotes, [instrument, width, height]);

  return (
    <>
      <TouchSurface coveredX={coveredX} enabledRects={litRects}>
        <View
          accessible
          role="heading"
          aria-level={1}
          aria-label="Play"
          aria-hidden={isSheetOpen}
          style={styles.heading}
        />
        {/* First in the focus order, and drawn on top by its layer. */}
        {tourPhase && litRects && (
          <TourOverlay phase={tourPhase} layout={layout} litRects={litRects} />
        )}
        <TopBar layout={fittedLayout} onToggleTheoryPanel={toggleTheoryPanel} />
        {accompanimentBar &&
          (progression ? (
            <GuideBar rect={accompanimentBar} progression={progression} />
          ) : (
            <PlayAlongBar rect={accompanimentBar} />
          ))}
        {theoryPanel && <LiveTheoryPanel rect={theoryPanel} />}
        <PadsView layout={layout} />
        <StripView rect={layout.strip} />
      </TouchSurface>
      <SheetBackdrop isOpen={isSheetOpen} />
    </>
  );
}

const styles = StyleSheet.create({
  // Only a screen reader needs the screen's title.
  heading: { position: 'absolute', width: 1, height: 1 },
});
