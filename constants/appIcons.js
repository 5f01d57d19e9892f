/**
 * `nativeName` names the iOS icon set and the Android activity alias.
 * After changing `background`, update Android's colors.xml and run
 * `npm run generate:icons`.
 */
export const APP_ICONS = [
  {
    id: 'default',
    nativeName: null,
    companionId: 'ply',
    background: '#415D43',
    memberOnly: false,
  },
  {
    id: 'bunny',
    nativeName: 'AppIconBunny',
    companionId: 'bunny',
    background: '#E39AA6',
    memberOnly: true,
  },
  {
    id: 'mushi',
    nativeName: 'AppIconMushi',
    companionId: 'mushi',
    background: '#F2C869',
    memberOnly: true,
  },
  {
    id: 'royal',
    nativeName: 'AppIconRoyal',
    companionId: 'royal',
    background: '#54428A',
    memberOnly: true,
  },
];

export const [DEFAULT_APP_ICON] = APP_ICONS;

/** Returns the default icon for an unknown id. */
export const getAppIcon = iconId =>
  APP_ICONS.find(icon => icon.id === iconId) ?? DEFAULT_APP_ICON;
