import { z } from 'zod';

import type { Equipment } from '../../domain/customer';
import { hasField, type GatewayContext } from '../GatewayContext';
import { readCommercialIds } from '../models/customers';
import { searchRecords, type Domain } from '../orm/searchRecords';
import { allowEmpty, reference } from '../orm/valueSchemas';
import { readLocations } from './locations';

const EQUIPMENT_MODEL = 'fsm.equipment';

const equipmentSchema = z.object({
  id: z.number(),
  name: z.string(),
  current_location_id: allowEmpty(reference),
  location_id: allowEmpty(reference),
  lot_id: allowEmpty(reference).optional(),
});

export async function listEquipment(context: GatewayContext, commercialIds: number[]): Promise<Equipment[]> {
  if (commercialIds.length === 0) return [];
  const domain: Domain = [
    '|',
    ['current_location_id.owner_id', 'child_of', commercialIds],
    ['location_id.owner_id', 'child_of', commercialIds],
  ];
  const absentFields = hasField(context, EQUIPMENT_MODEL, 'lot_id') ? [] : ['lot_id'];
  const records = await searchRecords(
    context.client,
    { model: EQUIPMENT_MODEL, domain, absentFields },
    equipmentSchema,
  );
  const machines = records.flatMap(({ id, name, ...record }) => {
    const location = record.current_location_id ?? record.location_id;
    // Without `fieldservice_equipment_stock`, the name is the only identifier that a label can carry.
    return location ? { id, name, serial: record.lot_id?.name ?? name, locationId: location.id } : [];
  });
  const locationIds = machines.map((machine) => machine.locationId);
  const locations = await readLocations(context, locationIds);
  const ownerIds = [...locations.values()].map((location) => location.owner_id.id);
  const commercialIdsByOwner = await readCommercialIds(context, ownerIds);
  return machines.flatMap(({ locationId, ...machine }) => {
    const location = locations.get(locationId);
    const commercialId = location && commercialIdsByOwner.get(location.owner_id.id);
    return commercialId ? { ...machine, commercialId } : [];
  });
}
