export function buildCompany(overrides = {}) {
  return {
    id: 'company',
    name: 'Example Damp Ltd',
    address: '1 Sample Street, York YO1 7HH',
    phone: '01632 960123',
    email: 'office@example.com',
    isVatRegistered: true,
    vatNumber: 'GB 999 9999 73',
    showVatNumber: true,
    defaultVatRatePercent: 20,
    logoPath: null,
    accreditations: [],
    brandColor: '#134686',
    ...overrides,
  };
}

export function buildEngineer(overrides = {}) {
  return {
    id: 'engineer',
    name: 'S. Sample',
    qualification: '',
    savedSignature: null,
    ...overrides,
  };
}

export function buildProfile(overrides = {}) {
  return { company: buildCompany(), engineer: buildEngineer(), ...overrides };
}

export function buildBranding(overrides = {}) {
  return {
    company: buildCompany(),
    engineer: { name: 'S. Sample', qualification: '' },
    template: { wording: 'Sample wording.', terms: 'Sample terms.' },
    ...overrides,
  };
}

export function buildEquipment(overrides = {}) {
  return {
    id: 'meter-1',
    kind: 'dampMeter',
    make: 'Example',
    model: 'Pin meter',
    serial: '40417',
    calibrationDate: '2026-06-03',
    calibrationCertRef: 'CAL-1',
    wmeThresholds: null,
    relativeThresholds: null,
    archived: false,
    ...overrides,
  };
}
