const ERROR_CODES = {
  InvalidEquipmentId: 210,
  InvalidEquipmentData: 210,
  InvalidServiceParameter: 280,
  OutboundMessageError: 501,
};

/** A failure that njsPC answers with status 400. */
export class NjspcError extends Error {
  constructor(
    override readonly name: keyof typeof ERROR_CODES,
    message: string,
  ) {
    super(message);
  }

  toResponseBody(): object {
    const { name, message } = this;
    return {
      name,
      message,
      code: ERROR_CODES[name],
      httpCode: 400,
      stack: `ApiError: ${message}`,
      position: {},
    };
  }
}
