export type ParseResult<Value, ErrorCode> =
  { value: Value; error: null } | { value: null; error: ErrorCode };
