/** Returns Odoo's `YYYY-MM-DD HH:MM:SS` in UTC. */
export function formatDatetime(timestamp: number): string {
  return new Date(timestamp).toISOString().slice(0, 19).replace('T', ' ');
}

export function parseDatetime(datetime: string): number {
  return Date.parse(`${datetime.replace(' ', 'T')}Z`);
}
