import { DEFAULT_PHRASES } from './defaultPhrases';
import { phraseSchema } from './schema';

test('every default phrase passes the schema that backup and sync validate with', () => {
  expect(phraseSchema.array().parse(DEFAULT_PHRASES)).toHaveLength(42);
});
