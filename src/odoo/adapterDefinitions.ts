import type { AdapterDefinition } from './AdapterDefinition';
import { projectTaskDefinition } from './projectTask/projectTaskDefinition';

/** The supported job models, in order of preference. */
export const ADAPTER_DEFINITIONS: AdapterDefinition[] = [projectTaskDefinition];
