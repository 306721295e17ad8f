import type { StarterTemplate } from '../types.js';

export const LONE_WORKING_TEMPLATES: StarterTemplate[] = [
  {
    key: 'lone-shift-start',
    moduleKey: 'lone_working',
    title: 'Start of a lone shift',
    summary: 'Make sure someone knows where you are before you work alone.',
    guidanceTitle: 'INDG73',
    assetType: null,
    recurrence: 'on_demand',
    recurrenceInterval: 1,
    dueTimes: [],
    runsDuringClosedPeriod: true,
    items: [
      { id: 'radio', label: 'Is your radio or phone charged and working?', kind: 'bool' },
      { id: 'location', label: 'Does your contact know where you will be?', kind: 'bool' },
      { id: 'check-ins', label: 'Have you agreed check-in and finish times?', kind: 'bool' },
      { id: 'contact', label: 'Your contact’s name', kind: 'text' },
    ],
  },
  {
    key: 'lone-worker-alarm-test',
    moduleKey: 'lone_working',
    title: 'Lone worker alarm test',
    summary: 'Prove that a call for help reaches someone who acts on it.',
    guidanceTitle: 'INDG73',
    assetType: null,
    recurrence: 'monthly',
    recurrenceInterval: 1,
    dueTimes: ['15:00'],
    runsDuringClosedPeriod: true,
    items: [
      { id: 'alarm', label: 'Did the alarm reach the right person?', kind: 'bool' },
      { id: 'response', label: 'Did they follow the agreed steps?', kind: 'bool' },
      { id: 'signal', label: 'Is there a signal everywhere staff work alone?', kind: 'bool' },
      { id: 'dead-spots', label: 'Places with no signal', kind: 'text' },
    ],
  },
];
