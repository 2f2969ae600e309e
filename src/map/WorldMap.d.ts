import type { ComponentType } from 'react';

import type { WorldMapProps } from '@/platform/worldMap';

/** Implemented by WorldMap.ios.tsx and WorldMap.android.ts. */
export declare const WorldMap: ComponentType<WorldMapProps>;
