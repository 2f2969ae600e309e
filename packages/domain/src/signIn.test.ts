import { emailSchema, signInRequestSchemas } from './signIn';

describe('emailSchema', () => {
  it.each([' Sam@Example.com ', 'ｓａｍ＠example.com', '\u202Asam@example.com\u202C'])(
    'normalizes %p',
    text => {
      expect(emailSchema.parse(text)).toBe('sam@example.com');
    },
  );

  it.each([
    '',
    'sam',
    'sam@example',
    'a@example.com, b@example.com',
    'a@example.com\r\nBcc: b@example.com',
  ])('refuses %p', text => {
    expect(emailSchema.safeParse(text).error?.issues[0]?.message).toBe('email-invalid');
  });
});

describe('the verifyCode request', () => {
  it.each(['123 456', '123-456', ' １２３４５６\n'])('normalizes the code %p', code => {
    expect(signInRequestSchemas.verifyCode.parse({ email: 'sam@example.com', code }).code).toBe(
      '123456',
    );
  });
});
