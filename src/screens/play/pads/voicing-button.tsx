import type { ReactElement } from 'react';
import Svg, { Ellipse } from 'react-native-svg';
import { useSnapshot } from 'valtio';
import { stepVoicing } from '../../../settings/settings-actions';
import type { Voicing } from '../../../theory/voicing';
import { colors, spacing } from '../../../ui/tokens';
import { useKeyLabels } from '../../keyboard/use-key-labels';
import { useServices } from '../../services-context';
import { CaptionedValue } from '../captioned-value';
import type { Rect } from '../layout/rect';
import { SurfaceButton } from '../surface/surface-button';

/** Each voicing's name, and the heights of the three note heads that picture it. */
const VOICING_DISPLAYS: Record<Voicing, { name: string; noteHeadYs: number[] }> = {
  close: { name: 'Close', noteHeadYs: [9, 15, 21] },
  open: { name: 'Open', noteHeadYs: [5, 15, 25] },
  spread: { name: 'Spread', noteHeadYs: [4, 10, 26] },
};

export function VoicingButton({ rect }: { rect: Rect }): ReactElement {
  const { settings } = useServices();
  const getKeyLabel = useKeyLabels();
  const { name, noteHeadYs } = VOICING_DISPLAYS[useSnapshot(settings.state).voicing];
  return (
    <SurfaceButton
      testID="voicing-button"
      accessibilityLabel={`${name} voicing`}
      rect={rect}
      keyLabel={getKeyLabel('ArrowRight')}
      onPress={() => stepVoicing(settings, 1)}
      style={{ gap: spacing.medium }}
    >
      <Svg aria-hidden width={12} height={30}>
        {noteHeadYs.map((y) => (
          <Ellipse key={y} cx={6} cy={y} rx={4.5} ry={2.8} fill={colors.text} />
        ))}
      </Svg>
      <CaptionedValue value={name} caption="Voicing" alignment="flex-start" />
    </SurfaceButton>
  );
}
