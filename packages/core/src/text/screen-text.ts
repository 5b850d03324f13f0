export const COMMON_TEXT = {
  addToDay: 'Add to the day',
  moreFor: (name: string): string => `More for ${name}`,
  tryAgain: 'Try again',
  applyAgain: 'Apply mine again',
  qrCodeFor: (target: string): string => `QR code for ${target}`,
} as const;
