import { ocaFixture } from '../oca/ocaFixture';
import { planningFixture } from '../planning/planningFixture';
import { taskFixture } from '../task/taskFixture';
import type { AdapterFixture } from './AdapterFixture';

const ALL_FIXTURES = [taskFixture, ocaFixture, planningFixture];

const ODOO_ADAPTER = process.env.ODOO_ADAPTER ?? 'task';

/** Every adapter on the fake server, or the one that `ODOO_ADAPTER` names on a real server. */
export const FIXTURES = process.env.ODOO_URL
  ? ALL_FIXTURES.filter((fixture) => fixture.name === ODOO_ADAPTER)
  : ALL_FIXTURES;

if (FIXTURES.length === 0) throw new RangeError(`ODOO_ADAPTER ${ODOO_ADAPTER} has no fixture`);

export function listFixturesWith(capability: AdapterFixture['capabilities'][number]) {
  return FIXTURES.filter((fixture) => fixture.capabilities.includes(capability));
}
