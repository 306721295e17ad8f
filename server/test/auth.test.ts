import { describe, expect, it } from 'vitest';
import { createEmailAddress, createUserFixture } from './support/fixtures.js';
import { clock, createClient, dependencies, mailer, pool } from './support/testServer.js';

const postCode = email => createClient().post('/auth/code').send({ email });
const postVerify = (email, code) => createClient().post('/auth/verify').send({ email, code });

async function requestCode(email = createEmailAddress()) {
  await postCode(email).expect(204);
  const code = mailer.sentMessages.at(-1).blocks.find(block => block.kind === 'code').text;
  return { email, code, wrongCode: code === '000000' ? '000001' : '000000' };
}

function submitWrongCodes({ email, wrongCode }, attemptCount) {
  return Promise.all(Array.from({ length: attemptCount }, () => postVerify(email, wrongCode)));
}

describe('sign-in codes', () => {
  it('returns a working session token for the e-mailed code', async () => {
    const { email, code } = await requestCode();

    const { body } = await postVerify(email, code).expect(200);

    const response = await createClient(body.token).get('/me').expect(200);
    expect(response.body).toMatchObject({ email, member: null });
  });

  it('ignores case and spaces in the address and the code', async () => {
    const { email, code } = await requestCode();

    await postVerify(` ${email.toUpperCase()} `, `${code.slice(0, 3)} ${code.slice(3)}`).expect(
      200,
    );
  });

  it('does not store the code', async () => {
    const { email, code } = await requestCode();

    const { rows } = await pool.query('SELECT code_hash FROM sign_in_codes WHERE email = $1', [
      email,
    ]);

    expect(rows[0].code_hash.includes(code)).toBe(false);
  });

  it('accepts a code once', async () => {
    const { email, code } = await requestCode();
    await postVerify(email, code).expect(200);

    await postVerify(email, code).expect(400);
  });

  it('refuses a code after 10 minutes', async () => {
    const { email, code } = await requestCode();
    clock.advanceBy({ minutes: 10 });

    const response = await postVerify(email, code).expect(400);

    expect(response.body.message).toContain('expired');
  });

  it('replaces the earlier code with a new one', async () => {
    const { email, code } = await requestCode();
    await requestCode(email);

    await postVerify(email, code).expect(400);
  });

  it('limits code requests per address', async () => {
    const email = createEmailAddress();
    for (let index = 0; index < dependencies.config.CODE_REQUESTS_PER_ADDRESS_PER_HOUR; index++) {
      await requestCode(email);
    }

    const response = await postCode(email).expect(429);

    expect(response.body.code).toBe('rate_limited');
  });

  it('responds 503 when SMTP is down', async () => {
    mailer.isDown = true;

    await postCode(createEmailAddress()).expect(503);
  });
});

describe('lockout', () => {
  it('compares only five of many parallel guesses', async () => {
    const responses = await submitWrongCodes(await requestCode(), 20);

    expect(responses.filter(response => response.status === 400)).toHaveLength(5);
  });

  it('refuses the right code after five failures', async () => {
    const signIn = await requestCode();
    await submitWrongCodes(signIn, 5);

    const response = await postVerify(signIn.email, signIn.code).expect(429);

    expect(response.body.message).toBe('Too many wrong codes. Try again in 15 minutes.');
  });

  it('keeps the failure count when a new code is requested', async () => {
    const firstSignIn = await requestCode();
    await submitWrongCodes(firstSignIn, 4);
    const secondSignIn = await requestCode(firstSignIn.email);

    await submitWrongCodes(secondSignIn, 1);

    await postVerify(secondSignIn.email, secondSignIn.code).expect(429);
  });

  it('resets the failure count after 15 minutes', async () => {
    const firstSignIn = await requestCode();
    await submitWrongCodes(firstSignIn, 5);
    clock.advanceBy({ minutes: 15 });
    const secondSignIn = await requestCode(firstSignIn.email);

    await submitWrongCodes(secondSignIn, 4);

    await postVerify(secondSignIn.email, secondSignIn.code).expect(200);
  });
});

describe('sessions', () => {
  it('expires after 90 idle days', async () => {
    const { client } = await createUserFixture();
    clock.advanceBy({ days: 91 });

    await client.get('/me').expect(401);
  });

  it('stays valid while it is used', async () => {
    const { client } = await createUserFixture();
    clock.advanceBy({ days: 60 });
    await client.get('/me').expect(200);
    clock.advanceBy({ days: 60 });

    await client.get('/me').expect(200);
  });

  it('ends at sign-out', async () => {
    const { client } = await createUserFixture();

    await client.delete('/auth/session').expect(204);

    await client.get('/me').expect(401);
  });
});
