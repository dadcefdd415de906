// Every name, address and number in the demo data is fictional.

export const DEMO_PASSWORD = "labbound-demo";

export const ORGANIZATION = {
  name: "Northgate Environmental",
  orderNumberPrefix: "NGE",
  contactEmail: "office@northgate.example",
  contactPhone: "(973) 555-0142",
  address: "14 Foundry Road\nNewark, NJ 07105",
};

export const LABS = {
  brookfield: {
    name: "Brookfield Analytical",
    shipAddress: "Sample Receiving\n200 Example Parkway\nSpringfield, NJ 07081",
    accreditations: ["AIHA EMLAP", "AIHA ELLAP", "NVLAP"],
    specialties: ["asbestos", "lead", "mold", "indoor_air", "other"],
  },
  tidewater: {
    name: "Tidewater Industrial Hygiene Lab",
    shipAddress: "Attn: Sample Login\n75 Commerce Court, Suite 4\nWilmington, DE 19804",
    accreditations: ["AIHA IHLAP"],
    specialties: ["indoor_air", "other"],
  },
};

export const USERS = {
  admin: { emailLocalPart: "morgan", displayName: "Morgan Ellis", role: "admin" },
  inspector: { emailLocalPart: "dana", displayName: "Dana Reyes", role: "inspector" },
  colleague: { emailLocalPart: "sam", displayName: "Sam Okafor", role: "inspector" },
  labStaff: { emailLocalPart: "priya", displayName: "Priya Nair", role: "lab", lab: "brookfield" },
  otherLabStaff: {
    emailLocalPart: "luis",
    displayName: "Luis Ortega",
    role: "lab",
    lab: "tidewater",
  },
};

const HEALTH_DEPARTMENT = "NJ Department of Health";

export const LICENSES = {
  asbestos: {
    user: "inspector",
    kind: "Asbestos Inspector",
    number: "AI-20417",
    issuer: HEALTH_DEPARTMENT,
    daysUntilExpiry: 214,
  },
  expiring: {
    user: "inspector",
    kind: "Lead Risk Assessor",
    number: "LRA-031886",
    issuer: HEALTH_DEPARTMENT,
    daysUntilExpiry: 23,
  },
  expired: {
    user: "inspector",
    kind: "Mold Assessor",
    number: "MA-01174",
    issuer: "NYS Department of Labor",
    daysUntilExpiry: -41,
  },
  colleague: {
    user: "colleague",
    kind: "Lead Risk Assessor",
    number: "LRA-029540",
    issuer: HEALTH_DEPARTMENT,
    daysUntilExpiry: 402,
  },
  admin: {
    user: "admin",
    kind: "Certified Industrial Hygienist",
    number: "CP-11823",
    issuer: "Board for Global EHS Credentialing",
    daysUntilExpiry: 880,
  },
};

export const SITES = {
  school: {
    user: "inspector",
    name: "Alder Street School",
    address: "12 Alder Street, Newark, NJ 07104",
    lat: 40.76712,
    lng: -74.16934,
    notes: "Sign in at the main office. The custodian has the boiler room key.",
  },
  warehouse: {
    user: "inspector",
    name: "Canal Warehouse",
    address: "900 Canal Road, Kearny, NJ 07032",
    lat: 40.75218,
    lng: -74.11862,
    notes: "Vacant and without power. Bring lights and a hard hat.",
  },
  clinic: {
    user: "inspector",
    name: "Pinecrest Clinic",
    address: "56 Pinecrest Drive, Montclair, NJ 07042",
    lat: 40.81369,
    lng: -74.21655,
  },
  house: {
    user: "inspector",
    name: "418 Linden Avenue",
    address: "418 Linden Avenue, East Orange, NJ 07018",
    lat: 40.75791,
    lng: -74.21803,
    notes: "Lockbox on the side door. Call the owner on arrival.",
  },
  loft: {
    user: "inspector",
    name: "Harbor Lofts 3B",
    address: "31 Harbor Way, Unit 3B, Jersey City, NJ 07302",
    lat: 40.71482,
    lng: -74.03927,
  },
  library: {
    user: "inspector",
    name: "Westbrook Library",
    address: "240 Westbrook Avenue, Bloomfield, NJ 07003",
    lat: 40.80244,
    lng: -74.19371,
  },
  theater: {
    user: "inspector",
    name: "Orchard Theater",
    address: "7 Orchard Square, Rahway, NJ 07065",
    lat: 40.60815,
    lng: -74.27766,
  },
  daycare: {
    user: "colleague",
    name: "Maple Court Daycare",
    address: "88 Maple Court, Irvington, NJ 07111",
    lat: 40.72611,
    lng: -74.23118,
    notes: "Visit after 5:30 PM or on closure days.",
  },
  seniorCenter: {
    user: "colleague",
    name: "Fairview Senior Center",
    address: "1500 Fairview Road, Union, NJ 07083",
  },
  office: {
    user: "admin",
    name: "Meridian Plaza, Suite 210",
    address: "2 Meridian Plaza, Clifton, NJ 07013",
    lat: 40.86903,
    lng: -74.17094,
  },
  stoneworks: {
    user: "admin",
    name: "Ridgeline Stoneworks",
    address: "64 Quarry Lane, Paterson, NJ 07501",
    lat: 40.91127,
    lng: -74.17452,
  },
};
