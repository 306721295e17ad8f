import { completeMention, getMentionedIds, getMentionQuery, splitByMentions } from './mentions';

const sam = { memberId: 'sam', displayName: 'Sam' };
const samPrice = { memberId: 'sam-price', displayName: 'Sam Price' };
const lena = { memberId: 'lena', displayName: 'Lena Górska' };

it.each([
  ['@', ''],
  ['Ask @le', 'le'],
  ['Ask (@Lena G', 'Lena G'],
  ['Ask @Lena Górska ', undefined],
  ['lena@example', undefined],
  ['Meet @ 10', undefined],
])('reads the mention query of %j as %j', (text, expectedQuery) => {
  expect(getMentionQuery(text, text.length)).toBe(expectedQuery);
});

it('completes a mention in the middle of the text', () => {
  expect(completeMention('Ask @le today', 7, 'Lena Górska')).toBe('Ask @Lena Górska today');
});

it('splits text around a mention', () => {
  expect(splitByMentions('Thanks @Lena Górska!', [lena])).toEqual([
    { text: 'Thanks ' },
    { text: '@Lena Górska', mention: lena },
    { text: '!' },
  ]);
});

it.each([
  ['@Sam Price can you look?', ['sam-price']],
  ['@lena górska and @Sam, then @Sam again', ['lena', 'sam']],
  ['@Samantha knows', []],
  ['Write to office@sam', []],
])('finds the members mentioned in %j', (text, expectedIds) => {
  expect(getMentionedIds(text, [sam, samPrice, lena])).toEqual(expectedIds);
});

it('prefers the first of two candidates with the same name', () => {
  const otherSam = { ...sam, memberId: 'other-sam' };

  expect(getMentionedIds('@Sam', [otherSam, sam])).toEqual(['other-sam']);
});
