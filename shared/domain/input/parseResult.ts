/** The normalised form of typed input, or a code that names why it was refused. */
export type ParseResult<Value, ErrorCode extends string> =
  { isValid: true; value: Value } | { isValid: false; error: ErrorCode };
