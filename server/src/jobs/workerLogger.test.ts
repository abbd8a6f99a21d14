import {expect, test} from 'vitest';
import {createLogger} from '../logger';
import {createWorkerLogger} from './workerLogger';

test.each(['error', 'fatalError'])(
  'omits the message of an entry that has meta.%s',
  key => {
    const logLines = [];
    const logger = createWorkerLogger(
      createLogger('debug', {write: line => logLines.push(line)}),
    );

    logger.error('550 <maria@example.com> rejected', {
      [key]: Object.assign(new Error('maria@example.com'), {code: 'EENVELOPE'}),
      job: {task_identifier: 'sendOrderMail'},
    });

    expect(logLines.map(line => JSON.parse(line))).toMatchObject([
      {job: 'sendOrderMail', err: {code: 'EENVELOPE'}},
    ]);
    expect(logLines.join()).not.toContain('maria');
  },
);
