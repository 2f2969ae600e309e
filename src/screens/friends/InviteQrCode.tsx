import { inviteStrings } from '@fernday/strings';
import { type ReactNode, useMemo } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { createQrCodePath } from '@/lib/friends/qrCode';
import { FIXED_COLORS } from '@/theme/fixedColors';

/** Dark on white in both colour schemes, because some scanners cannot read an inverted code. */
export function InviteQrCode({ url, size }: { url: string; size: number }): ReactNode {
  const { moduleCount, pathData } = useMemo(() => createQrCodePath(url), [url]);
  return (
    <View
      accessible
      role="img"
      aria-label={inviteStrings.qrCodeLabel}
      className="rounded-card bg-white"
    >
      <Svg width={size} height={size} viewBox={`0 0 ${moduleCount} ${moduleCount}`}>
        <Path d={pathData} fill={FIXED_COLORS.qrCode} />
      </Svg>
    </View>
  );
}
