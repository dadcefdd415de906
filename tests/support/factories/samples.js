const OWNED_ROW_FIELDS = {
  orgId: "org-1",
  ownerId: "inspector-1",
  inspectionId: "inspection-1",
  createdAt: Date.parse("2027-01-08T10:00:00.000Z"),
  updatedAt: Date.parse("2027-01-08T10:00:00.000Z"),
  deleted: false,
};

// Like a row created on a device, a sample has no server-owned `orderId` or `analysisCode`.
function buildSample(fields) {
  return {
    ...OWNED_ROW_FIELDS,
    id: "sample-1",
    sampleCode: "270108-A301-01",
    purpose: "routine",
    locationDesc: "Room 104",
    material: null,
    collectedAt: "2027-01-08T10:00:00.000Z",
    flowLpm: null,
    postCalibrationFlowLpm: null,
    startAt: null,
    stopAt: null,
    volumeL: null,
    targetVolumeL: null,
    cassetteSerialNumber: null,
    length: null,
    width: null,
    dimensionUnit: null,
    areaCm2: null,
    surfaceType: null,
    homogeneousAreaId: null,
    notes: null,
    ...fields,
  };
}

/** 15 L/min for 10 minutes: 150 L. */
export function buildAirSample(overrides = {}) {
  return buildSample({
    type: "air",
    flowLpm: 15,
    startAt: "2027-01-08T10:00:00.000Z",
    stopAt: "2027-01-08T10:10:00.000Z",
    volumeL: 150,
    ...overrides,
  });
}

export function buildRunningSample(overrides = {}) {
  return buildAirSample({ stopAt: null, volumeL: null, ...overrides });
}

export function buildFieldBlank(overrides = {}) {
  return buildSample({ type: "air", purpose: "field_blank", locationDesc: null, ...overrides });
}

export function buildBulkSample(overrides = {}) {
  return buildSample({ type: "bulk", material: "Ceiling texture", ...overrides });
}

/** A 12 × 12 in floor wipe: 1 ft². */
export function buildWipeSample(overrides = {}) {
  return buildSample({
    type: "dust-wipe",
    length: 12,
    width: 12,
    dimensionUnit: "in",
    areaCm2: 929.0304,
    surfaceType: "floor",
    ...overrides,
  });
}

/** 800 ft² of friable surfacing: a minimum of 3 samples. */
export function buildHomogeneousArea(overrides = {}) {
  return {
    ...OWNED_ROW_FIELDS,
    id: "area-1",
    code: "HA-01",
    description: "Ceiling texture",
    materialClass: "surfacing",
    locations: "Classrooms and corridor",
    quantity: 800,
    quantityUnit: "square_feet",
    isFriable: true,
    condition: "good",
    isAssumed: false,
    ...overrides,
  };
}
