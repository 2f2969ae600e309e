/** The scene is drawn slightly enlarged, which leaves a margin for the simulated hand movement. */
const OVERSCAN_FACTOR = 1.06;
const SWAY_PERIOD_MS = 6_000;
const FLASH_COLOR = 'rgb(255 250 235 / 0.2)';

export interface SceneOptions {
  image: HTMLImageElement;
  zoomFactor: number;
  isFlashEnabled: boolean;
}

/** Fills the canvas with the scene as the camera sees it `elapsedMs` into a recording. */
export function drawScene(
  context: CanvasRenderingContext2D | OffscreenCanvasRenderingContext2D,
  { image, zoomFactor, isFlashEnabled }: SceneOptions,
  elapsedMs = 0,
): void {
  const { width, height } = context.canvas;
  const coverScale = Math.max(width / image.naturalWidth, height / image.naturalHeight);
  const scale = coverScale * OVERSCAN_FACTOR * zoomFactor;
  const sceneWidth = image.naturalWidth * scale;
  const sceneHeight = image.naturalHeight * scale;
  const swayFraction =
    (Math.sin((2 * Math.PI * elapsedMs) / SWAY_PERIOD_MS) * (OVERSCAN_FACTOR - 1)) / 2;

  const left = (width - sceneWidth) / 2 + swayFraction * width;
  context.drawImage(image, left, (height - sceneHeight) / 2, sceneWidth, sceneHeight);
  if (isFlashEnabled) {
    context.fillStyle = FLASH_COLOR;
    context.fillRect(0, 0, width, height);
  }
}
