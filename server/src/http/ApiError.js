export const STATUS_BY_ERROR_CODE = {
  validation_failed: 400,
  code_incorrect: 400,
  code_void: 400,
  unauthenticated: 401,
  account_deactivated: 401,
  role_changed: 401,
  forbidden: 403,
  not_registered: 404,
  not_found: 404,
  booking_limit: 409,
  booking_changed: 409,
  price_changed: 409,
  product_unavailable: 409,
  address_changed: 409,
  address_unavailable: 409,
  address_limit: 409,
  default_address_required: 409,
  payload_too_large: 413,
  idempotency_key_reused: 422,
  rate_limited: 429,
  internal_error: 500,
  sms_unavailable: 503,
  database_unavailable: 503,
};

/** An error that is sent to the client. `details` is added to the reply body; `cause` is only logged. */
export class ApiError extends Error {
  constructor(code, message, { details = {}, headers = {}, cause } = {}) {
    super(message, { cause });
    this.code = code;
    this.statusCode = STATUS_BY_ERROR_CODE[code];
    this.details = details;
    this.headers = headers;
  }
}

/** `fields` maps a request field's dotted path to its message. */
export function createValidationError(fields) {
  const message = `Invalid fields: ${Object.keys(fields).join(', ')}.`;
  return new ApiError('validation_failed', message, { details: { fields } });
}

export function createNotFoundError(resourceName, id) {
  return new ApiError('not_found', `No ${resourceName} with id ${id} exists for this user.`);
}
