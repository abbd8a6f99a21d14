import {BRAND_SPEC_KEY, convertEurosToCents} from '@voltagora/domain';
import Papa from 'papaparse';
import {z} from 'zod';
import {colourNameSchema, type ColourName} from '../illustrations/colours';
import type {Illustration} from '../illustrations/shapes';

/** The products of one leaf category. */
export interface ProductRange {
  /** Category names from the root, joined by ` > `. */
  categoryPath: string;
  illustration: Illustration;
  /** Follows the model in a product's name; `{Key}` is replaced by the value of that spec. */
  nameSuffix: string;
  /** Names of the leaf categories that supply related products. */
  relatedCategories: string[];
  sharedSpecs: Record<string, string>;
  /**
   * A `|`-separated table: Model (brand first), Price, Colour, then one column for each spec.
   * A model has one variant for each `;`-separated price, and a spec cell holds either one
   * value or one for each variant. Every variant exists in every `;`-separated colour.
   */
  modelTable: string;
}

export interface ProductVariant {
  range: ProductRange;
  model: string;
  name: string;
  colour: ColourName;
  priceCents: number;
  specs: Record<string, string>;
}

const listCellSchema = z.string().transform(cell => cell.split('; '));
const modelRowSchema = z
  .object({
    Model: z.string(),
    Price: listCellSchema.pipe(z.array(z.coerce.number<string>())),
    Colour: listCellSchema.pipe(z.array(colourNameSchema)),
  })
  .catchall(listCellSchema);

function selectVariantSpecs(
  cells: Record<string, string[]>,
  variantIndex: number,
): Record<string, string> {
  return Object.fromEntries(
    Object.entries(cells).map(([key, values]) => [
      key,
      z.string().parse(values[values.length > 1 ? variantIndex : 0]),
    ]),
  );
}

export function expandProductRange(range: ProductRange): ProductVariant[] {
  const {data: rows} = Papa.parse(range.modelTable.trim(), {
    delimiter: ' | ',
    header: true,
    transform: cell => cell.trim(),
  });
  return rows.flatMap(row => {
    const {
      Model: model,
      Price: prices,
      Colour: colours,
      ...specCells
    } = modelRowSchema.parse(row);
    return prices.flatMap((price, variantIndex) =>
      colours.map(colour => {
        const specs: Record<string, string> = {
          [BRAND_SPEC_KEY]: model.slice(0, model.indexOf(' ')),
          ...selectVariantSpecs(specCells, variantIndex),
          Colour: colour,
          ...range.sharedSpecs,
        };
        const suffix = range.nameSuffix.replace(
          /\{(.+?)\}/g,
          (_match, key: string) => z.string().parse(specs[key]),
        );
        const name = [model, suffix, colours.length > 1 && colour]
          .filter(Boolean)
          .join(' ');
        return {
          range,
          model,
          name,
          colour,
          specs,
          priceCents: convertEurosToCents(price),
        };
      }),
    );
  });
}
