/** The ways in which a phone authenticates its owner. */
export const LOCK_METHODS = {
  faceId: { name: 'Face ID', icon: 'face-recognition' },
  touchId: { name: 'Touch ID', icon: 'fingerprint' },
  fingerprint: { name: 'fingerprint', icon: 'fingerprint' },
  face: { name: 'face unlock', icon: 'face-recognition' },
  iris: { name: 'iris scan', icon: 'eye-outline' },
  passcode: { name: 'passcode', icon: 'dialpad' },
};
