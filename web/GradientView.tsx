import type { CSSProperties, ReactElement } from 'react';
import type { GradientViewProps } from '../services/GradientView';

export function GradientView({ colors }: GradientViewProps): ReactElement {
  const style: CSSProperties = {
    position: 'absolute',
    inset: 0,
    background: `linear-gradient(to right, ${colors.join(', ')})`,
  };
  return <div style={style} />;
}
