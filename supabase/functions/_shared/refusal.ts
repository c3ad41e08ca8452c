/** Answered with the same body as a refused RPC. */
export class Refusal extends Error {
  constructor(
    code: string,
    readonly status = 400,
    readonly details = "",
  ) {
    super(code);
  }
}
