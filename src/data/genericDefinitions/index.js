/**
 * The generic definitions are split by code range, so that a look-up loads only the file that can
 * hold its code. `codePattern` matches the codes of the file `name`.
 */
export const GENERIC_DEFINITION_FILES = [
  { name: 'p0.json', codePattern: /^P0\d/, load: () => import('./p0.json') },
  { name: 'p0Hybrid.json', codePattern: /^P0[A-F]/, load: () => import('./p0Hybrid.json') },
  { name: 'p2.json', codePattern: /^P2/, load: () => import('./p2.json') },
  { name: 'p3.json', codePattern: /^P3/, load: () => import('./p3.json') },
  { name: 'bodyChassis.json', codePattern: /^[BC]/, load: () => import('./bodyChassis.json') },
  { name: 'network.json', codePattern: /^U/, load: () => import('./network.json') }
]
