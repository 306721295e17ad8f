import type { Document } from '../../src/features/documents/schemas.js';
import type { SamplePdf } from './samplePdf.js';

export interface DocumentSample
  extends Omit<SamplePdf, 'facts'>, Pick<Document, 'moduleKey' | 'category'> {
  /** Omitted for a document that never expires. */
  validDayCount?: number;
}

const IN_HOUSE = { issuer: 'Westcoast Holidays', color: '#1e3a8a', signatory: 'Ruth Okafor' };

const DATA_SHEET = {
  moduleKey: 'coshh',
  category: 'coshh_data_sheet',
  issuer: 'Tarnside Pool Supplies',
  color: '#6d28d9',
  signatory: 'H. Osei',
} as const;

export const DOCUMENT_SAMPLES = {
  gasRecord: {
    title: 'Gas record',
    moduleKey: 'gas',
    category: 'certificate',
    validDayCount: 365,
    issuer: 'Pilot Light Gas Services',
    color: '#b45309',
    signatory: 'G. Atherton',
    sections: {
      'Appliances inspected': [
        ['Combination boiler', 'LPG, room-sealed flue, 37 mbar. Safe to use.'],
        ['Four-ring cooker', 'Flame supervision working. Safe to use.'],
        ['Lounge fire', 'Flue flow and spillage tests passed. Safe to use.'],
      ],
      Installation: [
        ['Tightness test', 'Passed, with no pressure drop.'],
        ['Hoses and regulator', 'In date and in good condition.'],
        ['Ventilation', 'High and low vents clear.'],
        ['Carbon monoxide alarm', 'Fitted, in date and tested.'],
      ],
      Result: [['Defects', 'None found.']],
    },
  },
  fireAssessment: {
    title: 'Fire risk assessment',
    moduleKey: 'fire',
    category: 'risk_assessment',
    validDayCount: 365,
    issuer: 'Emberwatch Fire Consultants',
    color: '#b91c1c',
    signatory: 'S. Whitlock',
    sections: {
      Findings: [
        ['People at risk', 'Sleeping guests, children and lone night staff.'],
        ['Ignition sources', 'Barbecues, kitchen equipment and e-bike chargers.'],
        ['Unit spacing', 'Six metres or more between all units.'],
        ['Escape and access', 'Roads clear. Assembly point signed and lit.'],
      ],
      'Action plan': [
        ['Within one month', 'Clear stored timber from under decking.'],
        ['Before each season', 'Run an evacuation drill with all staff.'],
        ['Overall risk', 'Tolerable, with the actions above.'],
      ],
    },
  },
  barbecueRules: {
    ...IN_HOUSE,
    title: 'Barbecue and fire pit rules',
    moduleKey: 'fire',
    category: 'policy',
    sections: {
      'For guests': [
        ['Where', 'On the slab provided, three metres from any unit or tent.'],
        ['Never', 'Inside a tent, awning or caravan, even when cooling.'],
        ['Afterwards', 'Soak the ashes and use the metal bins.'],
      ],
      'For wardens': [
        ['Evening round', 'Check that every fire is out by 22:30.'],
        ['Dry weather', 'The duty manager may ban all open flames.'],
      ],
    },
  },
  electricalReport: {
    title: 'Electrical condition report',
    moduleKey: 'electrical',
    category: 'certificate',
    validDayCount: 365,
    issuer: 'Copperbeck Electrical',
    color: '#334155',
    signatory: 'M. Farrow',
    sections: {
      'Pitch supplies': [
        ['Hook-up posts', 'All inspected. Enclosures sound and dry.'],
        ['RCD tests', 'All 30 mA devices tripped within limits.'],
        ['Earthing', 'Electrode resistance satisfactory.'],
      ],
      Result: [
        ['Observations', 'C3: relabel the distribution board in the laundry.'],
        ['Assessment', 'Satisfactory.'],
      ],
    },
  },
  legionellaAssessment: {
    title: 'Legionella risk assessment',
    moduleKey: 'legionella',
    category: 'risk_assessment',
    validDayCount: 730,
    issuer: 'Clearghyll Water Hygiene',
    color: '#0e7490',
    signatory: 'A. Kaur',
    sections: {
      'Systems surveyed': [
        ['Hot water', 'Stored at 60 °C. Sentinel taps reach 50 °C in a minute.'],
        ['Cold water', 'Below 20 °C within two minutes at all outlets.'],
        ['Hot tubs', 'Drained and cleaned between lets.'],
      ],
      'Control scheme': [
        ['Weekly', 'Flush little-used outlets and empty units.'],
        ['Monthly', 'Record sentinel temperatures.'],
        ['Quarterly', 'Clean and descale shower heads.'],
      ],
    },
  },
  playInspection: {
    title: 'Annual inspection',
    moduleKey: 'playground',
    category: 'certificate',
    validDayCount: 365,
    issuer: 'Hopscotch Play Inspections',
    color: '#047857',
    signatory: 'J. Pemberton',
    sections: {
      Inspection: [
        ['Structure', 'Posts and fixings sound. No decay found.'],
        ['Entrapment', 'No head, neck or finger traps.'],
        ['Surfacing', 'Adequate for the fall height.'],
      ],
      Result: [['Risk rating', 'Low. Monitor wear on moving parts.']],
    },
  },
  chlorineSheet: {
    ...DATA_SHEET,
    title: 'Chlorine granules',
    sections: {
      Hazards: [
        ['Warning', 'Harmful if swallowed. Irritates the eyes and airways.'],
        ['Never mix', 'Contact with acids releases toxic gas.'],
        ['Protection', 'Goggles, nitrile gloves and a dust mask.'],
      ],
      'First aid': [
        ['Eyes', 'Rinse with water for 15 minutes. Get medical help.'],
        ['Breathed in', 'Move to fresh air. Call 999 if breathing is difficult.'],
      ],
    },
  },
  acidSheet: {
    ...DATA_SHEET,
    title: 'pH reducer',
    sections: {
      Hazards: [
        ['Danger', 'Causes serious eye damage.'],
        ['Storage', 'Keep dry, and apart from all chlorine products.'],
      ],
      Handling: [
        ['Dosing', 'Add the product to water, never water to the product.'],
        ['Spills', 'Sweep up dry, wearing goggles and gloves.'],
      ],
    },
  },
  emergencyPlan: {
    ...IN_HOUSE,
    title: 'Evacuation and flood plan',
    moduleKey: 'emergency_plans',
    category: 'policy',
    validDayCount: 365,
    sections: {
      'Who does what': [
        ['Duty manager', 'Calls 999, opens the barrier and meets the crews.'],
        ['Wardens', 'Clear their rows and report empty units by radio.'],
        ['Reception', 'Takes the guest list to the assembly point.'],
      ],
      Flooding: [
        ['Flood alert', 'Tell guests on the low pitches. Check levels hourly.'],
        ['Flood warning', 'Move everyone to high ground. Isolate gas and power.'],
      ],
    },
  },
} satisfies Record<string, DocumentSample>;
