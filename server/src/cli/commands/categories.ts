import type {Category} from '@voltagora/domain';
import {formatCategoryPaths} from '../../modules/spreadsheets/categoryPaths';
import {
  defineChangeCommands,
  defineParameter,
  type CommandGroup,
} from '../command';
import {formatTable} from '../output';
import {
  allowEmpty,
  parseDecimal,
  resolveCategoryId,
  resolveMediaUrl,
} from '../values';

function formatCategories({categories}: {categories: Category[]}): string {
  const pathsById = formatCategoryPaths(categories);
  const rows = categories
    .map(category => ({...category, path: pathsById.get(category.id) ?? ''}))
    .sort((left, right) => left.path.localeCompare(right.path));
  return formatTable(rows, ['id', 'path', 'sort', 'imageUrl']);
}

export const categoryCommands: CommandGroup = {
  name: 'categories',
  description: 'arrange the category tree',
  commands: [
    {
      name: 'list',
      description: 'list categories',
      route: 'GET /admin/categories',
      formatResult: formatCategories,
    },
    ...defineChangeCommands({
      noun: 'a category',
      path: '/admin/categories',
      identifier: defineParameter(
        '<path>',
        'id',
        'the category path or id',
        resolveCategoryId,
      ),
      parameters: [
        defineParameter('--name <text>', 'name', 'the category name'),
        defineParameter(
          '--parent <path>',
          'parentId',
          'the parent category; "" is the top level',
          allowEmpty(resolveCategoryId),
        ),
        defineParameter(
          '--sort <number>',
          'sort',
          'siblings are listed in ascending order of this',
          parseDecimal,
        ),
        defineParameter(
          '--image <file|url>',
          'imageUrl',
          'the picture; "" clears it',
          allowEmpty(resolveMediaUrl),
        ),
      ],
      requiredFields: ['name'],
    }),
  ],
};
