import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { GOOGLE_LOGO_COLORS } from '../../theme/colors';

const LOGO_SIZE = 20;

/** Google requires its four-colour logo. The paths are from Gil Barbara's SVG Logos (CC0). */
export function GoogleLogo(): ReactElement {
  return (
    <Svg aria-hidden width={LOGO_SIZE} height={LOGO_SIZE} viewBox="0 0 256 262">
      <Path
        fill={GOOGLE_LOGO_COLORS.blue}
        d="M255.878 133.451c0-10.734-.871-18.567-2.756-26.69H130.55v48.448h71.947c-1.45 12.04-9.283 30.172-26.69 42.356l-.244 1.622l38.755 30.023l2.685.268c24.659-22.774 38.875-56.282 38.875-96.027"
      />
      <Path
        fill={GOOGLE_LOGO_COLORS.green}
        d="M130.55 261.1c35.248 0 64.839-11.605 86.453-31.622l-41.196-31.913c-11.024 7.688-25.82 13.055-45.257 13.055c-34.523 0-63.824-22.773-74.269-54.25l-1.531.13l-40.298 31.187l-.527 1.465C35.393 231.798 79.49 261.1 130.55 261.1"
      />
      <Path
        fill={GOOGLE_LOGO_COLORS.yellow}
        d="M56.281 156.37c-2.756-8.123-4.351-16.827-4.351-25.82c0-8.994 1.595-17.697 4.206-25.82l-.073-1.73L15.26 71.312l-1.335.635C5.077 89.644 0 109.517 0 130.55s5.077 40.905 13.925 58.602z"
      />
      <Path
        fill={GOOGLE_LOGO_COLORS.red}
        d="M130.55 50.479c24.514 0 41.05 10.589 50.479 19.438l36.844-35.974C195.245 12.91 165.798 0 130.55 0C79.49 0 35.393 29.301 13.925 71.947l42.211 32.783c10.59-31.477 39.891-54.251 74.414-54.251"
      />
    </Svg>
  );
}
