import type { AdapterDefinition } from './AdapterDefinition';
import { ocaDefinition } from './oca/ocaDefinition';
import { planningDefinition } from './planning/planningDefinition';
import { projectTaskDefinition } from './projectTask/projectTaskDefinition';

/** The supported task models, in order of preference. */
export const ADAPTER_DEFINITIONS: AdapterDefinition[] = [projectTaskDefinition, planningDefinition, ocaDefinition];
