import { suggestLabels, suggestUnits } from './measurementSuggestions';

const ENTRIES = [
  { label: 'Loop impedance', unit: 'mΩ' },
  { label: 'Insulation', unit: 'MΩ' },
  { label: 'insulation', unit: 'MΩ' },
  { label: '', unit: 'psi' },
];

it('suggests each matching label once', () => {
  expect(suggestLabels(ENTRIES, ' INSUL')).toEqual([ENTRIES[1]]);
});

it('suggests the unit of the same label before recent and common units', () => {
  expect(suggestUnits(ENTRIES, 'Insulation').slice(0, 4)).toEqual([
    'MΩ',
    'mΩ',
    'psi',
    'V',
  ]);
});
