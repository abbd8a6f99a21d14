import {
  defineChangeCommands,
  defineParameter,
  type CommandGroup,
} from '../command';
import {formatTable} from '../output';
import {allowEmpty, readTextFile} from '../values';

export const newsletterCommands: CommandGroup = {
  name: 'newsletter',
  description: 'publish and schedule newsletter issues',
  commands: [
    {
      name: 'list',
      description: 'list published and scheduled issues',
      route: 'GET /admin/newsletter-issues',
      formatResult: ({
        newsletterIssues,
      }: {
        newsletterIssues: Record<string, unknown>[];
      }) =>
        formatTable(newsletterIssues, [
          'id',
          'weekOf',
          'title',
          'startsAt',
          'status',
        ]),
    },
    ...defineChangeCommands({
      noun: 'a newsletter issue',
      path: '/admin/newsletter-issues',
      identifier: defineParameter('<id>', 'id', 'the id in "newsletter list"'),
      parameters: [
        defineParameter('--title <text>', 'title', 'the title'),
        defineParameter(
          '--week-of <yyyy-mm-dd>',
          'weekOf',
          'the first day of its week',
        ),
        defineParameter(
          '--html <file>',
          'html',
          'the page, as UTF-8 HTML',
          readTextFile,
        ),
        defineParameter(
          '--from <yyyy-mm-dd[Thh:mm]>',
          'validFrom',
          'when to publish it; "" is now',
          allowEmpty(String),
        ),
      ],
      requiredFields: ['title', 'weekOf', 'html'],
    }),
  ],
};
