const TRANSITIONS_BY_ACTOR = {
  customer: { requested: ['cancelled'], confirmed: ['cancelled'] },
  driver: { assigned: ['out_for_delivery'], out_for_delivery: ['delivered', 'failed'] },
  staff: {
    requested: ['confirmed', 'cancelled'],
    confirmed: ['assigned', 'cancelled'],
    assigned: ['cancelled'],
    failed: ['assigned'],
  },
};

export function listExpectedTransitions(actorType, fromStatus) {
  return TRANSITIONS_BY_ACTOR[actorType][fromStatus] ?? [];
}
