/** A write that the journal's rules refuse. The message is for the person; `field` says where to show it. */
export class RuleError extends Error {
  constructor(
    message: string,
    readonly field: string | null = null,
  ) {
    super(message);
    this.name = 'RuleError';
  }
}
