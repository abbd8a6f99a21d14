import {mkdir, writeFile} from 'node:fs/promises';
import {basename, join} from 'node:path';
import type {ImageSize} from '@voltagora/domain';
import sharp from 'sharp';
import {
  DEMO_PRODUCTS,
  getMainImage,
  listProductImages,
} from '../catalogue/demoProducts';
import {hasDatasheet} from '../catalogue/productRecords';
import {STORE_IMAGES} from '../stores';
import {PICTURE_BACKGROUND, renderDatasheet} from './datasheet';
import {getDatasheetUrl, getImageUrl, type DemoImage} from './mediaUrls';

type ImageWidths = Record<ImageSize, number>;

const PRODUCT_IMAGE_WIDTHS: ImageWidths = {list: 360, detail: 720};
const STORE_IMAGE_WIDTHS: ImageWidths = {list: 480, detail: 1120};
const DATASHEET_PICTURE_WIDTH = 540;

function removeDuplicateImages(images: DemoImage[]): DemoImage[] {
  return [...new Map(images.map(image => [image.key, image])).values()];
}

async function writeImage(
  directory: string,
  image: DemoImage,
  widths: ImageWidths,
): Promise<void> {
  const svg = Buffer.from(image.createSvg());
  for (const size of ['list', 'detail'] as const) {
    await sharp(svg)
      .resize(widths[size])
      .webp({quality: 88, effort: 0})
      .toFile(join(directory, basename(getImageUrl(image, size))));
  }
}

/** Writes the datasheet of each product whose main image is `image`. */
async function writeDatasheets(
  directory: string,
  image: DemoImage,
): Promise<void> {
  const picture = await sharp(Buffer.from(image.createSvg()))
    .resize(DATASHEET_PICTURE_WIDTH)
    .flatten({background: PICTURE_BACKGROUND})
    .jpeg({quality: 90})
    .toBuffer();
  for (const product of DEMO_PRODUCTS) {
    if (getMainImage(product).key === image.key) {
      await writeFile(
        join(directory, basename(getDatasheetUrl(product.code))),
        await renderDatasheet(product, picture),
      );
    }
  }
}

/** Writes every image and datasheet that the seeded rows name. It needs no database. */
export async function writeDemoMedia({
  config: {mediaDirectory},
}: {
  config: {mediaDirectory: string};
}): Promise<void> {
  await mkdir(mediaDirectory, {recursive: true});
  await Promise.all([
    ...removeDuplicateImages(
      DEMO_PRODUCTS.filter(hasDatasheet).map(getMainImage),
    ).map(image => writeDatasheets(mediaDirectory, image)),
    ...removeDuplicateImages(DEMO_PRODUCTS.flatMap(listProductImages)).map(
      image => writeImage(mediaDirectory, image, PRODUCT_IMAGE_WIDTHS),
    ),
    ...STORE_IMAGES.map(image =>
      writeImage(mediaDirectory, image, STORE_IMAGE_WIDTHS),
    ),
  ]);
}
