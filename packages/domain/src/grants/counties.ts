/** Norway's counties since 2024, offered in the contract form. */
export const counties = [
  'Agder',
  'Akershus',
  'Buskerud',
  'Finnmark',
  'Innlandet',
  'Møre og Romsdal',
  'Nordland',
  'Oslo',
  'Rogaland',
  'Telemark',
  'Troms',
  'Trøndelag',
  'Vestfold',
  'Vestland',
  'Østfold',
] as const;

/** The state's two schemes. An office adds its own by giving it a rate. */
export const stateSchemes = ['Basis I', 'Basis II'] as const;
