import {Readable} from 'node:stream';
import {pipeline} from 'node:stream/promises';
import type {Response} from 'express';

/** A JSON response with a status that the handler chooses. */
export class JsonReply<Body> {
  constructor(
    readonly status: number,
    readonly body: Body,
  ) {}
}

/** A response that is already serialised: a file, a stream or JSON text. */
export class ContentReply {
  constructor(
    readonly contentType: string,
    readonly content: string | Buffer | Readable,
    readonly headers: Record<string, string> = {},
  ) {}
}

/** A file that is sent with support for conditional and range requests. */
export class FileReply {
  constructor(
    readonly directory: string,
    readonly fileName: string,
    readonly headers: Record<string, string>,
  ) {}
}

export async function sendReply(
  response: Response,
  reply: unknown,
): Promise<void> {
  if (reply instanceof ContentReply) {
    response.type(reply.contentType).set(reply.headers);
    if (reply.content instanceof Readable) {
      await pipeline(reply.content, response);
    } else {
      response.send(reply.content);
    }
  } else if (reply instanceof FileReply) {
    response.sendFile(reply.fileName, {
      root: reply.directory,
      headers: reply.headers,
    });
  } else if (reply instanceof JsonReply) {
    response.status(reply.status).json(reply.body);
  } else if (reply === undefined) {
    response.end();
  } else {
    response.json(reply);
  }
}
