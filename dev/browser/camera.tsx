import {useEffect, useRef} from 'react';
import {
  PHOTO_LONG_EDGE_PX,
  PHOTO_QUALITY_PCT,
  type CameraService,
  type ViewfinderProps,
} from '../../src/services/camera/camera.service';

const HEIGHT = PHOTO_LONG_EDGE_PX;
const WIDTH = (HEIGHT * 3) / 4;
const fill = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'contain',
} as const;

const jitter = (reach: number) => (Math.random() - 0.5) * reach;

/** Stacked sacks, different each time, with enough grain to weigh what a real photo does. */
function drawStore(pen: CanvasRenderingContext2D): void {
  pen.fillStyle = '#39352f';
  pen.fillRect(0, 0, WIDTH, HEIGHT);
  pen.fillStyle = '#6f7378';
  for (let x = 0; x < WIDTH; x += 40) {
    pen.fillRect(x, 0, 28, 300);
  }
  for (let row = 0; row < 9; row++) {
    for (let x = (row % 2) * -140 - 30; x < WIDTH; x += 280) {
      const y = HEIGHT - 125 * (row + 1) + jitter(12);
      const shade = pen.createLinearGradient(0, y, 0, y + 125);
      shade.addColorStop(0, `hsl(38 42% ${68 + jitter(14)}%)`);
      shade.addColorStop(1, `hsl(32 38% ${38 + jitter(8)}%)`);
      pen.fillStyle = shade;
      pen.beginPath();
      pen.roundRect(x + jitter(14), y, 272, 124, 52);
      pen.fill();
      pen.fillStyle = '#27614466';
      pen.fillRect(x + 120, y + 2, 22, 120);
    }
  }
  const image = pen.getImageData(0, 0, WIDTH, HEIGHT);
  const {data} = image;
  for (let at = 0; at < data.length; at += 4) {
    const grain = jitter(32);
    for (let channel = at; channel < at + 3; channel++) {
      data[channel] = (data[channel] ?? 0) + grain;
    }
  }
  pen.putImageData(image, 0, 0);
}

function Viewfinder({torch, onReady}: ViewfinderProps) {
  const canvas = useRef<HTMLCanvasElement>(null);
  useEffect(() => {
    const pen = canvas.current?.getContext('2d', {willReadFrequently: true});
    if (pen) {
      drawStore(pen);
      onReady({
        hasTorch: true,
        async capture() {
          drawStore(pen);
          return pen.canvas.toDataURL('image/jpeg', PHOTO_QUALITY_PCT / 100);
        },
      });
    }
  }, [onReady]);
  return (
    <canvas
      ref={canvas}
      width={WIDTH}
      height={HEIGHT}
      style={{...fill, filter: `brightness(${torch ? 1.3 : 1})`}}
    />
  );
}

export const camera: CameraService = {
  request: async () => true,
  openSettings: async () => {},
  Viewfinder,
};
