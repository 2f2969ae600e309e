import { MINUTE_MS } from '@fernday/domain';
import { type ReactNode, useEffect, useState } from 'react';
import { Image, Pressable, StyleSheet, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { removeExpiredTiles } from '@/lib/widget/snapshotTiles';
import type { Clock } from '@/platform/clock';
import type { FileSystem } from '@/platform/fileSystem';
import { APP_ICON_IMAGE } from '@/theme/artwork';

import type { PreviewWidget } from './previewWidget';
import { FriendTiles, OwnTile, useWidgetPalette } from './WidgetTiles';

const WALLPAPER_STYLE = {
  position: 'absolute',
  inset: 0,
  background: 'linear-gradient(160deg, #86aebd, #3d6070 55%, #24333f)',
} as const;

interface HomeScreenProps {
  widget: PreviewWidget;
  fileSystem: FileSystem;
  clock: Clock;
  onOpenUrl(url: string): void;
  onOpenApp(): void;
}

/** Draws the medium and small widgets from the snapshot that a phone's widget would receive. */
export function HomeScreen({
  widget,
  fileSystem,
  clock,
  onOpenUrl,
  onOpenApp,
}: HomeScreenProps): ReactNode {
  const [now, setNow] = useState(clock.now);
  useEffect(() => clock.setTimer(() => setNow(clock.now()), MINUTE_MS), [clock, now]);
  const snapshot = removeExpiredTiles(useStore(widget.snapshotStore), now);
  const palette = useWidgetPalette();
  const insets = useSafeAreaInsets();
  const tileProps = { snapshot, fileSystem, onOpenUrl };

  return (
    <View style={[styles.screen, { paddingTop: insets.top + 32 }]}>
      <div style={WALLPAPER_STYLE} />
      <View
        role="group"
        aria-label="Medium widget"
        style={[styles.widget, styles.mediumWidget, { backgroundColor: palette.card }]}
      >
        <View style={styles.ownTileFrame}>
          <OwnTile {...tileProps} />
        </View>
        <FriendTiles {...tileProps} />
      </View>
      <View style={styles.row}>
        <View role="group" aria-label="Small widget" style={[styles.widget, styles.smallWidget]}>
          <OwnTile {...tileProps} />
        </View>
        <Pressable role="button" style={styles.app} onPress={onOpenApp}>
          <Image source={APP_ICON_IMAGE} style={styles.appIcon} />
          <Text style={styles.appName}>Fernday</Text>
        </Pressable>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, gap: 26, paddingHorizontal: 25 },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: 28 },
  widget: { borderRadius: 22, overflow: 'hidden', boxShadow: '0 8px 24px rgba(0,0,0,0.18)' },
  mediumWidget: { flexDirection: 'row', aspectRatio: 338 / 160, gap: 5, padding: 9 },
  smallWidget: { width: '47%', aspectRatio: 1 },
  ownTileFrame: { width: '41%', borderRadius: 14, overflow: 'hidden' },
  app: { alignItems: 'center', gap: 5 },
  appIcon: { width: 60, height: 60, borderRadius: 14 },
  appName: { color: 'white', fontSize: 12, fontWeight: '500' },
});
