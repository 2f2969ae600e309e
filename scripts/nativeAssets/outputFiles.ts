import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import sharp from 'sharp';

export async function writeOutputFile(outputPath: string, content: string | Buffer): Promise<void> {
  await mkdir(path.dirname(outputPath), { recursive: true });
  await writeFile(outputPath, content);
}

export function renderPng(svg: string, widthPx: number): Promise<Buffer> {
  return sharp(Buffer.from(svg)).resize({ width: widthPx }).png({ compressionLevel: 9 }).toBuffer();
}
