import {promisify} from 'node:util';
import express, {type Request, type Response} from 'express';
import {createValidationError} from './ApiError';

const MAX_JSON_BYTES = 1024 * 1024;
const MAX_JSON_DEPTH = 16;

// No route uses cookies, so accepting JSON under any Content-Type allows no request forgery.
const parseJsonBody = promisify(
  express.json({limit: MAX_JSON_BYTES, type: () => true}),
);

function assertSupportedStructure(value: unknown, depth: number): void {
  if (typeof value !== 'object' || value === null) {
    return;
  }
  if (depth > MAX_JSON_DEPTH) {
    throw createValidationError([
      {
        field: 'body',
        message: `must be nested at most ${MAX_JSON_DEPTH} levels deep`,
      },
    ]);
  }
  // zod drops this key silently, which would lose its value.
  if (Object.hasOwn(value, '__proto__')) {
    throw createValidationError([
      {field: 'body', message: 'must not contain the key __proto__'},
    ]);
  }
  for (const child of Object.values(value)) {
    assertSupportedStructure(child, depth + 1);
  }
}

export async function readJsonBody(
  request: Request,
  response: Response,
): Promise<unknown> {
  await parseJsonBody(request, response);
  assertSupportedStructure(request.body, 1);
  return request.body;
}

export async function readRawBody(
  request: Request,
  response: Response,
  maxBytes: number,
): Promise<Buffer> {
  await promisify(express.raw({limit: maxBytes, type: () => true}))(
    request,
    response,
  );
  return Buffer.isBuffer(request.body) ? request.body : Buffer.alloc(0);
}
