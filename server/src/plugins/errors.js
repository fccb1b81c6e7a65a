import { STATUS_CODES } from 'node:http';
import { ApiError, createValidationError } from '../http/ApiError.js';

/** Allows only these properties: pg attaches row values, and the client with its password, to errors. */
export function serializeErrorForLog({ name, code, message, stack }) {
  return { type: name, code, message, stack };
}

function collectFieldMessages({ validation, validationContext }) {
  const entries = validation.flatMap(({ keyword, instancePath, message, params }) => {
    const path = instancePath.split('/').filter(Boolean);
    return keyword === 'unrecognized_keys'
      ? params.keys.map((key) => [[...path, key].join('.'), 'This field is unknown or read-only.'])
      : [[path.join('.') || validationContext, message]];
  });
  // Reversed so that a field's first message wins.
  return Object.fromEntries(entries.reverse());
}

function convertToApiError(error) {
  if (error instanceof ApiError) return error;
  if (error.validation) return createValidationError(collectFieldMessages(error));
  if (error.statusCode === 413) return new ApiError('payload_too_large', 'The request body exceeds 16 KiB.');
  if (error.statusCode < 500) return new ApiError('validation_failed', error.message);
  return new ApiError('internal_error', 'Internal server error.', { cause: error });
}

export function sendError(error, request, reply) {
  const { statusCode, code, message, details, headers, cause } = convertToApiError(error);
  if (statusCode >= 500) {
    request.log.error({ err: cause, method: request.method, route: request.routeOptions.url }, code);
  }
  reply
    .code(statusCode)
    .headers(headers)
    .send({ code, message, ...details });
}

/** Answers a request that Node's HTTP parser rejected. A reset or a timeout only closes the connection. */
export function sendParserError(error, socket) {
  if (socket.writable && error.code?.startsWith('HPE_')) {
    const { statusCode, code, message } =
      error.code === 'HPE_HEADER_OVERFLOW'
        ? new ApiError('payload_too_large', 'The URL and headers exceed 16 KiB.')
        : new ApiError('validation_failed', `The request is not valid HTTP: ${error.code}.`);
    const body = JSON.stringify({ code, message });
    socket.write(
      `HTTP/1.1 ${statusCode} ${STATUS_CODES[statusCode]}\r\nConnection: close\r\n` +
        `Content-Type: application/json\r\nContent-Length: ${body.length}\r\n\r\n${body}`,
    );
  }
  socket.destroy();
}

export function registerErrorHandlers(app) {
  app.setErrorHandler(sendError);
  app.setNotFoundHandler((request) => {
    throw new ApiError('not_found', `No ${request.method} route matches this path.`);
  });
}
