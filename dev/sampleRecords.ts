import type { Annotation } from '../src/domain/annotation';
import type { CustomerFields } from '../src/domain/customer';
import type { EquipmentFields } from '../src/domain/equipment';
import type { Severity, Status } from '../src/domain/record';
import { annotationColors } from '../src/theme/colors';

export const SAMPLE_CUSTOMERS: Partial<CustomerFields>[] = [
  {
    kind: 'company',
    name: 'Harbour Bakery',
    address: '8 Example Quay, Testville',
    phone: '555 0142',
    email: 'bakery@example.com',
  },
  {
    kind: 'household',
    name: 'Mill Lane 12',
    address: '12 Mill Lane, Testville',
  },
];

/** Indexes refer to the sample lists. */
export const SAMPLE_EQUIPMENT: (Partial<EquipmentFields> & {
  customerIndex: number;
})[] = [
  {
    customerIndex: 1,
    name: 'Utility meter',
    type: 'Meter',
    locationText: 'Entrance',
  },
  {
    customerIndex: 0,
    name: 'Main panel',
    type: 'Switchboard',
    locationText: 'Plant room',
  },
  {
    customerIndex: 0,
    name: 'Compressor 2',
    type: 'Compressor',
    locationText: 'Workshop',
  },
  {
    customerIndex: 0,
    name: 'Distribution board B',
    type: 'Distribution board',
    manufacturer: 'Example Gear',
    model: 'DB-48',
    serial: '22-10871',
    locationText: 'Basement',
  },
];

export interface SampleRecord {
  ageInHours: number;
  equipmentIndex: number;
  title: string;
  finding: string;
  severity: Severity;
  status: Status;
  deadlineInDays?: number;
  photos: { caption: string; annotations?: Partial<Annotation>[] }[];
  measurements?: [label: string, valueText: string, unit: string][];
  actions?: [text: string, dueInDays: number | null, done: boolean][];
  isSigned?: boolean;
}

const { red, yellow } = annotationColors;

/** Oldest first. */
export const SAMPLE_RECORDS: SampleRecord[] = [
  {
    ageInHours: 24 * 12,
    equipmentIndex: 3,
    title: 'Thermal check',
    finding: 'All terminals checked under load.',
    severity: 'low',
    status: 'closed',
    photos: [],
    measurements: [
      ['L2 terminal temperature', '41.0', '°C'],
      ['Loop impedance', '0.31', 'Ω'],
    ],
  },
  {
    ageInHours: 24 * 9,
    equipmentIndex: 3,
    title: 'Load test',
    finding: 'L2 runs warmer than L1 and L3.',
    severity: 'medium',
    status: 'resolved',
    photos: [],
    measurements: [
      ['L2 terminal temperature', '52.7', '°C'],
      ['Loop impedance', '0.33', 'Ω'],
    ],
  },
  {
    ageInHours: 24 * 7,
    equipmentIndex: 0,
    title: 'Annual meter reading',
    finding: 'Seal intact. Display legible.',
    severity: 'info',
    status: 'closed',
    photos: [{ caption: '' }],
    measurements: [['Reading', '48213', 'kWh']],
  },
  {
    ageInHours: 24 * 5,
    equipmentIndex: 1,
    title: 'Main feeder overheating',
    finding: 'The insulation of the L1 feeder is brown at the lug.',
    severity: 'critical',
    status: 'open',
    deadlineInDays: -2,
    photos: [{ caption: 'Feeder lugs' }],
    actions: [['Replace the L1 lug', -2, false]],
  },
  {
    ageInHours: 1.2,
    equipmentIndex: 2,
    title: 'Compressor pressure drop',
    finding: 'Pressure falls by 1 bar in ten minutes with all outlets closed.',
    severity: 'medium',
    status: 'in_progress',
    photos: [{ caption: 'Control cabinet' }],
    measurements: [['Tank pressure', '6.2', 'bar']],
  },
  {
    ageInHours: 0.1,
    equipmentIndex: 3,
    title: 'Panel B inspection',
    severity: 'high',
    status: 'open',
    deadlineInDays: 14,
    isSigned: true,
    finding:
      'Discoloration at the L2 incoming terminal of the RCD. Circuit labels 3 to 6 are missing.',
    photos: [
      {
        caption: 'RCD and breaker row',
        annotations: [
          { kind: 'circle', points: [0.2, 0.44, 0.44, 0.58], color: red },
          { kind: 'highlight', points: [0.48, 0.53, 0.92, 0.6], color: yellow },
          { kind: 'arrow', points: [0.8, 0.22, 0.68, 0.42], color: red },
          {
            kind: 'text',
            points: [0.74, 0.17],
            color: red,
            text: 'Loose clamp',
          },
          {
            kind: 'number',
            points: [0.16, 0.42],
            color: red,
            number: 1,
            text: 'Discolored L2 terminal',
          },
          {
            kind: 'number',
            points: [0.58, 0.7],
            color: red,
            number: 2,
            text: 'Labels missing',
          },
          { kind: 'mask', points: [0.45, 0.88, 0.88, 0.96], color: '#000000' },
        ],
      },
      { caption: 'Board with the cover removed' },
    ],
    measurements: [
      ['L2 terminal temperature', '68.4', '°C'],
      ['Insulation resistance L2–PE', '>999', 'MΩ'],
      ['Loop impedance', '0.35', 'Ω'],
    ],
    actions: [
      ['Re-terminate L2 and torque to the maker’s value', 7, false],
      ['Label circuits 3 to 6', 14, false],
      ['Secure the clamp on circuit 4', null, true],
    ],
  },
];

export const SAMPLE_SIGNATURES = [
  {
    signerName: 'A. Example',
    role: 'technician',
    strokesSvg:
      'M60 220 Q130 40 150 90 Q160 130 150 210 Q190 130 220 180 Q250 210 280 150 Q300 120 320 165 Q345 195 380 135 Q450 180 540 120',
  },
  {
    signerName: 'B. Sample',
    role: 'customer',
    strokesSvg:
      'M70 70 Q55 220 125 215 Q160 200 115 140 Q190 90 215 165 Q250 200 310 140 Q360 175 410 115 Q460 200 540 160',
  },
] as const;
