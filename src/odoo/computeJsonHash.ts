import type { GatewayContext } from './GatewayContext';

export function computeJsonHash({ crypto }: GatewayContext, value: unknown): Promise<string> {
  return crypto.computeSha1(new TextEncoder().encode(JSON.stringify(value)));
}
