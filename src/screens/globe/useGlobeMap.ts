import type { GlobePost } from '@fernday/domain';
import { sortBy } from 'es-toolkit/array/sortBy';
import { type RefObject, useEffect, useEffectEvent, useMemo, useState } from 'react';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { type MapPosts, useMapPosts } from '@/hooks/globe/useMapPosts';
import { useSelectedPost } from '@/hooks/globe/useSelectedPost';
import { createPinIndex, findOffscreenPin, findPin, type Pin, selectPins } from '@/lib/globe/pins';
import { chainNearestPosts } from '@/lib/globe/postOrder';
import { getRevealCamera, type MapInsets } from '@/lib/globe/viewport';
import type { MapCamera, WorldMapHandle } from '@/platform/worldMap';

/** What a carousel keeps from the time at which it opened. */
interface Carousel {
  postIds: string[];
  /** The map samples this camera's viewport meanwhile, so that a swipe does not load another sample. */
  camera: MapCamera;
}

interface GlobeMapState extends Omit<MapPosts, 'posts'> {
  camera: MapCamera;
  pins: Pin<GlobePost>[];
  offscreenPin: Pin<GlobePost> | null;
  carouselPosts: GlobePost[];
  /** Undefined while the carousel is closed. */
  selectedPost: GlobePost | undefined;
  /** Records the camera at which a gesture or an animation ended. */
  setCamera(camera: MapCamera): void;
  moveCamera(camera: MapCamera): void;
  /** With `zoom`, it first centres the map on `post` at that zoom. */
  openCarousel(post: GlobePost, zoom?: number): void;
  selectPost(post: GlobePost | null): void;
}

/** Holds the map's camera, pins and selection, and keeps the selected pin clear of `insets`. */
export function useGlobeMap(
  mapRef: RefObject<WorldMapHandle | null>,
  initialCamera: MapCamera,
  insets: MapInsets,
): GlobeMapState {
  const { width, height } = useSafeAreaFrame();
  const [camera, setCamera] = useState(initialCamera);
  const [carousel, setCarousel] = useState<Carousel>({ postIds: [], camera });
  const [openPost, selectPost] = useSelectedPost();
  const viewport = { ...camera, width, height };
  const sampledViewport = openPost ? { ...carousel.camera, width, height } : viewport;
  const { posts, ...status } = useMapPosts(sampledViewport, openPost);
  const pinIndex = useMemo(() => createPinIndex(sortBy(posts, ['samplingKey'])), [posts]);
  const postsById = new Map(posts.map(post => [post.id, post]));
  const selectedPost = openPost ? postsById.get(openPost.id) : undefined;

  function moveCamera(target: MapCamera): void {
    setCamera(target);
    mapRef.current?.animateCamera(target);
  }

  function openCarousel(post: GlobePost, zoom?: number): void {
    const target = zoom === undefined ? camera : { center: { lat: post.lat, lon: post.lon }, zoom };
    if (target !== camera) {
      moveCamera(target);
    }
    setCarousel({ postIds: chainNearestPosts(posts, post).map(({ id }) => id), camera: target });
    selectPost(post);
  }

  const revealSelectedPin = useEffectEvent(() => {
    const pin = selectedPost && findPin(pinIndex, selectedPost, camera.zoom);
    const target = pin && getRevealCamera(viewport, insets, pin.coordinates);
    if (target) {
      moveCamera(target);
    }
  });
  useEffect(() => revealSelectedPin(), [selectedPost?.id, carousel, insets.bottom, height]);

  return {
    ...status,
    camera,
    pins: selectPins(pinIndex, viewport),
    offscreenPin: findOffscreenPin(pinIndex, viewport),
    carouselPosts: carousel.postIds.map(id => postsById.get(id)).filter(post => post !== undefined),
    selectedPost,
    setCamera,
    moveCamera,
    openCarousel,
    selectPost,
  };
}
