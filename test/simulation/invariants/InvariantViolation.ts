import { inspect } from 'node:util';

export class InvariantViolation extends Error {
  override readonly name = 'InvariantViolation';

  constructor(invariant: { name: string }, evidence: object) {
    super(`${invariant.name} ${inspect(evidence, { depth: 4, breakLength: 120 })}`);
  }
}
