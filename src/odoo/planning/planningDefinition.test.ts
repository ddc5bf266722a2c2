import { planningDefinition } from './planningDefinition';

function detectWithStates(states: string[]) {
  return planningDefinition.detectCapabilities({
    'planning.slot': {
      partner_id: { type: 'many2one', string: 'Customer' },
      resource_ids: { type: 'many2many', string: 'Resources' },
      state: { type: 'selection', string: 'Status', selection: states.map((state) => [state, state]) },
    },
  });
}

test.each(['completed', '4_completed'])('shifts with the state %s are Field Service tasks', (state) => {
  expect(detectWithStates(['published', state])).not.toBeNull();
});

test('shifts that cannot be completed are not Field Service tasks', () => {
  expect(detectWithStates(['draft', 'published'])).toBeNull();
});
