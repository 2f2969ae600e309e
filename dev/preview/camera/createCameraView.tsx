import { type ComponentType, useEffect, useImperativeHandle } from 'react';

import type { CameraViewProps } from '@/platform/camera';

import type { SimulatedCamera } from './simulatedCamera';

export function createCameraView(camera: SimulatedCamera): ComponentType<CameraViewProps> {
  const mountViewfinder = (container: HTMLDivElement | null): void =>
    container?.append(camera.viewfinder);

  return function CameraView({ ref, isActive, facing, isFlashEnabled }) {
    useImperativeHandle(ref, () => camera.controller, []);

    useEffect(() => camera.setFlashEnabled(isFlashEnabled), [isFlashEnabled]);

    useEffect(() => {
      if (isActive) {
        camera.showScene(facing);
      }
    }, [isActive, facing]);

    return <div ref={mountViewfinder} className="viewfinder" />;
  };
}
