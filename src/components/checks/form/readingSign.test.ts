import { canBeNegative } from './readingSign';

it.each([
  { label: 'Fridge', min: 0, max: 5, unit: '°C' },
  { label: 'Fridge', min: 1, max: 5, unit: '' },
  { label: 'Chlorine store temperature', min: 5, max: 25 },
  { label: 'Chlorine', min: 650, unit: 'mV' },
  { label: 'Change in chlorine', min: -1, max: 1, unit: 'mg/l' },
  { label: 'Change in chlorine', max: -1, unit: 'mg/l' },
  { label: 'Change in chlorine', max: 1, unit: 'mg/l' },
  { label: 'Chlorine', min: -1, unit: 'mg/l' },
  { label: 'Chlorine', max: -1, unit: 'mg/l' },
  { label: 'pH after dosing minus before' },
  { label: 'pH probe offset', max: 0.2, unit: 'pH' },
  { label: 'Dissolved solids above mains', max: 1000, unit: 'mg/l' },
  { label: 'Fire panel clock error', unit: 'minutes' },
  { label: 'Langelier index', min: 0, max: 0.4 },
  { label: 'Langelier index', unit: 'pH' },
  { label: 'Flue draught', unit: 'mbar' },
  { label: 'Voltage deviation', unit: '%' },
  { label: 'Freezer' },
  { label: 'Freezer', unit: 'min' },
])('allows a negative reading of %j', item => {
  expect(canBeNegative(item)).toBe(true);
});

it.each([
  { label: 'pH', min: 7.2, max: 7.8 },
  { label: 'pH after refilling', min: 7, max: 7.6 },
  { label: 'Free chlorine', min: 1, max: 3, unit: '' },
  { label: 'Calcium hardness', unit: 'mg/L' },
  { label: 'Colony count', max: 9, unit: 'cfu/ml' },
  { label: 'Evacuation time', unit: 'min' },
])('treats %j as unsigned', item => {
  expect(canBeNegative(item)).toBe(false);
});
