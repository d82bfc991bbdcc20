import type { ReactElement } from 'react';
import type { ColorName } from '../theme/colors';
import { Row } from '../theme/layout';
import { Footnote, LARGE_TEXT_MAX_SCALE } from '../theme/text';
import { SIZES } from '../theme/themes';
import { Icon, type IconName } from './Icon';

export interface StatusDescription {
  text: string;
  icon: IconName;
  color: ColorName;
}

export function StatusLabel({
  text,
  icon,
  color,
}: StatusDescription): ReactElement {
  return (
    <Row $gap="xs">
      <Icon name={icon} color={color} size={SIZES.iconSmall} />
      <Footnote $color={color} maxFontSizeMultiplier={LARGE_TEXT_MAX_SCALE}>
        {text}
      </Footnote>
    </Row>
  );
}
