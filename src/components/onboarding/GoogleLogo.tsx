import type { ReactElement } from 'react';
import Svg, { G, Path } from 'react-native-svg';
import { GOOGLE_LOGO_COLORS } from '../../theme/providerColors';

interface GoogleLogoProps {
  size: number;
}

export function GoogleLogo({ size }: GoogleLogoProps): ReactElement {
  const { red, yellow, green, blue } = GOOGLE_LOGO_COLORS;
  return (
    <Svg width={size} height={size} viewBox="0 0 48 48" aria-hidden>
      <G fill="none" strokeWidth={9.5}>
        <Path stroke={red} d="M36.37 9.25A19.25 19.25 0 0 0 6.8 15.35" />
        <Path stroke={yellow} d="M6.8 15.35A19.25 19.25 0 0 0 6.8 32.65" />
        <Path stroke={green} d="M6.8 32.65A19.25 19.25 0 0 0 36.63 38.53" />
        <Path stroke={blue} d="M36.63 38.53A19.25 19.25 0 0 0 43.24 24.5H24" />
      </G>
    </Svg>
  );
}
