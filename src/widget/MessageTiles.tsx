'use no memo';

import { FRIENDS_LINK, TODAY_LINK } from '@fernday/domain';
import { widgetStrings } from '@fernday/strings';
import type { ReactElement } from 'react';
import { FlexWidget, SvgWidget, TextWidget } from 'react-native-android-widget';

import { getLinkProps, type TileFrame, type WidgetPalette } from './widgetStyles';

const CAMERA_SHAPES =
  '<path d="M4 7h3l2-3h6l2 3h3a2 2 0 0 1 2 2v9a2 2 0 0 1-2 2H4a2 2 0 0 1-2-2V9a2 2 0 0 1 2-2z"/><circle cx="12" cy="13" r="3"/>';
const LOCK_SHAPES =
  '<rect x="4" y="11" width="16" height="10" rx="2"/><path d="M8 11V7a4 4 0 0 1 8 0v4"/>';
const PEOPLE_SHAPES =
  '<circle cx="9" cy="8" r="4"/><path d="M2 21a7 6 0 0 1 14 0M16 4a4 4 0 0 1 0 8M18 15a7 7 0 0 1 4 6"/>';

interface MessageTileProps {
  frame: TileFrame;
  palette: WidgetPalette;
}

function createIconSvg(shapes: string, color: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 24 24" fill="none" stroke="${color}" stroke-width="2" stroke-linecap="round" stroke-linejoin="round">${shapes}</svg>`;
}

export function CaptureTile(props: MessageTileProps): ReactElement {
  return <TodayLinkTile {...props} iconShapes={CAMERA_SHAPES} label={widgetStrings.captureToday} />;
}

export function LockedTile(props: MessageTileProps): ReactElement {
  return <TodayLinkTile {...props} iconShapes={LOCK_SHAPES} label={widgetStrings.locked} />;
}

function TodayLinkTile({
  frame,
  palette,
  iconShapes,
  label,
}: MessageTileProps & { iconShapes: string; label: string }): ReactElement {
  return (
    <FlexWidget
      {...getLinkProps(TODAY_LINK, label)}
      style={{ ...frame, ...styles.tile, backgroundColor: palette.accent }}
    >
      <SvgWidget
        svg={createIconSvg(iconShapes, palette.primaryForeground)}
        style={{ ...styles.iconBadge, backgroundColor: palette.primary }}
      />
      <TextWidget text={label} style={{ ...styles.labelText, color: palette.accentForeground }} />
    </FlexWidget>
  );
}

export function EmptyFriendsTile({ frame, palette }: MessageTileProps): ReactElement {
  return (
    <FlexWidget
      {...getLinkProps(FRIENDS_LINK, widgetStrings.noFriendMoments)}
      style={{ ...frame, ...styles.tile, backgroundColor: palette.secondary }}
    >
      <SvgWidget svg={createIconSvg(PEOPLE_SHAPES, palette.mutedForeground)} style={styles.icon} />
      <TextWidget
        text={widgetStrings.noFriendMoments}
        style={{ ...styles.hintText, color: palette.mutedForeground }}
      />
    </FlexWidget>
  );
}

const styles = {
  tile: { alignItems: 'center', justifyContent: 'center', padding: 10 },
  icon: { width: 24, height: 24 },
  iconBadge: { width: 52, height: 52, padding: 14, borderRadius: 26 },
  labelText: { marginTop: 10, fontSize: 15, fontWeight: '700', textAlign: 'center' },
  hintText: { marginTop: 8, fontSize: 13, textAlign: 'center' },
} as const;
