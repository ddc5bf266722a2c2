import { pick } from 'es-toolkit';
import { z } from 'zod';

import type { FilterableChoice } from '../../domain/worksheet/choices';
import type { TemplateField } from '../../domain/worksheet/template';
import type { GatewayContext } from '../GatewayContext';
import { searchNestedRecords } from '../orm/searchNestedRecords';
import type { Domain } from '../orm/searchRecords';
import { optionalText } from '../orm/valueSchemas';

const choiceSchema = z.looseObject({ id: z.number(), display_name: optionalText });

export async function listChoices(
  { client }: GatewayContext,
  { relation, domain = [], choiceFilters = [] }: TemplateField,
  limit: number,
): Promise<FilterableChoice[]> {
  if (!relation) return [];
  const filterKeys = choiceFilters.map((filter) => filter.key);
  const specification = Object.fromEntries(['display_name', ...filterKeys].map((fieldName) => [fieldName, {}]));
  const search = { model: relation, domain: domain as Domain, specification, limit, context: { active_test: true } };
  const records = await searchNestedRecords(client, search, choiceSchema);
  return records.map((record) => ({
    id: record.id,
    name: record.display_name ?? '',
    ...(filterKeys.length > 0 && { filterValues: pick(record, filterKeys) as FilterableChoice['filterValues'] }),
  }));
}
