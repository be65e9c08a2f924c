import { createPasswordBlock } from '@shared/controller/screenlogic/passwordBlock';
import fc from 'fast-check';
import { createCipheriv } from 'node:crypto';

const CHALLENGE = '00-C0-33-01-23-45';

function encryptWithNodeCrypto(password: string, challenge: string) {
  const key = Buffer.alloc(password.length <= 16 ? 16 : 32);
  const plaintext = Buffer.alloc(16);
  key.write(password, 'latin1');
  plaintext.write(challenge, 'latin1');
  return createCipheriv(`aes-${key.length * 8}-ecb`, key, null)
    .setAutoPadding(false)
    .update(plaintext);
}

it.each(['0042', 'été', ' padded ', 'a'.repeat(16), 'a'.repeat(17), 'a'.repeat(24), 'a'.repeat(32)])(
  'matches node:crypto for the password "%s"',
  (password) => {
    expect(Buffer.from(createPasswordBlock(password, CHALLENGE))).toEqual(
      encryptWithNodeCrypto(password, CHALLENGE),
    );
  },
);

it('matches node:crypto for any Latin-1 password and challenge', () => {
  const passwords = fc
    .uint8Array({ minLength: 1, maxLength: 32 })
    .map((bytes) => Buffer.from(bytes).toString('latin1'));
  const property = fc.property(passwords, fc.string({ maxLength: 20 }), (password, challenge) => {
    expect(Buffer.from(createPasswordBlock(password, challenge))).toEqual(
      encryptWithNodeCrypto(password, challenge),
    );
  });

  fc.assert(property, { seed: 1 });
});

it('is 16 zero bytes for the empty password', () => {
  expect(createPasswordBlock('', CHALLENGE)).toEqual(new Uint8Array(16));
});

it.each(['a'.repeat(33), 'price€'])('refuses "%s" instead of encrypting another password', (password) => {
  expect(() => createPasswordBlock(password, CHALLENGE)).toThrow(
    expect.objectContaining({ code: 'passwordRejected' }),
  );
});
