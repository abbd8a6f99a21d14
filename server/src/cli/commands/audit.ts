import type {CommandGroup} from '../command';
import {formatTable} from '../output';
import {formatNextPageHint, PAGE_PARAMETERS, type Page} from './paging';

export const auditCommands: CommandGroup = {
  name: 'audit',
  description: 'read the log of admin changes',
  commands: [
    {
      name: 'list',
      description: 'list admin changes, newest first',
      route: 'GET /admin/audit-entries',
      parameters: PAGE_PARAMETERS,
      formatResult: (page: Page & {entries: Record<string, unknown>[]}) =>
        formatTable(page.entries, ['at', 'method', 'path', 'outcome', 'body']) +
        formatNextPageHint(page),
    },
  ],
};
