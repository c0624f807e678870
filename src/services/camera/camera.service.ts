import type {ComponentType} from 'react';

export const PHOTO_LONG_EDGE_PX = 1280;
export const PHOTO_QUALITY_PCT = 70;

export interface Shutter {
  hasTorch: boolean;
  /** Takes a JPEG no longer than `PHOTO_LONG_EDGE_PX`, and gives its temporary path. */
  capture(): Promise<string>;
}

export interface ViewfinderProps {
  torch: boolean;
  onReady(shutter: Shutter): void;
  onFault(): void;
}

export interface CameraService {
  /** Asks if it may, and says whether the camera is allowed. */
  request(): Promise<boolean>;
  openSettings(): Promise<void>;
  /** Fills its parent. The camera runs only while this is mounted. */
  Viewfinder: ComponentType<ViewfinderProps>;
}
