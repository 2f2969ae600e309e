import type { ComponentType } from 'react';

import type { GlobeMapProps } from '@/platform/globeMap';

/** Implemented by GlobeMap.ios.tsx and GlobeMap.android.ts. */
export declare const GlobeMap: ComponentType<GlobeMapProps>;
