export const PHONE_SIZES = {
  regular: { width: 390, height: 844 },
  small: { width: 320, height: 568 },
};

export type PhoneSize = keyof typeof PHONE_SIZES;
