import type { ReactElement } from 'react';
import { Icon, type IconName } from '../../components/Icon';
import type { CaptureMethod } from '../../model/swing';
import { Card, Row } from '../../theme/layout';
import { Caption } from '../../theme/text';

interface Tip {
  icon: IconName;
  text: string;
}

const METHOD_TIPS: Record<CaptureMethod, Tip> = {
  phone: {
    icon: 'arrow-expand-horizontal',
    text: 'Make room. No club needed.',
  },
  camera: {
    icon: 'arrow-expand-horizontal',
    text: 'Start, then take 3 steps back.',
  },
  watch: { icon: 'watch-variant', text: 'Start here, then on your watch.' },
};

const SOUND_TIPS: Tip[] = [
  { icon: 'volume-high', text: 'Sound on: 3 beeps, then a tone.' },
  { icon: 'music-note', text: 'Hold your finish until the chime.' },
];

/** Explains the procedure before the first swing. */
export function CaptureTips({
  method,
}: {
  method: CaptureMethod;
}): ReactElement {
  return (
    <Card $gap="md">
      {[METHOD_TIPS[method], ...SOUND_TIPS].map(({ icon, text }) => (
        <Row key={icon} $gap="md">
          <Icon name={icon} color="accent" />
          <Caption $grow $color="textPrimary">
            {text}
          </Caption>
        </Row>
      ))}
    </Card>
  );
}
