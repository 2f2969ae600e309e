import type { Moment } from '@fernday/domain';
import { compact } from 'es-toolkit/array/compact';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { MediaCache } from '@/lib/media/mediaCache';
import type { Services } from '@/lib/services';
import type { Unsubscribe } from '@/platform/subscription';

import { createPreloader, type PathsByKey } from './preloader';

const PRELOAD_COUNT = 6;

export interface PlayerState {
  /** Oldest first. */
  moments: readonly Moment[];
  index: number;
  /** The previous, current and next moment. The screen mounts these, so that they are decoded. */
  mountedMoments: readonly Moment[];
  pathsByKey: PathsByKey;
  /** `buffering` waits for a download. `failed` means that no moment has a file to show. */
  status: 'ready' | 'buffering' | 'ended' | 'failed';
  /** True once a moment is skipped because none of its files could be loaded. */
  hasSkippedMoments: boolean;
}

export interface Player {
  store: StoreApi<PlayerState>;
  /** Loads media until the returned function is called. */
  startLoading(): Unsubscribe;
  /** A new player is paused. Pausing keeps the elapsed time of the current moment. */
  setPaused(isPaused: boolean): void;
  /** Stays on the current date, or moves to the next one when `moments` does not have it. */
  setMoments(moments: readonly Moment[]): void;
  seekToIndex(index: number): void;
  showPrevious(): void;
  showNext(): void;
  retryLoading(): void;
}

interface PlayerOptions {
  mediaCache: MediaCache;
  initialMoments: readonly Moment[];
  photoDurationMs: number;
}

/** A slideshow that advances by itself only to a moment whose file is on the phone. */
export function createPlayer(
  { clock, network }: Pick<Services, 'clock' | 'network'>,
  { mediaCache, initialMoments, photoDurationMs }: PlayerOptions,
): Player {
  const preloader = createPreloader(mediaCache, updatePlayback);
  let moments = initialMoments;
  let index = 0;
  let elapsedMs = 0;
  let isPaused = true;
  let isStarted = false;
  let timer: { startedAt: number; cancel: Unsubscribe } | null = null;

  const store = createStore<PlayerState>(() => ({
    moments,
    index,
    mountedMoments: moments.slice(0, 1),
    pathsByKey: {},
    status: 'buffering',
    hasSkippedMoments: false,
  }));

  const isPlayable = (moment: Moment): boolean => preloader.getStatus(moment) !== 'failed';
  const findPrevious = (): Moment | undefined => moments.slice(0, index).findLast(isPlayable);
  const listUpcoming = (): Moment[] => moments.slice(index + 1).filter(isPlayable);

  function getRemainingMs(moment: Moment): number {
    // A video whose file has failed shows its thumbnail, as a photo.
    const videoDurationMs = moment.mediaKey in preloader.getPaths() ? moment.durationMs : null;
    return isPlayable(moment) ? (videoDurationMs ?? photoDurationMs) - elapsedMs : 0;
  }

  function getStatus(moment: Moment, nextMoment: Moment | undefined): PlayerState['status'] {
    if (preloader.getStatus(moment) === 'loading') {
      return 'buffering';
    }
    if (getRemainingMs(moment) > 0) {
      return 'ready';
    }
    if (nextMoment) {
      return preloader.getStatus(nextMoment) === 'loading' ? 'buffering' : 'ready';
    }
    return moments.some(isPlayable) ? 'ended' : 'failed';
  }

  function startTimer(delayMs: number): void {
    timer = { startedAt: clock.now().getTime(), cancel: clock.setTimer(updatePlayback, delayMs) };
  }

  function stopTimer(): void {
    if (timer) {
      timer.cancel();
      elapsedMs += Math.max(0, clock.now().getTime() - timer.startedAt);
      timer = null;
    }
  }

  function seekToIndex(nextIndex: number): void {
    stopTimer();
    index = nextIndex;
    elapsedMs = 0;
    updatePlayback();
  }

  function seekToMoment(moment: Moment | undefined): void {
    if (moment) {
      seekToIndex(moments.indexOf(moment));
    }
  }

  /** Runs after every event: continues the downloads, publishes the state and sets the timer. */
  function updatePlayback(): void {
    stopTimer();
    const moment = moments[index];
    if (!isStarted || !moment) {
      return;
    }
    const previousMoment = findPrevious();
    const upcomingMoments = listUpcoming().slice(0, PRELOAD_COUNT);
    const [nextMoment] = upcomingMoments;
    preloader.loadQueue(compact([moment, ...upcomingMoments, previousMoment]));

    const status = getStatus(moment, nextMoment);
    store.setState({
      moments,
      index,
      status,
      mountedMoments: compact([previousMoment, moment, nextMoment]),
      pathsByKey: preloader.getPaths(),
      hasSkippedMoments: !moments.every(isPlayable),
    });

    if (status === 'ready' && !isPaused) {
      const remainingMs = getRemainingMs(moment);
      if (remainingMs > 0) {
        startTimer(remainingMs);
      } else {
        seekToMoment(nextMoment);
      }
    }
  }

  function retryLoading(): void {
    preloader.clearFailures();
    updatePlayback();
  }

  return {
    store,
    seekToIndex,
    retryLoading,
    showPrevious: () => seekToMoment(findPrevious()),
    showNext: () => seekToMoment(listUpcoming()[0]),

    startLoading() {
      isStarted = true;
      updatePlayback();
      const unsubscribe = network.subscribe(isOnline => {
        if (isOnline) {
          retryLoading();
        }
      });
      return () => {
        isStarted = false;
        stopTimer();
        unsubscribe();
      };
    },

    setPaused(value) {
      isPaused = value;
      updatePlayback();
    },

    setMoments(nextMoments) {
      const currentDate = moments[index]?.localDate ?? '';
      const nextIndex = nextMoments.findIndex(moment => moment.localDate >= currentDate);
      moments = nextMoments;
      if (moments[nextIndex]?.localDate === currentDate) {
        index = nextIndex;
        updatePlayback();
      } else {
        seekToIndex(nextIndex === -1 ? moments.length - 1 : nextIndex);
      }
    },
  };
}
