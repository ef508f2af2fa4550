import { memo } from 'react';
import Svg, { Circle, Ellipse, Path, Rect } from 'react-native-svg';

const ASPECT_RATIO = 240 / 150;

/** The artwork of the app, drawn from the shapes of assets/source/tricycle.svg. */
export const Tricycle = memo(function Tricycle({ width }) {
  return (
    <Svg
      aria-hidden
      width={width}
      height={width / ASPECT_RATIO}
      viewBox="0 0 240 150"
      fill="none"
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      <Ellipse cx="122" cy="141" rx="108" ry="5" fill="#0D1B1E" opacity=".12" />
      <Rect x="140" y="30" width="42" height="40" rx="4" fill="#FBBF24" />
      <Path d="M156 30h10v15l-5-3-5 3z" fill="#FEF3C7" />
      <Rect x="184" y="44" width="34" height="26" rx="4" fill="#F59E0B" />
      <Path d="M197 44h8v10h-8z" fill="#FDE68A" />
      <Path d="M129 70V38" stroke="#12305A" strokeWidth="6" />
      <Path d="M64 66l15 43h52" stroke="#12305A" strokeWidth="7" />
      <Rect x="80" y="86" width="34" height="23" rx="7" fill="#94A3B8" />
      <Path d="M88 94h18M88 101h18" stroke="#E2E8F0" strokeWidth="2.5" />
      <Path d="M96 78h32v12H96z" fill="#235495" />
      <Path d="M66 70c2-8 10-11 19-9 8 2 13 6 16 12v13H72z" fill="#2F70C7" />
      <Rect x="97" y="68" width="30" height="11" rx="5.5" fill="#0D1B1E" />
      <Rect x="124" y="66" width="106" height="45" rx="7" fill="#2F70C7" />
      <Rect x="121" y="62" width="112" height="9" rx="4.5" fill="#235495" />
      <Path d="M136 81h82" stroke="#FFF" strokeWidth="3.5" opacity=".9" />
      <Rect x="226" y="92" width="7" height="12" rx="2.5" fill="#EF4444" />
      <Path d="M155 111a28 28 0 0 1 54 0z" fill="#12305A" />
      <Circle cx="182" cy="118" r="22" fill="#0D1B1E" />
      <Circle cx="182" cy="118" r="12" fill="#E5E7EB" />
      <Circle cx="182" cy="118" r="4" fill="#64748B" />
      <Circle cx="38" cy="118" r="22" fill="#0D1B1E" />
      <Circle cx="38" cy="118" r="12" fill="#E5E7EB" />
      <Path d="M17 99a28 28 0 0 1 48 12" stroke="#2F70C7" strokeWidth="6.5" />
      <Path d="M38 118l27-69" stroke="#94A3B8" strokeWidth="6" />
      <Circle cx="38" cy="118" r="4" fill="#64748B" />
      <Path d="M64 52l4-10 15-1" stroke="#0D1B1E" strokeWidth="5.5" />
      <Path d="M68 41l-3-11" stroke="#0D1B1E" strokeWidth="2.5" />
      <Ellipse cx="64" cy="27" rx="3.5" ry="5" fill="#12305A" />
      <Path d="M47 55h6a9 9 0 0 1 0 18h-6z" fill="#12305A" />
      <Ellipse cx="47" cy="64" rx="4.5" ry="9" fill="#FDE68A" />
    </Svg>
  );
});
