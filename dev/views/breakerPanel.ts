/** The drawing's own coordinate space, which has the camera's 3:4 ratio. */
const SCENE_WIDTH = 600;
const SCENE_HEIGHT = 800;
const MODULE_WIDTH = 40;
const MODULE_COUNT = 10;
const ROW_LEFT = 100;
const ROW_TOPS = [190, 470];
const WIRE_COLORS = ['#6b3f24', '#1b1c1f', '#7d8187', '#1f5fbf'];
const RATINGS = ['B10', 'B16', 'B16', 'C20', 'C32', 'B6'];

export interface ShotOptions {
  /** Equal seeds give equal pictures. */
  seed: number;
  zoom?: number;
  isTorchOn?: boolean;
}

type Context = CanvasRenderingContext2D;
type Box = [x: number, y: number, width: number, height: number];

/** A Park-Miller generator with results in [0, 1). */
function createRandom(seed: number): () => number {
  let state = (seed + 1) * 104_729;
  return () => {
    state = (state * 48_271) % 2_147_483_647;
    return state / 2_147_483_647;
  };
}

/** `colors` run from top to bottom. */
function drawBox(context: Context, box: Box, colors: string[], radius = 2) {
  const gradient = context.createLinearGradient(0, box[1], 0, box[1] + box[3]);
  colors.forEach((color, index) =>
    gradient.addColorStop(index / Math.max(1, colors.length - 1), color),
  );
  context.fillStyle = gradient;
  context.beginPath();
  context.roundRect(...box, radius);
  context.fill();
}

function drawWithShadow(context: Context, blur: number, draw: () => void) {
  // Shadows are in device pixels, whatever the transform.
  const scale = context.getTransform().a;
  context.save();
  context.shadowColor = 'rgba(0, 0, 0, 0.5)';
  context.shadowBlur = blur * scale;
  context.shadowOffsetY = (blur * scale) / 2;
  draw();
  context.restore();
}

function drawText(
  context: Context,
  text: string,
  x: number,
  y: number,
  size: number,
) {
  context.fillStyle = '#22262b';
  context.font = `600 ${size}px 'Segoe UI', sans-serif`;
  context.textAlign = 'center';
  context.fillText(text, x, y);
}

function drawScrew(context: Context, x: number, y: number, angle: number) {
  context.save();
  context.translate(x, y);
  drawBox(context, [-8, -8, 16, 16], ['#26282b', '#6d7076'], 8);
  drawBox(context, [-5.5, -5.5, 11, 11], ['#e3e4e2', '#83858a'], 6);
  context.rotate(angle);
  drawBox(context, [-4.5, -0.9, 9, 1.8], ['#2a2c2f']);
  drawBox(context, [-0.9, -3, 1.8, 6], ['#2a2c2f']);
  context.restore();
}

function drawWire(context: Context, path: string, color: string) {
  const curve = new Path2D(path);
  context.lineWidth = 7;
  context.strokeStyle = color;
  drawWithShadow(context, 6, () => context.stroke(curve));
  context.lineWidth = 1.6;
  context.strokeStyle = 'rgba(255, 255, 255, 0.25)';
  context.stroke(curve);
}

function drawGlow(
  context: Context,
  x: number,
  y: number,
  radius: number,
  colors: [string, string],
) {
  const gradient = context.createRadialGradient(x, y, 0, x, y, radius);
  gradient.addColorStop(0.15, colors[0]);
  gradient.addColorStop(1, colors[1]);
  context.fillStyle = gradient;
  context.fillRect(0, 0, SCENE_WIDTH, SCENE_HEIGHT);
}

function drawBreaker(
  context: Context,
  x: number,
  y: number,
  random: () => number,
) {
  const center = x + MODULE_WIDTH / 2;
  const isOn = random() > 0.15;
  drawBox(
    context,
    [x + 0.6, y, MODULE_WIDTH - 1.2, 150],
    ['#d9d9d3', '#bcbcb5'],
  );
  drawWithShadow(context, 4, () =>
    drawBox(
      context,
      [x + 0.6, y + 34, MODULE_WIDTH - 1.2, 80],
      ['#f7f6f1', '#e2e1da'],
    ),
  );
  drawScrew(context, center, y + 17, random() * 3);
  drawScrew(context, center, y + 134, random() * 3);
  drawBox(context, [x + 1, y + 39, MODULE_WIDTH - 2, 3], ['#2f7fc4'], 0);
  drawText(
    context,
    RATINGS[Math.floor(random() * RATINGS.length)],
    center,
    y + 55,
    10,
  );
  drawText(context, '230/400V~', center, y + 62, 5);
  drawBox(context, [center - 6, y + 66, 12, 4], [isOn ? '#cf2f27' : '#2f9b4c']);
  drawBox(context, [center - 11, y + 74, 22, 34], ['#7e7f7c', '#b4b4ae']);
  drawWithShadow(context, 4, () =>
    drawBox(
      context,
      [center - 14, y + (isOn ? 73 : 94), 28, 14],
      ['#50545b', '#121316'],
      3,
    ),
  );
}

function drawRow(context: Context, rowIndex: number, random: () => number) {
  const top = ROW_TOPS[rowIndex];
  drawBox(
    context,
    [68, top + 52, 464, 46],
    ['#eceef0', '#8b9096', '#c9cdd1', '#70757b'],
  );
  for (let index = 0; index < MODULE_COUNT; index++) {
    const x = ROW_LEFT + (index + 0.5) * MODULE_WIDTH;
    const bend = x + (random() - 0.5) * 70;
    const color = WIRE_COLORS[index % WIRE_COLORS.length];
    drawWire(
      context,
      `M${x} ${top + 4} C${x} ${top - 40} ${bend} ${top - 30} ${bend} ${top - 75}`,
      color,
    );
    drawWire(
      context,
      `M${x} ${top + 146} C${x} ${top + 185} ${bend} ${top + 180} ${bend} ${top + 215}`,
      color,
    );
  }
  drawWithShadow(context, 14, () =>
    drawBox(
      context,
      [ROW_LEFT, top, MODULE_COUNT * MODULE_WIDTH, 150],
      ['#55565a'],
    ),
  );
  for (let index = 0; index < MODULE_COUNT; index++) {
    drawBreaker(context, ROW_LEFT + index * MODULE_WIDTH, top, random);
  }
}

function drawDuct(context: Context, top: number, labels: string[]) {
  drawWithShadow(context, 10, () =>
    drawBox(context, [62, top, 476, 42], ['#a4a9ae', '#858a90']),
  );
  drawBox(
    context,
    [ROW_LEFT, top + 12, MODULE_COUNT * MODULE_WIDTH, 18],
    ['#f6f3e6', '#e6e2d0'],
  );
  labels.forEach((label, index) => {
    const x =
      ROW_LEFT + ((index + 0.5) * MODULE_COUNT * MODULE_WIDTH) / labels.length;
    drawText(context, label, x, top + 25, 11);
  });
}

function drawPanel(context: Context, seed: number) {
  const random = createRandom(seed);
  const listCircuits = (firstNumber: number) =>
    Array.from(
      { length: MODULE_COUNT },
      (_, index) => `F${firstNumber + index}`,
    );

  drawBox(context, [-200, -200, 1000, 1200], ['#a39d91', '#777167']);
  drawWithShadow(context, 24, () =>
    drawBox(context, [30, 40, 540, 720], ['#dcdedd', '#b3b6b6'], 10),
  );
  drawBox(context, [54, 64, 492, 672], ['#3e4247', '#74797e', '#666b70'], 4);
  [
    [42, 54],
    [558, 54],
    [42, 746],
    [558, 746],
  ].forEach(([x, y]) => drawScrew(context, x, y, random() * 3));
  ROW_TOPS.forEach((_, rowIndex) => drawRow(context, rowIndex, random));
  drawDuct(context, 84, [
    `DB-${String.fromCharCode(65 + (seed % 26))}`,
    '400 V 3N~ 50 Hz',
    `SN 22-${10871 + seed * 37}`,
  ]);
  drawDuct(context, 384, listCircuits(1));
  drawDuct(context, 676, listCircuits(MODULE_COUNT + 1));

  // An overheated terminal gives each picture a finding.
  const faultIndex = 2 + Math.floor(random() * (MODULE_COUNT - 4));
  drawGlow(
    context,
    ROW_LEFT + (faultIndex + 0.5) * MODULE_WIDTH,
    ROW_TOPS[seed % 2] + 12,
    40,
    ['rgba(40, 20, 6, 0.85)', 'rgba(140, 90, 30, 0)'],
  );
}

/** Fills `canvas`, which has a 3:4 ratio, with a picture of an open panel. */
export function drawBreakerPanel(
  canvas: HTMLCanvasElement,
  { seed, zoom = 1, isTorchOn = false }: ShotOptions,
): void {
  const context = canvas.getContext('2d', { willReadFrequently: true })!;
  const scale = canvas.width / SCENE_WIDTH;
  const framingScale = zoom * (1.04 + (seed % 3) * 0.1);
  context.setTransform(scale, 0, 0, scale, 0, 0);
  context.save();
  context.translate(SCENE_WIDTH / 2, SCENE_HEIGHT / 2);
  context.rotate(Math.sin(seed * 2.1 + 0.5) * 0.03);
  context.scale(framingScale, framingScale);
  context.translate(-SCENE_WIDTH / 2, -SCENE_HEIGHT / 2);
  drawPanel(context, seed);
  context.restore();
  drawGlow(
    context,
    SCENE_WIDTH / 2,
    SCENE_HEIGHT * 0.42,
    560,
    isTorchOn
      ? ['rgba(255, 250, 235, 0.28)', 'rgba(0, 0, 0, 0.1)']
      : ['rgba(20, 14, 4, 0.06)', 'rgba(10, 8, 4, 0.55)'],
  );
}

/** Resolves to a JPEG. `size` is 3:4. */
export async function createBreakerPanelPhoto(
  options: ShotOptions,
  size = { width: 1536, height: 2048 },
): Promise<Uint8Array> {
  const canvas = Object.assign(document.createElement('canvas'), size);
  drawBreakerPanel(canvas, options);
  // `toBlob` waits for idle time, which would delay the shutter.
  const [, base64] = canvas.toDataURL('image/jpeg', 0.9).split(',');
  return Uint8Array.fromBase64(base64);
}
