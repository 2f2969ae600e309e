import { FRIENDS_LINK, TODAY_LINK } from '@fernday/domain';
import { widgetStrings } from '@fernday/strings';
import type { LucideIcon } from 'lucide-react-native';
import Camera from 'lucide-react-native/icons/camera';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { Image, Pressable, StyleSheet, Text, useColorScheme, View } from 'react-native';

import type { FileSystem } from '@/platform/fileSystem';
import type { WidgetSnapshot } from '@/platform/widget';
import { AVATAR_IMAGES } from '@/theme/artwork';
import { type Palette, PALETTES } from '@/theme/palettes';

interface TileProps {
  snapshot: WidgetSnapshot;
  fileSystem: FileSystem;
  onOpenUrl(url: string): void;
}

export function useWidgetPalette(): Palette {
  return PALETTES.green[useColorScheme() === 'dark' ? 'dark' : 'light'];
}

interface TodayLinkTileProps {
  icon: LucideIcon;
  label: string;
  onOpenUrl(url: string): void;
}

export function TodayLinkTile({ icon: Icon, label, onOpenUrl }: TodayLinkTileProps): ReactNode {
  const palette = useWidgetPalette();
  return (
    <Pressable
      role="link"
      style={[styles.messageTile, { backgroundColor: palette.accent }]}
      onPress={() => onOpenUrl(TODAY_LINK)}
    >
      <View style={[styles.iconBadge, { backgroundColor: palette.primary }]}>
        <Icon color={palette.primaryForeground} />
      </View>
      <Text style={[styles.labelText, { color: palette.accentForeground }]}>{label}</Text>
    </Pressable>
  );
}

export function OwnTile({ snapshot: { ownTile }, fileSystem, onOpenUrl }: TileProps): ReactNode {
  if (!ownTile) {
    return <TodayLinkTile icon={Camera} label={widgetStrings.captureToday} onOpenUrl={onOpenUrl} />;
  }
  return (
    <Pressable
      role="link"
      aria-label={ownTile.accessibilityLabel}
      style={styles.photoTile}
      onPress={() => onOpenUrl(ownTile.url)}
    >
      <Image
        source={{ uri: fileSystem.getUri(ownTile.imagePath) }}
        style={StyleSheet.absoluteFill}
      />
      <Text style={styles.todayCapsule}>{widgetStrings.today}</Text>
    </Pressable>
  );
}

export function FriendTiles({
  snapshot: { friendTiles },
  fileSystem,
  onOpenUrl,
}: TileProps): ReactNode {
  const palette = useWidgetPalette();

  if (friendTiles.length === 0) {
    return (
      <Pressable
        role="link"
        style={[styles.messageTile, styles.rounded, { backgroundColor: palette.secondary }]}
        onPress={() => onOpenUrl(FRIENDS_LINK)}
      >
        <Users color={palette.mutedForeground} />
        <Text style={[styles.hintText, { color: palette.mutedForeground }]}>
          {widgetStrings.noFriendMoments}
        </Text>
      </Pressable>
    );
  }
  return friendTiles.map(({ url, accessibilityLabel, imagePath, avatar }) => (
    <Pressable
      key={url}
      role="link"
      aria-label={accessibilityLabel}
      style={[styles.photoTile, styles.rounded]}
      onPress={() => onOpenUrl(url)}
    >
      <Image source={{ uri: fileSystem.getUri(imagePath) }} style={StyleSheet.absoluteFill} />
      {avatar?.kind === 'character' && (
        <Image source={AVATAR_IMAGES[avatar.character]} style={styles.avatar} />
      )}
      {avatar?.kind === 'photo' && (
        <Image source={{ uri: fileSystem.getUri(avatar.imagePath) }} style={styles.avatar} />
      )}
    </Pressable>
  ));
}

const styles = StyleSheet.create({
  rounded: { borderRadius: 14, overflow: 'hidden' },
  photoTile: { flex: 1, justifyContent: 'flex-end' },
  messageTile: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 10, padding: 10 },
  iconBadge: { padding: 14, borderRadius: 26 },
  labelText: { fontSize: 15, fontWeight: '700', textAlign: 'center' },
  hintText: { fontSize: 13, textAlign: 'center' },
  todayCapsule: {
    alignSelf: 'flex-start',
    margin: 8,
    paddingHorizontal: 12,
    paddingVertical: 5,
    borderRadius: 13,
    backgroundColor: 'rgba(0,0,0,0.5)',
    color: 'white',
    fontSize: 12,
    fontWeight: '600',
  },
  avatar: {
    alignSelf: 'center',
    width: 26,
    height: 26,
    marginBottom: 7,
    borderRadius: 13,
    borderWidth: 1.5,
    borderColor: 'white',
  },
});
