import {mkdir, readFile, writeFile} from 'node:fs/promises';
import {createRequire} from 'node:module';
import path from 'node:path';
import sharp from 'sharp';
import {prepareZXingModule, writeBarcode} from 'zxing-wasm/writer';

const WIDTH = 640;
const HEIGHT = 480;

export interface CameraBarcode {
  format: 'EAN13' | 'EAN8' | 'UPCA' | 'Code128';
  value: string;
}

/** Writes a one-frame Y4M video of `barcode`, for Chromium's fake camera. */
export async function writeBarcodeVideo(
  {format, value}: CameraBarcode,
  filePath: string,
) {
  const wasmPath = createRequire(import.meta.url).resolve(
    'zxing-wasm/writer/zxing_writer.wasm',
  );
  const wasmBinary = new Uint8Array(await readFile(wasmPath)).buffer;
  prepareZXingModule({overrides: {wasmBinary}});
  const {svg} = await writeBarcode(value, {format, scale: 4});
  const lumaPlane = await sharp(Buffer.from(svg))
    .resize(WIDTH, HEIGHT, {fit: 'contain', background: 'white'})
    .extractChannel('green')
    .raw()
    .toBuffer();
  const chromaPlanes = Buffer.alloc((WIDTH * HEIGHT) / 2, 128);
  const header = `YUV4MPEG2 W${WIDTH} H${HEIGHT} F10:1 Ip A1:1 C420jpeg\nFRAME\n`;
  await mkdir(path.dirname(filePath), {recursive: true});
  await writeFile(filePath, [header, lumaPlane, chromaPlanes]);
}
