import { spawnSync } from 'node:child_process';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { VARIANTS } from './variants';

export interface CaptureOptions {
  outputDirectory: string;
  sceneFilters: string[];
  variantNames: string[];
  pixelRatio: number;
}

const { values } = parseArgs({
  options: {
    output: { type: 'string' },
    scene: { type: 'string', multiple: true, default: [''] },
    variant: { type: 'string', multiple: true, default: Object.keys(VARIANTS) },
    'pixel-ratio': { type: 'string', default: '1' },
    workers: { type: 'string', default: '1' },
  },
});

if (!values.output || !values.variant.every(name => name in VARIANTS)) {
  console.error(
    `Usage: npm run screenshots -- --output DIR [--scene SUBSTRING]... [--variant ${Object.keys(VARIANTS).join('|')}]... [--pixel-ratio N] [--workers N]`,
  );
  process.exit(2);
}

const options: CaptureOptions = {
  outputDirectory: path.resolve(values.output),
  sceneFilters: values.scene,
  variantNames: values.variant,
  pixelRatio: Number(values['pixel-ratio']),
};
const { status } = spawnSync(
  process.execPath,
  [
    require.resolve('@playwright/test/cli'),
    'test',
    `--config=${__dirname}`,
    `--workers=${values.workers}`,
  ],
  {
    stdio: 'inherit',
    env: { ...process.env, CAPTURE_OPTIONS: JSON.stringify(options) },
  },
);
process.exit(status ?? 1);
