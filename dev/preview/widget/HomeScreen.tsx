import { widgetStrings } from '@fernday/strings';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { Image, Pressable, StyleSheet, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { removeExpiredTiles } from '@/lib/widget/snapshotTiles';
import { APP_ICON_IMAGE } from '@/theme/artwork';

import type { PhoneController } from '../phone/phoneController';
import { useClockTime } from '../phone/useClockTime';
import { FriendTiles, OwnTile, TodayLinkTile, useWidgetPalette } from './WidgetTiles';

const WALLPAPER_STYLE = {
  position: 'absolute',
  inset: 0,
  background: 'linear-gradient(160deg, #86aebd, #3d6070 55%, #24333f)',
} as const;

/** Draws the medium and small widgets from the snapshot that a phone's widget would receive. */
export function HomeScreen({ phone }: { phone: PhoneController }): ReactNode {
  const now = useClockTime(phone);
  const snapshot = removeExpiredTiles(useStore(phone.widget.snapshotStore), now);
  const palette = useWidgetPalette();
  const insets = useSafeAreaInsets();
  const tileProps = { snapshot, fileSystem: phone.fileSystem, onOpenUrl: phone.openUrl };
  const lockedTile = (
    <View style={StyleSheet.absoluteFill}>
      <TodayLinkTile icon={Lock} label={widgetStrings.locked} onOpenUrl={phone.openUrl} />
    </View>
  );

  return (
    <View style={[styles.screen, { paddingTop: insets.top + 32 }]}>
      <div style={WALLPAPER_STYLE} />
      <View
        role="group"
        aria-label="Medium widget"
        style={[styles.widget, styles.mediumWidget, { backgroundColor: palette.card }]}
      >
        {snapshot.isLocked ? (
          lockedTile
        ) : (
          <>
            <View style={styles.ownTileFrame}>
              <OwnTile {...tileProps} />
            </View>
            <FriendTiles {...tileProps} />
          </>
        )}
      </View>
      <View style={styles.row}>
        <View role="group" aria-label="Small widget" style={[styles.widget, styles.smallWidget]}>
          {snapshot.isLocked ? lockedTile : <OwnTile {...tileProps} />}
        </View>
        <Pressable role="button" style={styles.app} onPress={phone.openApp}>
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
