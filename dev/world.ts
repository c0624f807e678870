// What surrounds the previewed phone. The panel sets it, and the stand-ins obey.

export const places = {
  warehouse: 'At the warehouse',
  far: '2 km off',
  weak: 'Weak fix',
  mocked: 'Mocked fix',
  none: 'No fix',
  denied: 'Permission denied',
  blocked: 'Permission blocked',
  approximate: 'Approximate only',
  off: 'Location off',
};

export interface World {
  place: keyof typeof places;
  airplane: boolean;
}

const KEY = 'lotseal-world';

export function readWorld(): World {
  return {
    place: 'warehouse',
    airplane: false,
    ...(JSON.parse(localStorage.getItem(KEY) ?? '{}') as Partial<World>),
  };
}

export function changeWorld(change: Partial<World>): World {
  localStorage.setItem(KEY, JSON.stringify({...readWorld(), ...change}));
  return readWorld();
}
