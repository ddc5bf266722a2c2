import { mergeField } from './mergeField';

const versions = { field: { type: 'text' }, baseValue: 'base', localValue: 'local', attemptedValues: ['attempted'] };

test('the local value is sent when the server holds the base value', () => {
  expect(mergeField(versions, 'base')).toBe('send');
});

test('the local value is sent when the server holds our own unanswered write', () => {
  expect(mergeField(versions, 'attempted')).toBe('send');
});

test('nothing is sent when the server holds the local value', () => {
  expect(mergeField(versions, 'local')).toBe('acknowledge');
});

test('any other server value is a conflict', () => {
  expect(mergeField(versions, 'colleague')).toBe('conflict');
});
