import { createCodeChallenge, createCodeVerifier } from './pkce';

it('derives the challenge of the example in RFC 7636', async () => {
  const challenge = await createCodeChallenge('dBjftJeZ4CVP-mB92K27uhbUJU1p1r_wW1gFWFOEjXk');

  expect(challenge).toBe('E9Melhoa2OwvFrEMTJguCHaoeK1t8URWbuGJSstw-cM');
});

it('creates a verifier with the length and characters that RFC 7636 allows', () => {
  expect(createCodeVerifier()).toMatch(/^[\w.~-]{43,128}$/);
});
