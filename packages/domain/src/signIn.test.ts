import { emailSchema, formatEmail, signInRequestSchemas } from './signIn';

describe('emailSchema', () => {
  it.each([' Sam@Example.com ', 'ｓａｍ＠example.com', '\u202Asam@example.com\u202C'])(
    'normalizes %p',
    text => {
      expect(emailSchema.parse(text)).toBe('sam@example.com');
    },
  );

  it.each([
    ['post@bücher.example', 'post@xn--bcher-kva.example'],
    ['post@BU\u0308CHER.example', 'post@xn--bcher-kva.example'],
    ['post@xn--bcher-kva.example', 'post@xn--bcher-kva.example'],
    ['post@пример.рф', 'post@xn--e1afmkfd.xn--p1ai'],
    ['post@xn--e1afmkfd.xn--p1ai', 'post@xn--e1afmkfd.xn--p1ai'],
    ['o’neill@example.org', "o'neill@example.org"],
    ['a&b@example。org', 'a&b@example.org'],
    ['sam.r+diary@example.org', 'sam.r+diary@example.org'],
  ])('parses %p to %p', (text, expectedEmail) => {
    expect(emailSchema.parse(text)).toBe(expectedEmail);
  });

  it.each([
    '',
    'a@example.com@example.org',
    'a..b@example.com',
    'sam@example.com”',
    'sam',
    'sam@example',
    'a@example.com, b@example.com',
    'a@example.com\r\nBcc: b@example.com',
  ])('refuses %p', text => {
    expect(emailSchema.safeParse(text).error?.issues[0]?.message).toBe('email-invalid');
  });
});

describe('formatEmail', () => {
  it('decodes an international domain', () => {
    expect(formatEmail('post@xn--bcher-kva.example')).toBe('post@bücher.example');
  });

  it('keeps a label that is not valid Punycode', () => {
    expect(formatEmail('post@xn--9.example')).toBe('post@xn--9.example');
  });
});

describe('the verifyCode request', () => {
  it.each(['123 456', '123-456', '١٢٣٤٥٦', '۱۲۳۴۵۶', '१२३४५६', '၁၂၃၄၅၆', ' １２３４５６\n'])(
    'normalizes the code %p',
    code => {
      expect(signInRequestSchemas.verifyCode.parse({ email: 'sam@example.com', code }).code).toBe(
        '123456',
      );
    },
  );
});
