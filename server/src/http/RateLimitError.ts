import { DomainError } from '@weeklane/domain';

export class RateLimitError extends DomainError {
  constructor(
    limitName: string,
    readonly retryAfterSeconds: number,
  ) {
    super(429, 'rate_limited', `limit=${limitName} exceeded; retryAfterSeconds=${retryAfterSeconds}`);
  }
}
