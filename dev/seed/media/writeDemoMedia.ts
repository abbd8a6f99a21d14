import {randomUUID} from 'node:crypto';
import {existsSync} from 'node:fs';
import {mkdir, rename, writeFile} from 'node:fs/promises';
import {availableParallelism} from 'node:os';
import {basename, join} from 'node:path';
import {Readable} from 'node:stream';
import type {ImageSize} from '@voltagora/domain';
import sharp, {type Sharp} from 'sharp';
import {
  DEMO_PRODUCTS,
  listProductImages,
  type DemoProduct,
} from '../catalogue/demoProducts';
import {hasDatasheet} from '../catalogue/productRecords';
import {STORE_IMAGES} from '../stores';
import {PICTURE_BACKGROUND, renderDatasheet} from './datasheet';
import {getDatasheetUrl, getImageUrl} from './mediaUrls';

/** One drawing, and the files that are made from it. */
interface MediaSource {
  svg: string;
  widths: Record<ImageSize, number>;
  datasheetProducts: DemoProduct[];
}

const IMAGE_SIZES = ['list', 'detail'] as const;
const PRODUCT_IMAGE_WIDTHS = {list: 360, detail: 720};
const STORE_IMAGE_WIDTHS = {list: 480, detail: 1120};
// For these drawings, the fastest lossless mode takes a third of the time of the fastest lossy one.
const WEBP_OPTIONS = {lossless: true, effort: 0, quality: 1};

function listMediaSources(): MediaSource[] {
  const sourcesBySvg = new Map<string, MediaSource>(
    STORE_IMAGES.map(svg => [
      svg,
      {svg, widths: STORE_IMAGE_WIDTHS, datasheetProducts: []},
    ]),
  );
  for (const product of DEMO_PRODUCTS) {
    listProductImages(product).forEach((svg, viewIndex) => {
      const source = sourcesBySvg.get(svg) ?? {
        svg,
        widths: PRODUCT_IMAGE_WIDTHS,
        datasheetProducts: [],
      };
      if (viewIndex === 0 && hasDatasheet(product)) {
        source.datasheetProducts.push(product);
      }
      sourcesBySvg.set(svg, source);
    });
  }
  return [...sourcesBySvg.values()];
}

// The rename is atomic, so an interrupted run leaves no truncated file for the next to skip.
async function writeMediaFile(
  directory: string,
  url: string,
  content: Buffer,
): Promise<void> {
  const temporaryPath = join(directory, `${randomUUID()}.tmp`);
  await writeFile(temporaryPath, content);
  await rename(temporaryPath, join(directory, basename(url)));
}

async function writeSourceFiles(
  directory: string,
  {svg, widths, datasheetProducts}: MediaSource,
): Promise<void> {
  const urls = [
    ...IMAGE_SIZES.map(size => getImageUrl(svg, size)),
    ...datasheetProducts.map(getDatasheetUrl),
  ];
  if (urls.every(url => existsSync(join(directory, basename(url))))) {
    return;
  }
  const {data, info} = await sharp(Buffer.from(svg))
    .resize(widths.detail)
    .raw()
    .toBuffer({resolveWithObject: true});
  const raw = {width: info.width, height: info.height, channels: info.channels};
  const openBitmap = (): Sharp => sharp(data, {raw});
  for (const size of IMAGE_SIZES) {
    const image = await openBitmap()
      .resize(widths[size])
      .webp(WEBP_OPTIONS)
      .toBuffer();
    await writeMediaFile(directory, getImageUrl(svg, size), image);
  }
  let picture: Buffer | undefined;
  for (const product of datasheetProducts) {
    picture ??= await openBitmap()
      .flatten({background: PICTURE_BACKGROUND})
      .jpeg({quality: 88})
      .toBuffer();
    await writeMediaFile(
      directory,
      getDatasheetUrl(product),
      await renderDatasheet(product, picture),
    );
  }
}

/** Writes each image and datasheet of the demo shop that is missing. It needs no database. */
export async function writeDemoMedia({
  config: {mediaDirectory},
}: {
  config: {mediaDirectory: string};
}): Promise<void> {
  await mkdir(mediaDirectory, {recursive: true});
  await Readable.from(listMediaSources()).forEach(
    source => writeSourceFiles(mediaDirectory, source),
    {concurrency: availableParallelism()},
  );
}
