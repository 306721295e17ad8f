import { describe, expect, it } from 'vitest';
import { evaluateAnswers } from '../src/features/checkRecords/evaluation.js';

const PHOTO_ID = '3f1c2b9e-0a4d-4c55-9d7e-6b1a2c3d4e5f';

function evaluateAnswer(item, answer) {
  return evaluateAnswers(
    [{ id: 'item', label: 'pH', ...item }],
    [{ itemId: 'item', ...answer }],
  )[0];
}

describe('evaluateAnswers', () => {
  it.each([
    [{ kind: 'number', min: 7.2, max: 7.8 }, 7.2, false],
    [{ kind: 'number', min: 7.2, max: 7.8 }, 7.8, false],
    [{ kind: 'number', min: 7.2, max: 7.8 }, 7.19, true],
    [{ kind: 'number', max: -18 }, -17, true],
    [{ kind: 'number', max: 0 }, 1, true],
    [{ kind: 'number' }, 0, false],
    [{ kind: 'bool' }, false, true],
    [{ kind: 'bool', expectedValue: false }, false, false],
    [{ kind: 'bool', expectedValue: false }, true, true],
  ])('marks %o answered with %o as failed: %s', (item, value, expected) => {
    expect(evaluateAnswer(item, { value }).failed).toBe(expected);
  });

  it('passes "not applicable" where the item allows it', () => {
    const answer = evaluateAnswer(
      { kind: 'bool', allowNotApplicable: true },
      { notApplicable: true },
    );

    expect(answer).toMatchObject({ value: null, failed: false, notApplicable: true });
  });

  it.each(['text', 'photo'])('leaves out an empty %s answer', kind => {
    expect(evaluateAnswer({ kind }, { value: '' })).toBeUndefined();
  });

  it('reads the value of a photo answer as a file id', () => {
    expect(evaluateAnswer({ kind: 'photo' }, { value: PHOTO_ID }).photoIds).toEqual([PHOTO_ID]);
  });

  it.each([
    [{ kind: 'number' }, {}, 'Enter a number for “pH”.'],
    [{ kind: 'number' }, { value: 'high' }, 'Enter a number for “pH”.'],
    [{ kind: 'bool' }, { value: 1 }, 'Answer yes or no to “pH”.'],
    [{ kind: 'bool' }, { notApplicable: true }, 'can’t be marked as not applicable'],
    [{ kind: 'photo' }, { value: 'photo.jpg' }, 'Add the photo for “pH” again.'],
    [{ kind: 'text' }, { itemId: 'other', value: 'Fine' }, 'isn’t part of this check'],
  ])('refuses %o answered with %o', (item, answer, expectedMessage) => {
    expect(() => evaluateAnswer(item, answer)).toThrow(expectedMessage);
  });
});
